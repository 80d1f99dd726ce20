import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, schoolDaySchema, timestampSchema } from '@/domain/database/fields';
import { accessMethodSchema } from '@/domain/gate/access-event';
import { DAILY_RECORD_OPTIONS } from '@/domain/gate/daily-record';
import { receiverRefSchema } from '@/domain/gate/receiver';
import { mediaUrlSchema } from '@/domain/media/media';

/** A closed list, because the student's family can read the entry. */
export const flagReasonSchema = z.enum(['unknownPerson', 'studentConcern', 'other'], 'required');
export type FlagReason = z.infer<typeof flagReasonSchema>;

const carouselEntrySchema = z.object({
  id: idSchema,
  schoolDay: schoolDaySchema,
  studentId: idSchema,
  familyId: idSchema.nullable(),
  // Copied because the viewer role cannot read students.
  studentName: z.string(),
  studentPhotoUrl: mediaUrlSchema.nullable(),
  groupId: idSchema.nullable(),
  receiverRef: receiverRefSchema,
  /** The photos of the student and the receiver. The viewer role may download only these. */
  photoUrls: z.array(mediaUrlSchema),
  foreign: z.boolean(),
  method: accessMethodSchema,
  islandId: idSchema,
  status: z.enum(['queued', 'delivered', 'cancelled']),
  /** Null when a release or a revocation closed the entry. */
  cancelReason: z.string().nullable(),
  flag: z.object({ id: idSchema, reason: flagReasonSchema, flaggedBy: idSchema }).nullable(),
  /** Delivery judges the expiry of an authorization at this time. */
  scannedAt: timestampSchema,
  createdAt: timestampSchema,
  closedAt: timestampSchema.nullable(),
});
export type CarouselEntry = z.infer<typeof carouselEntrySchema>;
export const carouselEntriesCollection = defineCollection('carouselEntries', carouselEntrySchema, DAILY_RECORD_OPTIONS);
