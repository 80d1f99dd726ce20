import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '@/contexts/services-context';
import { useUnreadNotifications } from '@/hooks/notifications/use-notifications';
import { usePushRegistration } from '@/hooks/notifications/use-push-registration';
import { reportError } from '@/utils/report-error';
import { openSubject } from './subjects';

/** Displays each push as a local notification, opens a pressed one, and keeps the app badge at the unread count. */
export function NotificationListener(): null {
  const { t } = useTranslation();
  const { api, localNotifications, push } = useServices();
  const unreadCount = useUnreadNotifications().length;
  const requestPermission = useLatestCallback(() =>
    localNotifications.requestPermission(t('notifications.channelName')),
  );
  usePushRegistration();

  useEffect(() => {
    requestPermission().catch(reportError);
    return push.onMessage((message) => void localNotifications.displayMessage(message).catch(reportError));
  }, [localNotifications, push, requestPermission]);

  useEffect(
    () =>
      localNotifications.onPress(({ notificationId, subject }) => {
        void api.runCommand('markNotificationsRead', { notificationIds: [notificationId] });
        openSubject(subject);
      }),
    [api, localNotifications],
  );

  useEffect(
    () => void localNotifications.setBadgeCount(unreadCount).catch(reportError),
    [localNotifications, unreadCount],
  );

  return null;
}
