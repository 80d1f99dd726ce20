import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { pushInstallationsCollection } from './firestore-push-sender';

const MAX_TOKEN_COUNT = 10;

export const registerPushToken: CommandHandler<'registerPushToken'> = async ({ store, caller }, { token }) => {
  const installations = await store.get(pushInstallationsCollection, caller.id);
  const tokens = [...new Set([token, ...(installations?.tokens ?? [])])].slice(0, MAX_TOKEN_COUNT);
  store.set(pushInstallationsCollection, { id: caller.id, tokens });
  return acceptCommand(null);
};
