import { createRefusal } from '@/domain/commands/result';
import { studentsCollection } from '@/domain/school/student';
import { boardingPassesCollection } from '@/domain/transport/boarding-pass';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { TRANSPORT_MESSAGES } from './messages';
import { notifyRiderFamily } from './notify-rider-family';

export const removeBoardingPass: CommandHandler<'removeBoardingPass'> = async (context, { studentId }) => {
  const student = await context.store.get(studentsCollection, studentId);
  if (!student || !(await context.store.get(boardingPassesCollection, studentId))) return createRefusal('notFound');

  context.store.delete(boardingPassesCollection, studentId);
  await notifyRiderFamily(context, student, TRANSPORT_MESSAGES.removed(student.name));
  return acceptCommand(null, { studentIds: [studentId] });
};
