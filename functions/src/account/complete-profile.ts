import { FAMILY_ROLES, hasRole, usersCollection } from '@/domain/account/user';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

export const completeProfile: CommandHandler<'completeProfile'> = async ({ store, caller }, input) => {
  store.set(usersCollection, {
    ...caller,
    phone: input.phone || caller.phone,
    relationship: caller.relationship ?? (hasRole(caller, FAMILY_ROLES) ? input.relationship : null),
    isProfileComplete: true,
  });
  return acceptCommand(null);
};
