import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { StatusChip } from '@/components/ui/chip';
import { Icon, IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { layout } from '@/constants/layout';
import { createExcerpt } from '@/domain/announcements/announcement';
import type { ListedAnnouncement } from '@/hooks/announcements/use-announcements';
import { useFormatters } from '@/hooks/time/use-formatters';
import { joinDetails } from '@/utils/format';

export function AnnouncementRow({ announcement }: { announcement: ListedAnnouncement }): ReactNode {
  const { t } = useTranslation();
  const { id, title, body, publishedAt, isUnread } = announcement;
  const time = useFormatters().formatDateTime(publishedAt);

  return (
    <Touchable
      label={joinDetails(isUnread && t('announcements.unread'), title, time)}
      onPress={() => router.navigate(`/announcements/${id}`)}
    >
      <Card borderColor={isUnread ? 'accent' : 'border'} style={styles.card}>
        <View style={[layout.row, styles.heading]}>
          <IconTile name="megaphone-outline" size={32} tone={isUnread ? 'accent' : 'muted'} />
          <Text variant="caption" color="muted" style={layout.fill}>
            {time}
          </Text>
          {isUnread ? (
            <StatusChip label={t('announcements.unread')} tone="link" />
          ) : (
            <Icon name="chevron-forward" color="muted" />
          )}
        </View>
        <Text variant="header">{title}</Text>
        <Text color="secondary" numberOfLines={2}>
          {createExcerpt(body)}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { gap: 4 }, heading: { marginBottom: 6 } });
