import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, schoolDaySchema, timestampSchema } from '@/domain/database/fields';
import { MINUTE_MS } from '@/domain/time/duration';

const exitValidationSchema = z.object({
  id: idSchema,
  studentId: idSchema,
  familyId: idSchema.nullable(),
  schoolDay: schoolDaySchema,
  /** `used`: the student left alone with this approval. `closed`: the student left in another way. */
  status: z.enum(['pending', 'approved', 'denied', 'used', 'closed']),
  requestedBy: idSchema,
  requestedAt: timestampSchema,
  answeredBy: idSchema.nullable(),
  answeredAt: timestampSchema.nullable(),
  /** Set when an admin recorded the master's telephoned answer. */
  adminReason: z.string().nullable(),
});
export type ExitValidation = z.infer<typeof exitValidationSchema>;
export const exitValidationsCollection = defineCollection('exitValidations', exitValidationSchema, {
  isReplicated: true,
});

export const exitAnswerSchema = z.enum(['approved', 'denied'], 'required');
export type ExitAnswer = z.infer<typeof exitAnswerSchema>;

/** After this time a request stays pending, and the gate shows "No answer yet". */
const NO_ANSWER_AFTER_MS = 15 * MINUTE_MS;

export type ValidationProgress = 'notRequested' | 'waiting' | 'unanswered' | ExitAnswer;

/** Returns what the gate shows for a student's current validation. */
export function getValidationProgress(validation: ExitValidation | null, now: number): ValidationProgress {
  if (!validation || validation.status === 'used' || validation.status === 'closed') return 'notRequested';
  if (validation.status !== 'pending') return validation.status;
  return now - validation.requestedAt >= NO_ANSWER_AFTER_MS ? 'unanswered' : 'waiting';
}

export function isValidationOpen({ status }: ExitValidation): boolean {
  return status === 'pending' || status === 'approved';
}

/** Returns the stored status, or `expired` for a request that was still open when its day ended. */
export function getValidationStatus(
  validation: ExitValidation,
  schoolDay: string,
): ExitValidation['status'] | 'expired' {
  return isValidationOpen(validation) && validation.schoolDay !== schoolDay ? 'expired' : validation.status;
}
