import { createRefusal, type Result } from '@/domain/commands/result';
import {
  MAX_RESTRICTED_PERSON_COUNT,
  type PickupRestriction,
  pickupRestrictionsCollection,
  type RestrictedPerson,
} from '@/domain/restrictions/pickup-restriction';
import { studentsCollection } from '@/domain/school/student';
import type { DocumentReader } from '@/functions/src/database/document-reader';

/**
 * Returns each student's restriction with `person` added, and writes nothing.
 * An earlier entry for the same account is replaced.
 */
export async function prepareRestrictions(
  reader: DocumentReader,
  studentIds: readonly string[],
  person: RestrictedPerson,
): Promise<Result<PickupRestriction[]>> {
  const [students, currentRestrictions] = await Promise.all([
    reader.getMany(studentsCollection, studentIds),
    reader.getMany(pickupRestrictionsCollection, studentIds),
  ]);
  if (students.length !== new Set(studentIds).size) return createRefusal('notFound');

  const restrictions = students.map(({ id }) => {
    const currentPeople = currentRestrictions.find((restriction) => restriction.id === id)?.people ?? [];
    const otherPeople = currentPeople.filter(({ userId }) => userId === null || userId !== person.userId);
    return { id, people: [...otherPeople, person] };
  });
  if (restrictions.some(({ people }) => people.length > MAX_RESTRICTED_PERSON_COUNT))
    return createRefusal('restrictionLimitReached', { limit: MAX_RESTRICTED_PERSON_COUNT });
  return { isAccepted: true, output: restrictions };
}
