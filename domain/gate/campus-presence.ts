import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, schoolDaySchema, timestampSchema } from '@/domain/database/fields';
import { DAILY_RECORD_OPTIONS } from './daily-record';

/** The latest entry or exit of an adult on one day. */
const campusPresenceSchema = z.object({
  /** `getDailyRecordId(schoolDay, subjectId)`. */
  id: idSchema,
  schoolDay: schoolDaySchema,
  subjectType: z.enum(['user', 'authorization', 'visit']),
  subjectId: idSchema,
  /** The name of a person with no account. */
  label: z.string().nullable(),
  isOnCampus: z.boolean(),
  at: timestampSchema,
});
export type CampusPresence = z.infer<typeof campusPresenceSchema>;
export const campusPresencesCollection = defineCollection(
  'campusPresences',
  campusPresenceSchema,
  DAILY_RECORD_OPTIONS,
);
