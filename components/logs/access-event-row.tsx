import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusChip, WarningChip } from '@/components/ui/chip';
import { type IconName, IconTile } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { layout } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import type { AccessEvent } from '@/domain/gate/access-event';
import { type People, useAccessEventText } from '@/hooks/logs/use-access-event-text';
import { useFormatters } from '@/hooks/time/use-formatters';
import { joinDetails } from '@/utils/format';

const ICON_BY_TYPE: Record<AccessEvent['type'], { name: IconName; tone: Tone }> = {
  entry: { name: 'enter-outline', tone: 'success' },
  exit: { name: 'exit-outline', tone: 'link' },
  handover: { name: 'people-outline', tone: 'link' },
  event: { name: 'ticket-outline', tone: 'accent' },
  cancellation: { name: 'arrow-undo-outline', tone: 'danger' },
};

export function AccessEventRow({ event, people }: { event: AccessEvent; people: People }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { sentence, staffName } = useAccessEventText(people)(event);
  return (
    <Row
      testID="log-row"
      leading={<IconTile {...ICON_BY_TYPE[event.type]} />}
      title={sentence}
      subtitle={joinDetails(formatDateTime(event.at), t(`logs.methods.${event.method}`), staffName)}
    >
      <View style={layout.wrap}>
        {event.foreign && <WarningChip label={t('gate.verdicts.notFamily')} />}
        {event.isAcceptedOffline && <StatusChip tone="muted" label={t('logs.columns.offline')} />}
        {event.hasConflict && <StatusChip tone="danger" label={t('logs.columns.conflict')} />}
      </View>
    </Row>
  );
}
