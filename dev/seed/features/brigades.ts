import type { SeedContext } from '@/dev/seed/seed-context';
import { usersCollection } from '@/domain/account/user';
import { brigadesCollection, createMemberFields } from '@/domain/brigades/brigade';
import { addWeeks, getIsoWeek } from '@/domain/brigades/iso-week';
import { sortByName } from '@/domain/text/search';

const WEEK_OFFSETS = [-1, 0, 1, 2];
const MEMBER_COUNT = 3;
const TASKS = [
  { task: 'Morning crosswalk', instructions: '07:20 to 08:00 on Maple Avenue. Pick up a vest at the gate.' },
  { task: 'Pickup line', instructions: '14:45 to 15:30. Guide each car to its island.' },
];

/** Elena's only turn is the first task of next week. */
export function seedBrigades(context: SeedContext): void {
  const masters = context.list(usersCollection).filter(({ role, status }) => role === 'master' && status === 'active');
  const volunteers = masters.filter(({ id }) => id.startsWith('adult-'));

  for (const weekOffset of WEEK_OFFSETS) {
    const week = addWeeks(getIsoWeek(context.schoolDay), weekOffset);
    TASKS.forEach((fields, taskIndex) => {
      const members = volunteers.splice(0, MEMBER_COUNT);
      if (weekOffset === 1 && taskIndex === 0) members.push(...masters.filter(({ id }) => id === 'elena'));
      context.set(brigadesCollection, {
        id: `${week}-${taskIndex}`,
        week,
        ...fields,
        ...createMemberFields(sortByName(members)),
      });
    });
  }
}
