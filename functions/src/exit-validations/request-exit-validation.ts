import { createRefusal } from '@/domain/commands/result';
import { checkNotReleased } from '@/domain/gate/evaluate-release';
import { studentsCollection } from '@/domain/school/student';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { loadDailyStatus } from '@/functions/src/gate/open-records';
import { openExitValidation } from './open-exit-validation';

export const requestExitValidation: CommandHandler<'requestExitValidation'> = async (context, { studentId }) => {
  const { store, caller, now } = context;
  const [student, status] = await Promise.all([
    store.get(studentsCollection, studentId),
    loadDailyStatus(context, studentId),
  ]);
  if (!student) return createRefusal('notFound');
  if (student.status !== 'enrolled') return createRefusal('studentWithdrawn');
  if (student.mayLeaveAlone) return createRefusal('validationNotNeeded', { name: student.name });
  const releaseRefusal = status && checkNotReleased(student, status, now);
  if (releaseRefusal) return releaseRefusal;

  const validation = await openExitValidation(context, student, caller.id);
  return acceptCommand({ validationId: validation.id }, { recordId: validation.id, studentIds: [studentId] });
};
