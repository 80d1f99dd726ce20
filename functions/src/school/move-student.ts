import { familiesCollection } from '@/domain/family/family';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import { pickupRequestsCollection } from '@/domain/pickup-requests/pickup-request';
import { type Student, studentsCollection } from '@/domain/school/student';
import type { SchoolContext } from '@/functions/src/commands/context';
import { revokeLinkCode } from '@/functions/src/family/revoke-link-code';
import { notifyMaster } from '@/functions/src/notifications/notify';
import { closeOpenPickup } from './close-open-pickup';
import { getStudentAddedText, getStudentRemovedText } from './messages';

async function removeFromPickupRequests({ store, schoolDay }: SchoolContext, student: Student): Promise<void> {
  const family = await store.get(familiesCollection, student.familyId);
  const requestIds = family?.memberIds.map((userId) => getDailyRecordId(schoolDay, userId)) ?? [];
  for (const request of await store.getMany(pickupRequestsCollection, requestIds)) {
    const studentIds = request.studentIds.filter((id) => id !== student.id);
    store.set(pickupRequestsCollection, { ...request, studentIds });
  }
}

/**
 * Moves `student` to `familyId`, and ends the pickups that the previous family started or approved today.
 * Its authorizations need no change, because the release rule compares their `familyId` with the student's.
 */
export async function moveStudent(context: SchoolContext, student: Student, familyId: string | null): Promise<void> {
  const movedStudent = { ...student, familyId };
  context.store.set(studentsCollection, movedStudent);
  await Promise.all([closeOpenPickup(context, movedStudent), removeFromPickupRequests(context, student)]);
  // An unused link code would become valid again if the student were unlinked later.
  await revokeLinkCode(context, student.id);

  await notifyMaster(context, familyId, {
    subject: { type: 'student', id: student.id },
    text: getStudentAddedText(student.name),
  });
  if (student.familyId === null) return;
  await notifyMaster(context, student.familyId, {
    subject: { type: 'family', id: student.familyId },
    text: getStudentRemovedText(student.name),
  });
}
