import { createRefusal } from '@/domain/commands/result';
import { studentsCollection } from '@/domain/school/student';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { moveStudent } from './move-student';
import { checkFamilyCapacity } from './student-checks';

export const setStudentFamily: CommandHandler<'setStudentFamily'> = async (context, { studentId, familyId }) => {
  const student = await context.store.get(studentsCollection, studentId);
  if (!student) return createRefusal('notFound');
  if (student.status !== 'enrolled') return createRefusal('studentNotEnrolled');

  if (student.familyId !== familyId) {
    const refusal = await checkFamilyCapacity(context.store, familyId);
    if (refusal) return refusal;
    await moveStudent(context, student, familyId);
  }
  return acceptCommand(null, { studentIds: [studentId], ...(familyId && { recordId: familyId }) });
};
