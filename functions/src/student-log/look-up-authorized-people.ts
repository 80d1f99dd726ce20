import { authorizationsCollection } from '@/domain/authorizations/authorization';
import { createRefusal } from '@/domain/commands/result';
import { checkAuthorization } from '@/domain/gate/subject';
import { studentsCollection } from '@/domain/school/student';
import { authorizedPersonSchema } from '@/domain/student-log/receivers';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { openReader } from '@/functions/src/database/document-reader';

const MAX_AUTHORIZATION_COUNT = 100;

export const lookUpAuthorizedPeople: CommandHandler<'lookUpAuthorizedPeople'> = async (
  { services, school, now },
  { studentId },
) => {
  // Read without locks: the result releases no one.
  const reader = openReader(services.firestore, school.id);
  const student = await reader.get(studentsCollection, studentId);
  if (!student) return createRefusal('notFound');

  const authorizations = await reader.query(authorizationsCollection, {
    where: [
      ['familyId', '==', student.familyId],
      ['revokedAt', '==', null],
      ['validTo', '>', now],
    ],
    limit: MAX_AUTHORIZATION_COUNT,
  });
  const people = authorizations
    .filter(({ studentIds, usedStudentIds }) => studentIds.includes(studentId) && !usedStudentIds.includes(studentId))
    .filter((authorization) => checkAuthorization(authorization, now) === null)
    .map((authorization) => authorizedPersonSchema.parse(authorization));
  return acceptCommand(people, { studentIds: [studentId] });
};
