import {
  type ExitValidation,
  exitValidationsCollection,
  isValidationOpen,
} from '@/domain/exit-validations/exit-validation';
import { createInitialStatus, dailyStudentStatusesCollection } from '@/domain/gate/student-status';
import type { Student } from '@/domain/school/student';
import { getTimeOfDay } from '@/domain/time/school-time';
import { generateId } from '@/functions/src/codes/generate-code';
import type { SchoolContext } from '@/functions/src/commands/context';
import { loadDailyStatus } from '@/functions/src/gate/open-records';
import { notifyMaster } from '@/functions/src/notifications/notify';
import { createRequestText } from './messages';

/**
 * Asks the master whether `student` may leave alone, or returns the request that is already open.
 * The status document is locked, so concurrent gates open one request.
 */
export async function openExitValidation(
  context: SchoolContext,
  student: Student,
  staffId: string,
): Promise<ExitValidation> {
  const { store, school, schoolDay, now } = context;
  const { familyId } = student;
  const status = (await loadDailyStatus(context, student.id)) ?? createInitialStatus(student, schoolDay);

  const currentValidation = await store.get(exitValidationsCollection, status.exitValidationId);
  if (currentValidation && isValidationOpen(currentValidation)) {
    if (currentValidation.familyId === familyId) return currentValidation;
    // The student moved to another family, whose master cannot read the earlier request.
    store.set(exitValidationsCollection, { ...currentValidation, status: 'closed' });
  }

  const validation: ExitValidation = {
    id: generateId(),
    studentId: student.id,
    familyId,
    schoolDay,
    status: 'pending',
    requestedBy: staffId,
    requestedAt: now,
    answeredBy: null,
    answeredAt: null,
    adminReason: null,
  };
  store.set(exitValidationsCollection, validation);
  store.set(dailyStudentStatusesCollection, { ...status, familyId, exitValidationId: validation.id });
  await notifyMaster(context, familyId, {
    subject: { type: 'exitValidation', id: validation.id },
    text: createRequestText(student.name, getTimeOfDay(now, school.timeZone)),
  });
  return validation;
}
