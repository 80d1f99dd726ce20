import type { SeedContext } from '@/dev/seed/seed-context';
import { announcementsCollection } from '@/domain/announcements/announcement';
import { notificationsCollection } from '@/domain/notifications/notification';
import { HOUR_MS } from '@/domain/time/duration';
import { createAnnouncementNotification } from '@/functions/src/announcements/messages';
import { getJobNotificationId } from '@/functions/src/notifications/notification-job';

const ANNOUNCEMENTS = [
  {
    id: 'road-works',
    title: 'Use the Elm Street gate next week',
    body: 'The city is repaving Maple Avenue from Monday to Friday, so the carousel moves to the Elm Street gate.\n\nJoin the line from the north side and have your credential open before you reach the staff. Exit times and bus routes do not change.\n\nThank you for your patience.',
    ageHours: 3,
    unreadUserIds: ['elena', 'daniel', 'hana'],
  },
  {
    id: 'lost-and-found',
    title: 'Lost and found is full',
    body: 'Jackets, lunch boxes and water bottles are on the tables by the library. Anything left at the end of the month goes to charity.',
    ageHours: 53,
    unreadUserIds: [],
  },
  {
    id: 'credential-photos',
    title: 'Check your family’s photos',
    body: 'Gate staff compare each adult with the photo on their credential. If a photo is out of date, stop by the office and we will take a new one.',
    ageHours: 220,
    unreadUserIds: [],
  },
];

export function seedAnnouncements(context: SeedContext): void {
  for (const { ageHours, unreadUserIds, ...fields } of ANNOUNCEMENTS) {
    const publishedAt = context.now - ageHours * HOUR_MS;
    const jobId = `job-${fields.id}`;
    context.set(announcementsCollection, { ...fields, publishedAt, editedAt: null, notificationJobIds: [jobId] });

    const { subject, text } = createAnnouncementNotification('published', fields);
    for (const userId of unreadUserIds) {
      const id = getJobNotificationId(jobId, userId);
      context.set(notificationsCollection, { id, userId, ...text.en, subject, read: false, at: publishedAt });
    }
  }
}
