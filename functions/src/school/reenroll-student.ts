import { createRefusal } from '@/domain/commands/result';
import { studentsCollection } from '@/domain/school/student';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { checkFamilyCapacity } from './student-checks';

export const reenrollStudent: CommandHandler<'reenrollStudent'> = async ({ store }, { studentId }) => {
  const student = await store.get(studentsCollection, studentId);
  if (!student) return createRefusal('notFound');
  const refusal = await checkFamilyCapacity(store, student.familyId);
  if (refusal) return refusal;

  store.set(studentsCollection, { ...student, status: 'enrolled' });
  return acceptCommand(null, { studentIds: [studentId] });
};
