import { type Announcement, createExcerpt } from '@/domain/announcements/announcement';
import type { NotificationContent } from '@/functions/src/notifications/notify';

type AnnouncementText = Pick<Announcement, 'id' | 'title' | 'body'>;

const TITLE_PREFIXES = {
  published: { en: 'Announcement', es: 'Comunicado' },
  edited: { en: 'Updated', es: 'Actualizado' },
};

export function createAnnouncementNotification(
  kind: keyof typeof TITLE_PREFIXES,
  { id, title, body }: AnnouncementText,
): NotificationContent {
  const { en, es } = TITLE_PREFIXES[kind];
  const excerpt = createExcerpt(body);
  return {
    subject: { type: 'announcement', id },
    text: { en: { title: `${en}: ${title}`, body: excerpt }, es: { title: `${es}: ${title}`, body: excerpt } },
  };
}
