import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusChip } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { SchoolEvent } from '@/domain/events/event';
import type { InvitationStatus } from '@/hooks/events/use-events';
import { useFormatters } from '@/hooks/time/use-formatters';
import { formatCalendarDate, joinDetails } from '@/utils/format';
import { TONE_BY_INVITATION_STATUS } from './event-styles';

function DateTile({ date }: { date: string }): ReactNode {
  const { language } = useTranslation().i18n;

  return (
    <View style={[layout.centered, styles.tile, { backgroundColor: useTheme().colors.accentSurface }]}>
      <Text variant="section" color="accent" maxFontSizeMultiplier={1.3}>
        {formatCalendarDate(date, 'MMM', language)}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={1.3}>
        {formatCalendarDate(date, 'D', language)}
      </Text>
    </View>
  );
}

export function EventRow({ event, status }: { event: SchoolEvent; status: InvitationStatus }): ReactNode {
  const { t } = useTranslation();
  const subtitle = joinDetails(`${useFormatters().formatDay(event.date)}, ${event.time}`, event.location);
  const statusLabel = t(`events.statuses.${status}`);

  return (
    <Row
      leading={<DateTile date={event.date} />}
      title={event.title}
      subtitle={subtitle}
      touchableProps={{ label: joinDetails(event.title, subtitle, statusLabel) }}
      onPress={() => router.push(`/events/${event.id}`)}
    >
      <View style={[layout.wrap, styles.chips]}>
        <StatusChip label={statusLabel} tone={TONE_BY_INVITATION_STATUS[status]} />
        <Text variant="chip" color="muted">
          {t(`events.kinds.${event.kind}`)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 58, minHeight: 66, padding: SPACING.tight, borderRadius: RADIUS.button },
  chips: { marginTop: 6 },
});
