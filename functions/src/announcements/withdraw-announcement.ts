import { announcementsCollection } from '@/domain/announcements/announcement';
import { createRefusal } from '@/domain/commands/result';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { retractNotificationJob } from '@/functions/src/notifications/notification-job';

/** Also deletes the notifications, which quote the text and would otherwise stay in the unread count. */
export const withdrawAnnouncement: CommandHandler<'withdrawAnnouncement'> = async (context, { announcementId }) => {
  const announcement = await context.store.get(announcementsCollection, announcementId);
  if (!announcement) return createRefusal('notFound');

  context.store.delete(announcementsCollection, announcementId);
  for (const jobId of announcement.notificationJobIds) retractNotificationJob(context, jobId);
  return acceptCommand(null, { recordId: announcementId, label: announcement.title });
};
