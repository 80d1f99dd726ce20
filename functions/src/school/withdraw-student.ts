import { createRefusal } from '@/domain/commands/result';
import { studentsCollection } from '@/domain/school/student';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { withdrawStudents } from './withdrawal';

export const withdrawStudent: CommandHandler<'withdrawStudent'> = async (context, { studentId }) => {
  const student = await context.store.get(studentsCollection, studentId);
  if (!student) return createRefusal('notFound');

  return (await withdrawStudents(context, [student])) ?? acceptCommand(null, { studentIds: [studentId] });
};
