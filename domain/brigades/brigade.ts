import { z } from 'zod';

import { defineCollection } from '@/domain/database/collection';
import { idSchema } from '@/domain/database/fields';
import { isoWeekSchema } from './iso-week';

export const MAX_WEEKLY_BRIGADE_COUNT = 50;

const brigadeSchema = z.object({
  id: idSchema,
  week: isoWeekSchema,
  task: z.string(),
  instructions: z.string(),
  /** The ids in `members`, for `array-contains` filters. */
  userIds: z.array(idSchema),
  /** Copies the names, because a family cannot read the users of another family. */
  members: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type Brigade = z.infer<typeof brigadeSchema>;

export const brigadesCollection = defineCollection('brigades', brigadeSchema);

/** Returns the two fields that list `people`, which must always agree. */
export function createMemberFields(people: Readonly<Brigade['members']>): Pick<Brigade, 'userIds' | 'members'> {
  return { userIds: people.map(({ id }) => id), members: people.map(({ id, name }) => ({ id, name })) };
}
