import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { issueRegistrationCode } from './registration-code';

export const replaceOwnRegistrationCode: CommandHandler<'replaceOwnRegistrationCode'> = async ({ store, caller }) =>
  acceptCommand({ code: await issueRegistrationCode(store, caller) });
