import { z } from 'zod';
import { reasonCodeSchema } from '@/domain/commands/result';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';
import { receiverRefSchema } from './receiver';

/** A release that a gate accepted offline and that the server would have refused. */
export const conflictSchema = z.object({
  /** The id of the release's AccessEvent. */
  id: idSchema,
  studentId: idSchema,
  receiverRef: receiverRefSchema,
  reason: reasonCodeSchema,
  staffId: idSchema,
  at: timestampSchema,
  status: z.enum(['open', 'resolved']),
  resolution: z.object({ note: z.string(), resolvedBy: idSchema, resolvedAt: timestampSchema }).nullable(),
});
export type Conflict = z.infer<typeof conflictSchema>;
export const conflictsCollection = defineCollection('conflicts', conflictSchema);
