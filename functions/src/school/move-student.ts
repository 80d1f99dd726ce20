import { dailyStudentStatusesCollection } from '@/domain/gate/student-status';
import { type Student, studentsCollection } from '@/domain/school/student';
import { boardingPassesCollection } from '@/domain/transport/boarding-pass';
import type { SchoolContext } from '@/functions/src/commands/context';
import { loadDailyStatus } from '@/functions/src/gate/open-records';
import { notifyMaster } from '@/functions/src/notifications/notify';
import { createStudentAddedText, createStudentRemovedText } from './messages';
import { revokeStudentPickups } from './revoke-student-pickups';

/** Links `student` to `familyId`, and ends every pickup that the previous family allowed. */
export async function saveStudentFamily(
  context: SchoolContext,
  student: Student,
  familyId: string | null,
): Promise<void> {
  await revokeStudentPickups(context, [student]);
  // The pass names the previous family's stop.
  if (student.familyId !== null && (await context.store.get(boardingPassesCollection, student.id)))
    context.store.delete(boardingPassesCollection, student.id);
  context.store.set(studentsCollection, { ...student, familyId });
  // The rules let a family read only the statuses that have its familyId.
  const status = await loadDailyStatus(context, student.id);
  if (status) context.store.set(dailyStudentStatusesCollection, { ...status, familyId });
}

/** Moves `student` to `familyId` for the office, and notifies the masters of both families. */
export async function moveStudent(context: SchoolContext, student: Student, familyId: string | null): Promise<void> {
  await saveStudentFamily(context, student, familyId);

  await notifyMaster(context, familyId, {
    subject: { type: 'student', id: student.id },
    text: createStudentAddedText(student.name),
  });
  if (student.familyId === null) return;
  await notifyMaster(context, student.familyId, {
    subject: { type: 'family', id: student.familyId },
    text: createStudentRemovedText(student.name),
  });
}
