import { usersCollection } from '@/domain/account/user';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

export const updatePreferences: CommandHandler<'updatePreferences'> = async ({ store, caller }, preferences) => {
  store.set(usersCollection, { ...caller, ...preferences });
  return acceptCommand(null);
};
