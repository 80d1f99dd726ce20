import { isFamilyMember, type User, usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

function canEditPhone(caller: User, user: User): boolean {
  return (
    caller.id === user.id ||
    caller.role === 'admin' ||
    (caller.role === 'master' && isFamilyMember(user, caller.familyId))
  );
}

export const updatePhone: CommandHandler<'updatePhone'> = async ({ store, caller }, { userId, phone }) => {
  const user = await store.get(usersCollection, userId);
  if (!user || user.status === 'deleted') return createRefusal('notFound');
  if (!canEditPhone(caller, user)) return createRefusal('forbidden');

  store.set(usersCollection, { ...user, phone });
  return acceptCommand(null, { userId });
};
