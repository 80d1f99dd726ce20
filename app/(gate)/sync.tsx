import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { QueuedScanCard } from '@/components/gate/sync/queued-scan-card';
import { SyncStatusCard } from '@/components/gate/sync/sync-status-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { useGateStore } from '@/contexts/stores-context';
import { useManualSync } from '@/hooks/gate/use-manual-sync';
import { getScanStatus, type QueuedScan } from '@/stores/gate/queued-scan';
import { joinDetails } from '@/utils/format';

const SECTION_STATUSES = ['conflict', 'refused', 'waiting'] as const;

export default function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const scans = useStore(useGateStore().queue, (state) => state.scans);
  const { isSyncing, syncScans } = useManualSync();
  // A string is the label of a section.
  const items = SECTION_STATUSES.flatMap((status): (string | QueuedScan)[] => {
    const sectionScans = scans.filter((scan) => getScanStatus(scan) === status);
    const label = joinDetails(t(`sync.sections.${status}`), String(sectionScans.length));
    return sectionScans.length > 0 ? [label, ...sectionScans] : [];
  });

  return (
    <Screen
      title={t('sync.title')}
      isScrollable={false}
      hasConnectionBanner={false}
      footer={<Button icon="sync" label={t('sync.syncNow')} isLoading={isSyncing} onPress={syncScans} />}
    >
      <List
        header={<SyncStatusCard />}
        items={items}
        getKey={(item) => (typeof item === 'string' ? item : item.operation.requestId)}
        getItemType={(item) => typeof item}
        renderItem={(item) =>
          typeof item === 'string' ? (
            <SectionLabel>{item}</SectionLabel>
          ) : (
            <QueuedScanCard key={item.operation.requestId} scan={item} />
          )
        }
        emptyState={
          <EmptyState icon="checkmark-done-outline" title={t('sync.empty.title')} message={t('sync.empty.message')} />
        }
      />
    </Screen>
  );
}
