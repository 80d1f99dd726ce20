import { createRefusal } from '@/domain/commands/result';
import { studentsCollection } from '@/domain/school/student';
import { generateId } from '@/functions/src/codes/generate-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

export const reissueStudentCard: CommandHandler<'reissueStudentCard'> = async ({ store }, { studentId }) => {
  const student = await store.get(studentsCollection, studentId);
  if (!student) return createRefusal('notFound');

  store.set(studentsCollection, { ...student, qrSubjectId: generateId(), nfcTagId: null });
  return acceptCommand(null, { studentIds: [studentId] });
};
