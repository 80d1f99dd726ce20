import { type Announcement, announcementsCollection } from '@/domain/announcements/announcement';
import { type PagedQuery, usePagedQuery } from '@/hooks/data/use-paged-query';
import { useUnreadNotifications } from '@/hooks/notifications/use-notifications';
import { mapLoadable } from '@/utils/loadable';

export type ListedAnnouncement = Announcement & { isUnread: boolean };

/** Newest first. An announcement is unread while the user has an unread notification about it. */
export function useAnnouncements(): PagedQuery<ListedAnnouncement> {
  const { documents, loadNextPage } = usePagedQuery(announcementsCollection, { orderBy: [['publishedAt', 'desc']] });
  const unreadIds = new Set(
    useUnreadNotifications().flatMap(({ subject }) => (subject.type === 'announcement' ? subject.id : [])),
  );

  return {
    documents: mapLoadable(documents, (announcements) =>
      announcements.map((announcement) => ({ ...announcement, isUnread: unreadIds.has(announcement.id) })),
    ),
    loadNextPage,
  };
}
