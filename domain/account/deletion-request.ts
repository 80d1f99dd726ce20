import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';

const deletionRequestSchema = z.object({
  /** Equal to `userId`: a user has one request, which a later one replaces. */
  id: idSchema,
  userId: idSchema,
  status: z.enum(['pending', 'withdrawn', 'declined', 'completed']),
  requestedAt: timestampSchema,
  closedAt: timestampSchema.nullable(),
  /** Shown to the user. */
  declineReason: z.string().nullable(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
export const deletionRequestsCollection = defineCollection('deletionRequests', deletionRequestSchema);
