import { usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { isUserRestricted } from '@/domain/restrictions/pickup-restriction';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { loadRestrictions } from '@/functions/src/restrictions/restriction-records';
import { loadPerson } from './person-records';

export const reactivatePerson: CommandHandler<'reactivatePerson'> = async ({ store }, { userId }) => {
  const user = await loadPerson(store, userId);
  if (!user) return createRefusal('notFound');
  if (user.status !== 'suspended') return createRefusal('personNotSuspended');
  const restrictions = await loadRestrictions(store);
  if (restrictions.some((restriction) => isUserRestricted(restriction, userId)))
    return createRefusal('personRestricted');

  store.set(usersCollection, { ...user, status: 'active' });
  return acceptCommand(null, { userId });
};
