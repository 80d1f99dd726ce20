import { createRefusal } from '@/domain/commands/result';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import { indexById } from '@/domain/gate/gate-records';
import { dailyStudentStatusesCollection, getStudentStatus } from '@/domain/gate/student-status';
import { isAwaitingPickup, pickupRequestsCollection } from '@/domain/pickup-requests/pickup-request';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { loadSelectedStudents } from '@/functions/src/family/family-records';

/** Replaces the caller's request of the day. */
export const requestPickup: CommandHandler<'requestPickup'> = async (
  { store, caller, schoolDay, now },
  { studentIds },
) => {
  const { id: userId, familyId } = caller;
  if (familyId === null) return createRefusal('forbidden');
  const students = await loadSelectedStudents(store, familyId, studentIds);
  if (!students) return createRefusal('studentNotInFamily');

  const statusIds = studentIds.map((studentId) => getDailyRecordId(schoolDay, studentId));
  const statuses = indexById(await store.getMany(dailyStudentStatusesCollection, statusIds));
  const unavailableStudent = students.find(
    (student) => !isAwaitingPickup(getStudentStatus(statuses, student, schoolDay)),
  );
  if (unavailableStudent) return createRefusal('studentNotAwaitingPickup', { name: unavailableStudent.name });

  const id = getDailyRecordId(schoolDay, userId);
  store.set(pickupRequestsCollection, { id, familyId, userId, schoolDay, studentIds, createdAt: now });
  return acceptCommand(null, { studentIds });
};
