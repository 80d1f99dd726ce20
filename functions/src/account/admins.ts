import { type User, usersCollection } from '@/domain/account/user';
import type { DocumentReader } from '@/functions/src/database/document-reader';

const MAX_ADMIN_COUNT = 100;

export function loadActiveAdmins(reader: DocumentReader): Promise<User[]> {
  return reader.query(usersCollection, {
    where: [
      ['role', '==', 'admin'],
      ['status', '==', 'active'],
    ],
    limit: MAX_ADMIN_COUNT,
  });
}

/** Whether no other admin could sign in if `user` lost the role. An admin who has not registered does not count. */
export async function isLastAdmin(reader: DocumentReader, user: User): Promise<boolean> {
  if (user.role !== 'admin') return false;
  const admins = await loadActiveAdmins(reader);
  return !admins.some(({ id, registeredAt }) => id !== user.id && registeredAt !== null);
}
