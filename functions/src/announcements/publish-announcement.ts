import { announcementsCollection } from '@/domain/announcements/announcement';
import { generateId } from '@/functions/src/codes/generate-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { enqueueNotificationJob } from '@/functions/src/notifications/notification-job';
import { createAnnouncementNotification } from './messages';

export const publishAnnouncement: CommandHandler<'publishAnnouncement'> = async (context, { title, body }) => {
  const { store, caller, now } = context;
  const announcement = { id: generateId(), title, body, publishedAt: now, editedAt: null };
  const notification = createAnnouncementNotification('published', announcement);
  const jobId = enqueueNotificationJob(context, { type: 'school' }, notification, caller.id);
  store.set(announcementsCollection, { ...announcement, notificationJobIds: [jobId] });
  return acceptCommand({ announcementId: announcement.id }, { recordId: announcement.id, label: title });
};
