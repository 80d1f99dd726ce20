import { useEffect } from 'react';
import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import { MAX_NOTIFICATION_BATCH_SIZE } from '@/domain/notifications/commands';
import {
  type Notification,
  notificationsCollection,
  type NotificationSubject,
} from '@/domain/notifications/notification';
import { useIsScreenVisible } from '@/hooks/account/use-is-screen-visible';
import { useIsOnline } from '@/hooks/data/use-is-online';
import { type PagedQuery, usePagedQuery } from '@/hooks/data/use-paged-query';
import { useQuery } from '@/hooks/data/use-query';
import { getLoadedData } from '@/utils/loadable';

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery(notificationsCollection, {
    where: [['userId', '==', useAccount().user.id]],
    orderBy: [['at', 'desc']],
  });
}

export function useUnreadNotifications(): Notification[] {
  const notifications = useQuery(notificationsCollection, {
    where: [
      ['userId', '==', useAccount().user.id],
      ['read', '==', false],
    ],
    orderBy: [['at', 'desc']],
    limit: MAX_NOTIFICATION_BATCH_SIZE,
  });
  return getLoadedData(notifications) ?? [];
}

/** Marks the notifications about a subject as read while its screen is visible. Without `id`, marks all of `type`. */
export function useMarkSubjectRead(type: NotificationSubject['type'], id?: string): void {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const joinedIds = useUnreadNotifications()
    .filter(({ subject }) => subject.type === type && (id === undefined || subject.id === id))
    .map((notification) => notification.id)
    .join();

  useEffect(() => {
    if (joinedIds && isOnline && isVisible)
      void api.runCommand('markNotificationsRead', { notificationIds: joinedIds.split(',') });
  }, [api, joinedIds, isOnline, isVisible]);
}
