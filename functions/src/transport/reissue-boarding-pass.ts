import { createRefusal } from '@/domain/commands/result';
import { studentsCollection } from '@/domain/school/student';
import { boardingPassesCollection } from '@/domain/transport/boarding-pass';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { TRANSPORT_MESSAGES } from './messages';
import { notifyRiderFamily } from './notify-rider-family';
import { issuePassCredential } from './pass-credential';

export const reissueBoardingPass: CommandHandler<'reissueBoardingPass'> = async (context, { studentId }) => {
  const student = await context.store.get(studentsCollection, studentId);
  const pass = await context.store.get(boardingPassesCollection, studentId);
  if (!student || !pass) return createRefusal('notFound');
  if (student.status !== 'enrolled') return createRefusal('studentWithdrawn');

  context.store.set(boardingPassesCollection, { ...pass, ...(await issuePassCredential(context)) });
  await notifyRiderFamily(context, student, TRANSPORT_MESSAGES.reissued(student.name));
  return acceptCommand(null, { studentIds: [studentId] });
};
