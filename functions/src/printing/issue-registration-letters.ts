import { usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { isLetterRecipient } from '@/domain/printing/recipients';
import { issueRegistrationCode } from '@/functions/src/account/registration-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

export const issueRegistrationLetters: CommandHandler<'issueRegistrationLetters'> = async (
  { store, now },
  { userIds },
) => {
  const users = await store.getMany(usersCollection, userIds);
  if (users.length === 0) return createRefusal('notFound');

  const recipients = users.filter((user) => isLetterRecipient(user, now));
  const entries = await Promise.all(
    recipients.map(async (user) => [user.id, await issueRegistrationCode(store, user)] as const),
  );
  const [onlyRecipient] = recipients.length === 1 ? recipients : [];
  return acceptCommand(
    { codeByUserId: Object.fromEntries(entries) },
    { label: String(recipients.length), ...(onlyRecipient && { userId: onlyRecipient.id }) },
  );
};
