import { createRefusal } from '@/domain/commands/result';
import { notificationsCollection } from '@/domain/notifications/notification';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

export const markNotificationsRead: CommandHandler<'markNotificationsRead'> = async (
  { store, caller },
  { notificationIds },
) => {
  const notifications = await store.getMany(notificationsCollection, notificationIds);
  if (notifications.some(({ userId }) => userId !== caller.id)) return createRefusal('forbidden');

  for (const notification of notifications.filter(({ read }) => !read)) {
    store.set(notificationsCollection, { ...notification, read: true });
  }
  return acceptCommand(null);
};
