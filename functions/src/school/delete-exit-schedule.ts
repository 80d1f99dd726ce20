import { createRefusal } from '@/domain/commands/result';
import { exitSchedulesCollection } from '@/domain/school/exit-schedule';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { detachWithdrawnStudents, findEnrolledStudent } from './student-references';

export const deleteExitSchedule: CommandHandler<'deleteExitSchedule'> = async ({ store }, { id }) => {
  const exitSchedule = await store.get(exitSchedulesCollection, id);
  if (!exitSchedule) return createRefusal('notFound');
  const student = await findEnrolledStudent(store, 'exitScheduleId', id);
  if (student) return createRefusal('exitScheduleHasStudents', { name: student.name });

  await detachWithdrawnStudents(store, 'exitScheduleId', id);
  store.delete(exitSchedulesCollection, id);
  return acceptCommand(null, { recordId: id, label: exitSchedule.time });
};
