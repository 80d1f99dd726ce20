import { usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { isUserRestricted, pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { loadPerson } from './person-records';

export const reactivatePerson: CommandHandler<'reactivatePerson'> = async ({ store }, { userId }) => {
  const user = await loadPerson(store, userId);
  if (!user) return createRefusal('notFound');
  if (user.status !== 'suspended') return createRefusal('personNotSuspended');
  // No limit: the restriction may be on any student of the school.
  const restrictions = await store.query(pickupRestrictionsCollection, {});
  if (restrictions.some((restriction) => isUserRestricted(restriction, userId)))
    return createRefusal('personRestricted');

  store.set(usersCollection, { ...user, status: 'active' });
  return acceptCommand(null, { userId });
};
