import { type User, usersCollection } from '@/domain/account/user';
import { createRefusal, type Refusal } from '@/domain/commands/result';
import type { DocumentReader } from '@/functions/src/database/document-reader';

/** Returns null for a deleted user. */
export async function loadPerson(reader: DocumentReader, userId: string): Promise<User | null> {
  const user = await reader.get(usersCollection, userId);
  return user?.status === 'deleted' ? null : user;
}

/** An e-mail signs in to one account, so a second user with it could not register. An empty `email` passes. */
export async function checkEmailUnused(reader: DocumentReader, email: string): Promise<Refusal | null> {
  if (email === '') return null;
  const [holder] = await reader.query(usersCollection, {
    where: [
      ['email', '==', email],
      ['status', 'in', ['pending', 'active', 'suspended']],
    ],
    limit: 1,
  });
  return holder ? createRefusal('personEmailInUse') : null;
}
