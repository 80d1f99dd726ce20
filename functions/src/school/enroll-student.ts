import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { createStudent } from './create-student';
import { checkFamilyCapacity, checkStudentFields } from './student-checks';

export const enrollStudent: CommandHandler<'enrollStudent'> = async (context, input) => {
  const fields = { ...input, externalId: input.externalId || null };
  const refusal =
    (await checkStudentFields(context.store, null, fields)) ??
    (await checkFamilyCapacity(context.store, fields.familyId));
  if (refusal) return refusal;

  const student = createStudent(context, fields);
  return acceptCommand({ studentId: student.id }, { studentIds: [student.id] });
};
