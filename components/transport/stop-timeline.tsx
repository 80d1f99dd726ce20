import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ColorDot, StatusChip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { RouteStop } from '@/domain/transport/route';

export function StopTimeline({ stops, ownStopId }: { stops: readonly RouteStop[]; ownStopId?: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const lineColor = { backgroundColor: colors.inputBorder };

  return (
    <Card style={styles.card}>
      {stops.map(({ id, name, time }, index) => {
        const isOwnStop = id === ownStopId;
        return (
          <View key={id} testID="route-stop" accessible style={[layout.row, styles.stop]}>
            <Text variant="label" color={isOwnStop ? 'accent' : 'muted'} style={styles.time}>
              {time}
            </Text>
            <View style={styles.marker}>
              <View style={[styles.line, index > 0 && lineColor]} />
              <ColorDot colorHex={isOwnStop ? colors.accent : colors.inputBorder} size={isOwnStop ? 16 : 10} />
              <View style={[styles.line, index < stops.length - 1 && lineColor]} />
            </View>
            <View style={[layout.fill, layout.wrap, styles.name]}>
              <Text variant={isOwnStop ? 'title' : 'body'}>{name}</Text>
              {isOwnStop && <StatusChip label={t('transport.ownStop')} tone="accent" />}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.tight },
  stop: { minHeight: SIZE.touchTarget },
  time: { fontVariant: ['tabular-nums'] },
  marker: { alignSelf: 'stretch', alignItems: 'center', width: 16 },
  line: { flex: 1, width: 2 },
  name: { justifyContent: 'space-between', paddingVertical: SPACING.tight },
});
