import { addPortrait, type SeedContext } from '@/dev/seed/seed-context';
import { dailyStudentStatusesCollection } from '@/domain/gate/student-status';
import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { DAY_MS } from '@/domain/time/duration';

/** One custody order, for a generated student who is on campus and not in the carousel. */
export function seedRestrictions(context: SeedContext): void {
  const status = context
    .list(dailyStudentStatusesCollection)
    .filter(({ studentId, state }) => studentId.startsWith('student-') && state === 'onCampus')
    .at(-1);
  if (!status) throw new Error('The seed has no generated student with state (onCampus)');

  const id = 'gordon-crane';
  const person = {
    id,
    userId: null,
    name: 'Gordon Crane',
    photoUrl: addPortrait(context, id, { hasLongHair: false, age: 'adult' }, { type: 'gate' }),
    note: 'Custody order 1184 is on file. Call the office at once.',
    createdBy: 'admin',
    createdAt: context.now - 12 * DAY_MS,
  };
  context.set(pickupRestrictionsCollection, { id: status.studentId, people: [person] });
}
