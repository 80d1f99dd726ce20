import { createRefusal } from '@/domain/commands/result';
import { studentsCollection } from '@/domain/school/student';
import { generateCode, generateUnusedValue } from '@/functions/src/codes/generate-code';
import { computeSha256 } from '@/functions/src/codes/sha256';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { LINK_CODE_VALIDITY_MS, linkCodesCollection } from './link-code';
import { revokeLinkCode } from './revoke-link-code';

/** Replaces the student's previous link code. */
export const issueLinkCode: CommandHandler<'issueLinkCode'> = async ({ store, school, now }, { studentId }) => {
  const student = await store.get(studentsCollection, studentId);
  if (student?.status !== 'enrolled') return createRefusal('notFound');
  if (student.familyId !== null) return createRefusal('studentAlreadyLinked');

  await revokeLinkCode({ store, school }, studentId);
  const code = await generateUnusedValue(generateCode, (candidate) =>
    store.get(linkCodesCollection, computeSha256(candidate)),
  );
  const expiresAt = now + LINK_CODE_VALIDITY_MS;
  store.set(linkCodesCollection, { id: computeSha256(code), schoolId: school.id, studentId, expiresAt });
  return acceptCommand({ code, expiresAt }, { studentIds: [studentId] });
};
