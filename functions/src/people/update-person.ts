import { usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { checkEmailUnused, loadPerson } from './person-records';

export const updatePerson: CommandHandler<'updatePerson'> = async ({ store }, { userId, ...contact }) => {
  const user = await loadPerson(store, userId);
  if (!user) return createRefusal('notFound');

  const email = contact.email || null;
  if (email !== user.email) {
    if (user.registeredAt !== null) return createRefusal('signInEmailLocked');
    const emailRefusal = await checkEmailUnused(store, contact.email);
    if (emailRefusal) return emailRefusal;
  }

  const relationship = user.familyId === null ? null : contact.relationship;
  store.set(usersCollection, { ...user, ...contact, email, relationship });
  return acceptCommand(null, { userId });
};
