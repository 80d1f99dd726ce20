import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusChip } from '@/components/ui/chip';
import { IconTile } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import type { Notification } from '@/domain/notifications/notification';
import { useFormatters } from '@/hooks/time/use-formatters';
import { joinDetails } from '@/utils/format';
import { SUBJECT_TARGETS } from './subjects';

export function NotificationRow({ notification, onPress }: { notification: Notification; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { title, body, subject, read, at } = notification;
  const time = useFormatters().formatDateTime(at);
  return (
    <Row
      leading={<IconTile name={SUBJECT_TARGETS[subject.type].icon} tone={read ? 'muted' : 'accent'} />}
      title={title}
      trailing={false}
      touchableProps={{ label: joinDetails(!read && t('notifications.unread'), title, body, time) }}
      onPress={onPress}
    >
      {/* Only an announcement has a screen with the rest of its text. */}
      <Text color="secondary" numberOfLines={subject.type === 'announcement' ? 2 : undefined}>
        {body}
      </Text>
      <View style={[layout.wrap, styles.details]}>
        <Text variant="caption" color="muted">
          {time}
        </Text>
        {!read && <StatusChip label={t('notifications.unread')} tone="link" />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ details: { justifyContent: 'space-between', marginTop: 2 } });
