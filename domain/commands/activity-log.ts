import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, schoolDaySchema, timestampSchema } from '@/domain/database/fields';
import { createResultSchema } from './result';

/** What a command acted on. People appear only by id, so that deleting an account makes its rows anonymous. */
const activityTargetSchema = z.object({
  userId: idSchema.optional(),
  studentIds: z.array(idSchema).optional(),
  /** Any other record. */
  recordId: idSchema.optional(),
  /** The record's title, or the reason that the caller gave. Never the name of an account holder. */
  label: z.string().optional(),
});
export type ActivityTarget = z.infer<typeof activityTargetSchema>;

const activityLogSchema = z.object({
  /** The `requestId`: this row is also the idempotency record. */
  id: idSchema,
  userId: idSchema,
  /** The name of a command, a gate operation or a code redemption. */
  action: z.string(),
  target: activityTargetSchema,
  /** `userId` and every user and student in `target`, for `array-contains` filters. */
  participantIds: z.array(idSchema),
  result: createResultSchema(z.unknown()),
  schoolDay: schoolDaySchema,
  at: timestampSchema,
});
export type ActivityLog = z.infer<typeof activityLogSchema>;
export const activityLogsCollection = defineCollection('activityLogs', activityLogSchema);
