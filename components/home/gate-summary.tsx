import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LoadableView } from '@/components/ui/loadable-view';
import { SectionLabel } from '@/components/ui/section-label';
import { StatRow } from '@/components/ui/stat-row';
import { countStudentStates } from '@/domain/gate/student-counts';
import { useLoadableGateRecords } from '@/hooks/gate/use-gate-records';
import { mapLoadable } from '@/utils/loadable';

export function GateSummary(): ReactNode {
  const { t } = useTranslation();
  const counts = mapLoadable(useLoadableGateRecords(), (records) =>
    countStudentStates(records.dailyStudentStatuses.values()),
  );
  return (
    <Card>
      <SectionLabel>{t('common.today')}</SectionLabel>
      <LoadableView loadable={counts} skeletonRowCount={1}>
        {({ onCampus, queued, released }) => (
          <StatRow
            stats={[
              { label: t('gate.states.onCampus'), value: onCampus },
              { label: t('gate.states.queued'), value: queued, color: 'accent' },
              { label: t('home.goneHome'), value: released, color: 'success' },
            ]}
          />
        )}
      </LoadableView>
      <Button icon="scan-outline" label={t('home.startScanning')} onPress={() => router.navigate('/scan')} />
    </Card>
  );
}
