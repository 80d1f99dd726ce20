import { type User, usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { notifyUser } from '@/functions/src/notifications/notify';
import { loadFamilyMember } from './family-records';
import { createRelativeConfirmedText } from './messages';

export const confirmRelative: CommandHandler<'confirmRelative'> = async (context, { userId, photoUrl }) => {
  const { store, caller } = context;
  const relative = await loadFamilyMember(store, caller.familyId, userId);
  if (!relative) return createRefusal('notFound');
  if (relative.status !== 'pending') return createRefusal('relativeNotPending');
  if (relative.photoUrl !== photoUrl) return createRefusal('relativePhotoChanged');

  const confirmedRelative: User = { ...relative, status: 'active' };
  store.set(usersCollection, confirmedRelative);
  notifyUser(context, confirmedRelative, {
    subject: { type: 'account', id: userId },
    text: createRelativeConfirmedText(caller.name),
  });
  return acceptCommand(null, { userId });
};
