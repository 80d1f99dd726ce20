import { createRefusal } from '@/domain/commands/result';
import { studentsCollection } from '@/domain/school/student';
import { computeSha256, generateCode } from '@/functions/src/codes/generate-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import type { DocumentReader } from '@/functions/src/database/document-reader';
import { LINK_CODE_VALIDITY_MS, linkCodesCollection } from './link-code';
import { revokeLinkCode } from './revoke-link-code';

async function generateUnusedCode(reader: DocumentReader): Promise<string> {
  const code = generateCode();
  return (await reader.get(linkCodesCollection, computeSha256(code))) ? generateUnusedCode(reader) : code;
}

/** Replaces the student's previous link code. */
export const issueLinkCode: CommandHandler<'issueLinkCode'> = async ({ store, school, now }, { studentId }) => {
  const student = await store.get(studentsCollection, studentId);
  if (student?.status !== 'enrolled') return createRefusal('notFound');
  if (student.familyId !== null) return createRefusal('studentAlreadyLinked');

  await revokeLinkCode({ store, school }, studentId);
  const code = await generateUnusedCode(store);
  const expiresAt = now + LINK_CODE_VALIDITY_MS;
  store.set(linkCodesCollection, { id: computeSha256(code), schoolId: school.id, studentId, expiresAt });
  return acceptCommand({ code, expiresAt }, { studentIds: [studentId] });
};
