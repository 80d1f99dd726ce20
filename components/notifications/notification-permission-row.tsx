import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, IconTile } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { useHasNotificationPermission } from '@/hooks/notifications/use-has-notification-permission';

/** Renders nothing while the system allows notifications. */
export function NotificationPermissionRow(): ReactNode {
  const { t } = useTranslation();
  if (useHasNotificationPermission()) return null;

  return (
    <Row
      leading={<IconTile name="notifications-off-outline" tone="warning" />}
      title={t('notifications.denied.title')}
      subtitle={t('notifications.denied.message')}
      trailing={<Icon name="open-outline" color="muted" />}
      onPress={openSettings}
    />
  );
}
