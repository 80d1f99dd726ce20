import { createRefusal } from '@/domain/commands/result';
import { PRINTED_TOKEN_VALIDITY_MS } from '@/domain/gate/qr-token';
import { studentsCollection } from '@/domain/school/student';
import { SECOND_MS } from '@/domain/time/duration';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

export const issueStudentCards: CommandHandler<'issueStudentCards'> = async ({ store, services, now }, input) => {
  const requestedStudents = await store.getMany(studentsCollection, input.studentIds);
  if (requestedStudents.length === 0) return createRefusal('notFound');

  const students = requestedStudents.filter(({ status }) => status === 'enrolled');
  const exp = Math.floor((now + PRINTED_TOKEN_VALIDITY_MS) / SECOND_MS);
  const qrTokenByStudentId = Object.fromEntries(
    students.map(({ id, qrSubjectId }) => [
      id,
      services.tokenSigner.createToken({ type: 'student', id: qrSubjectId, exp }),
    ]),
  );
  return acceptCommand({ qrTokenByStudentId, validTo: exp * SECOND_MS }, { studentIds: students.map(({ id }) => id) });
};
