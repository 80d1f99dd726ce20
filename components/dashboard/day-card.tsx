import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { summarizeDay } from '@/domain/dashboard/day-summary';
import type { GateRecords } from '@/domain/gate/gate-records';
import { MINUTE_MS } from '@/domain/time/duration';
import { useNow } from '@/hooks/time/use-now';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { HandoverChart } from './handover-chart';

export function DayCard({ records }: { records: GateRecords }): ReactNode {
  const { t } = useTranslation();
  const { studentCounts, visitorCount, intervals, typicalWaitMinutes } = summarizeDay(
    records,
    useSchoolDay(),
    useNow(MINUTE_MS),
  );
  const hasHandovers = intervals.some(({ handoverCount }) => handoverCount > 0);
  return (
    <Card>
      <StatRow
        stats={[
          { label: t('dashboard.onCampus'), value: studentCounts.onCampus },
          { label: t('gate.states.queued'), value: studentCounts.queued, color: 'accent' },
          { label: t('dashboard.released'), value: studentCounts.released, color: 'success' },
          { label: t('dashboard.visitors'), value: visitorCount },
        ]}
      />
      {hasHandovers && <HandoverChart intervals={intervals} />}
      <View style={[layout.wrap, styles.captions]}>
        <Text variant="caption" color="muted">
          {t(hasHandovers ? 'dashboard.chart' : 'dashboard.noHandovers')}
        </Text>
        {typicalWaitMinutes !== null && (
          <Text variant="caption" color="muted">
            {t('dashboard.typicalWait', { minutes: typicalWaitMinutes })}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ captions: { justifyContent: 'space-between', rowGap: 0 } });
