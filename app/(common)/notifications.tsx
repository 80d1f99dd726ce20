import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationPermissionRow } from '@/components/notifications/notification-permission-row';
import { NotificationRow } from '@/components/notifications/notification-row';
import { openSubject } from '@/components/notifications/subjects';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { RefusalNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import type { Notification } from '@/domain/notifications/notification';
import { useCommand } from '@/hooks/data/use-command';
import { useNotifications, useUnreadNotifications } from '@/hooks/notifications/use-notifications';

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { documents, loadNextPage } = useNotifications();
  const unreadIds = useUnreadNotifications().map(({ id }) => id);
  const { runCommand, isPending, refusal } = useCommand('markNotificationsRead');

  function openNotification({ id, read, subject }: Notification): void {
    if (!read) void runCommand({ notificationIds: [id] });
    openSubject(subject);
  }

  const markAllButton = unreadIds.length > 0 && (
    <IconButton
      icon="checkmark-done"
      label={t('notifications.markAllRead')}
      isDisabled={isPending}
      onPress={() => runCommand({ notificationIds: unreadIds })}
    />
  );

  return (
    <Screen title={t('notifications.title')} action={markAllButton} isScrollable={false}>
      <NotificationPermissionRow />
      <RefusalNotice refusal={refusal} />
      <LoadableView loadable={documents}>
        {(notifications) => (
          <List
            items={notifications}
            getKey={({ id }) => id}
            renderItem={(notification) => (
              <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
            )}
            onEndReached={loadNextPage}
            emptyState={
              <EmptyState
                icon="notifications-outline"
                title={t('notifications.empty.title')}
                message={t('notifications.empty.message')}
              />
            }
          />
        )}
      </LoadableView>
    </Screen>
  );
}
