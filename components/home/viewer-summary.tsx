import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LoadableView } from '@/components/ui/loadable-view';
import { SectionLabel } from '@/components/ui/section-label';
import { StatRow } from '@/components/ui/stat-row';
import { useViewerBoard } from '@/hooks/carousel/use-viewer-board';

export function ViewerSummary(): ReactNode {
  const { t } = useTranslation();
  const board = useViewerBoard();
  return (
    <Card>
      <SectionLabel>{t('common.today')}</SectionLabel>
      <LoadableView loadable={board} skeletonRowCount={1}>
        {({ queue, deliveredCount }) => (
          <StatRow
            stats={[
              { label: t('gate.states.queued'), value: queue.length, color: 'accent' },
              {
                label: t('gate.verdicts.notFamily'),
                value: queue.filter(({ entry }) => entry.foreign).length,
                color: 'warning',
              },
              { label: t('carousel.delivered'), value: deliveredCount, color: 'success' },
            ]}
          />
        )}
      </LoadableView>
      <Button icon="tv-outline" label={t('carousel.openViewer')} onPress={() => router.navigate('/viewer')} />
    </Card>
  );
}
