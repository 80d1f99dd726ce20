import { type User, usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { notifyUser } from '@/functions/src/notifications/notify';
import { reportNewRelative } from '@/functions/src/restrictions/report-new-relative';
import { loadFamilyMember } from './family-records';
import { createRelativeConfirmedText } from './messages';

export const confirmRelative: CommandHandler<'confirmRelative'> = async (context, { userId, photoUrl }) => {
  const { store, caller, now } = context;
  const relative = await loadFamilyMember(store, caller.familyId, userId);
  if (!relative) return createRefusal('notFound');
  if (relative.status !== 'pending') return createRefusal('relativeNotPending');
  if (relative.photoUrl !== photoUrl) return createRefusal('relativePhotoChanged');

  const confirmedRelative: User = { ...relative, status: 'active', confirmedAt: now };
  store.set(usersCollection, confirmedRelative);
  notifyUser(context, confirmedRelative, {
    subject: { type: 'account', id: userId },
    text: createRelativeConfirmedText(caller.name),
  });
  await reportNewRelative(context, confirmedRelative);
  return acceptCommand(null, { userId });
};
