import { familiesCollection } from '@/domain/family/family';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import { pickupRequestsCollection } from '@/domain/pickup-requests/pickup-request';
import type { Student } from '@/domain/school/student';
import { removeFromAuthorizations } from '@/functions/src/authorizations/revocation';
import type { SchoolContext } from '@/functions/src/commands/context';
import { revokeLinkCode } from '@/functions/src/family/revoke-link-code';
import { cancelCarouselEntry, closeExitValidation } from '@/functions/src/gate/open-records';

async function removeFromPickupRequests(
  { store, schoolDay }: SchoolContext,
  familyIds: readonly string[],
  studentIds: readonly string[],
): Promise<void> {
  const memberIds = (await store.getMany(familiesCollection, familyIds)).flatMap((family) => family.memberIds);
  const requestIds = memberIds.map((userId) => getDailyRecordId(schoolDay, userId));
  for (const request of await store.getMany(pickupRequestsCollection, requestIds)) {
    const remainingIds = request.studentIds.filter((id) => !studentIds.includes(id));
    store.set(pickupRequestsCollection, { ...request, studentIds: remainingIds });
  }
}

/**
 * Ends the authorizations, pickup requests, carousel entries, exit validations and link codes of `students`, who leave
 * their family or the school. Each would otherwise become valid again if its student returned.
 */
export async function revokeStudentPickups(context: SchoolContext, students: readonly Student[]): Promise<void> {
  const studentIds = students.map(({ id }) => id);
  const familyIds = [...new Set(students.flatMap(({ familyId }) => familyId ?? []))];
  await removeFromAuthorizations(context, familyIds, studentIds);
  await removeFromPickupRequests(context, familyIds, studentIds);
  await Promise.all(studentIds.map((studentId) => cancelCarouselEntry(context, studentId)));
  await Promise.all(studentIds.map((studentId) => closeExitValidation(context, studentId)));
  await Promise.all(studentIds.map((studentId) => revokeLinkCode(context, studentId)));
}
