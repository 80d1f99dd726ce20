import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { HANDOVER_INTERVAL_MS, type HandoverInterval } from '@/domain/dashboard/day-summary';
import { useFormatters } from '@/hooks/time/use-formatters';

const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 4;

function getBarColor({ isCurrent, handoverCount }: HandoverInterval): ColorName {
  if (isCurrent) return 'gold';
  return handoverCount > 0 ? 'primary' : 'border';
}

/** `intervals` must contain a handover. */
export function HandoverChart({ intervals }: { intervals: readonly HandoverInterval[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const peak = intervals.reduce((highest, interval) =>
    interval.handoverCount > highest.handoverCount ? interval : highest,
  );
  const startsAt = Math.min(...intervals.map((interval) => interval.startsAt));
  const [startTime, endTime] = [startsAt, startsAt + intervals.length * HANDOVER_INTERVAL_MS].map(formatTime);
  const description = t('dashboard.chartDescription', {
    startTime,
    endTime,
    peakCount: peak.handoverCount,
    peakTime: formatTime(peak.startsAt),
  });

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.bars}>
        {intervals.map((interval) => (
          <View key={interval.startsAt} style={[layout.fill, styles.column]}>
            {interval === peak && (
              <Text variant="chip" color="secondary" isCentered allowFontScaling={false} style={styles.peakCount}>
                {peak.handoverCount}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * interval.handoverCount) / peak.handoverCount),
                  backgroundColor: colors[getBarColor(interval)],
                },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {[startTime, endTime].map((time, index) => (
          <Text key={index} variant="chip" color="muted">
            {time}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 5 },
  column: { alignItems: 'center' },
  peakCount: { width: 40 },
  bar: { alignSelf: 'stretch', borderTopLeftRadius: 5, borderTopRightRadius: 5 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
