import { createRefusal } from '@/domain/commands/result';
import { studentsCollection } from '@/domain/school/student';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { checkStudentFields } from './student-checks';

export const updateStudent: CommandHandler<'updateStudent'> = async ({ store }, { studentId, ...input }) => {
  const student = await store.get(studentsCollection, studentId);
  if (!student) return createRefusal('notFound');
  const fields = { ...input, externalId: input.externalId || null };
  const refusal = await checkStudentFields(store, studentId, fields);
  if (refusal) return refusal;

  store.set(studentsCollection, { ...student, ...fields });
  return acceptCommand(null, { studentIds: [studentId] });
};
