import { z } from 'zod';

import { defineCollection } from '@/domain/database/collection';
import { idSchema, schoolDaySchema, timeOfDaySchema } from '@/domain/database/fields';

export const EVENT_KINDS = ['social', 'cultural', 'sports', 'other'] as const;
export const eventKindSchema = z.enum(EVENT_KINDS, 'required');
export type EventKind = z.infer<typeof eventKindSchema>;

const schoolEventSchema = z.object({
  id: idSchema,
  title: z.string(),
  kind: eventKindSchema,
  date: schoolDaySchema,
  time: timeOfDaySchema,
  location: z.string(),
  description: z.string(),
  /** When true, `allowedGroupIds` and `allowedUserIds` are empty. */
  isOpenToEveryone: z.boolean(),
  allowedGroupIds: z.array(idSchema),
  allowedUserIds: z.array(idSchema),
  /** Null unless the event is cancelled. */
  cancelReason: z.string().nullable(),
});
export type SchoolEvent = z.infer<typeof schoolEventSchema>;

export const eventsCollection = defineCollection('events', schoolEventSchema);
