import { z } from 'zod';

import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';

/** One document per attendee. The count is derived from them, so that doors never contend for a counter. */
const eventAttendanceSchema = z.object({
  /** `getEventAttendanceId(eventId, userId ?? studentId)`. */
  id: idSchema,
  eventId: idSchema,
  userId: idSchema.nullable(),
  studentId: idSchema.nullable(),
  at: timestampSchema,
});
export type EventAttendance = z.infer<typeof eventAttendanceSchema>;

export const eventAttendancesCollection = defineCollection('eventAttendances', eventAttendanceSchema);

export function getEventAttendanceId(eventId: string, subjectId: string): string {
  return `${eventId}_${subjectId}`;
}
