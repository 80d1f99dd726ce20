import { isActiveUser } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { issueRegistrationCode } from '@/functions/src/account/registration-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { notifyUser } from '@/functions/src/notifications/notify';
import { CODE_ISSUED_TEXT } from './messages';
import { loadPerson } from './person-records';

export const issuePersonCode: CommandHandler<'issuePersonCode'> = async (context, { userId }) => {
  const user = await loadPerson(context.store, userId);
  if (!user) return createRefusal('notFound');
  if (!isActiveUser(user, context.now)) return createRefusal('personNotActive');

  const code = await issueRegistrationCode(context.store, user);
  if (user.registeredAt !== null)
    notifyUser(context, user, { subject: { type: 'account', id: userId }, text: CODE_ISSUED_TEXT });
  return acceptCommand({ code }, { userId });
};
