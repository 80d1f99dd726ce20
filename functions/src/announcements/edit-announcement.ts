import { announcementsCollection } from '@/domain/announcements/announcement';
import { createRefusal } from '@/domain/commands/result';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { enqueueNotificationJob } from '@/functions/src/notifications/notification-job';
import { createAnnouncementNotification } from './messages';

export const editAnnouncement: CommandHandler<'editAnnouncement'> = async (
  context,
  { announcementId, title, body, isNotifiedAgain },
) => {
  const { store, caller, now } = context;
  const announcement = await store.get(announcementsCollection, announcementId);
  if (!announcement) return createRefusal('notFound');

  const notificationJobIds = [...announcement.notificationJobIds];
  if (isNotifiedAgain) {
    const notification = createAnnouncementNotification('edited', { id: announcementId, title, body });
    notificationJobIds.push(enqueueNotificationJob(context, { type: 'school' }, notification, caller.id));
  }
  store.set(announcementsCollection, { ...announcement, title, body, editedAt: now, notificationJobIds });
  return acceptCommand(null, { recordId: announcementId, label: title });
};
