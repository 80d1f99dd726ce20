import { usersCollection } from '@/domain/account/user';
import { createRefusal, type Refusal } from '@/domain/commands/result';
import type { TagHolderRef } from '@/domain/people/commands';
import { studentsCollection } from '@/domain/school/student';
import { type Acceptance, acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import type { DocumentStore } from '@/functions/src/database/document-store';
import { loadPerson } from './person-records';

async function setTag(
  store: DocumentStore,
  { subjectType, subjectId }: TagHolderRef,
  nfcTagId: string | null,
): Promise<Acceptance<null> | Refusal> {
  if (subjectType === 'student') {
    const student = await store.get(studentsCollection, subjectId);
    if (!student) return createRefusal('notFound');
    if (student.status !== 'enrolled') return createRefusal('studentNotEnrolled');
    store.set(studentsCollection, { ...student, nfcTagId });
    return acceptCommand(null, { studentIds: [subjectId] });
  }

  const user = await loadPerson(store, subjectId);
  if (!user) return createRefusal('notFound');
  if (user.status !== 'active') return createRefusal('personNotActive');
  store.set(usersCollection, { ...user, nfcTagId });
  return acceptCommand(null, { userId: subjectId });
}

export const assignTag: CommandHandler<'assignTag'> = async ({ store }, { tagId, ...holderRef }) => {
  const spec = { where: [['nfcTagId', '==', tagId]], limit: 1 } as const;
  const holders = await Promise.all([store.query(usersCollection, spec), store.query(studentsCollection, spec)]);
  // The refusal is logged, so it must not contain the holder's name.
  if (holders.flat().some(({ id }) => id !== holderRef.subjectId)) return createRefusal('tagInUse');
  return setTag(store, holderRef, tagId);
};

export const removeTag: CommandHandler<'removeTag'> = ({ store }, holderRef) => setTag(store, holderRef, null);
