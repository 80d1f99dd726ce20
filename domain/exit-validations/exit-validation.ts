import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, schoolDaySchema, timestampSchema } from '@/domain/database/fields';

export const exitValidationSchema = z.object({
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
