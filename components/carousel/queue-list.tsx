import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveList } from '@/components/gate/live-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Entrance } from '@/components/ui/entrance';
import type { CarouselEntry } from '@/domain/carousel/carousel-entry';
import type { QueueItem } from '@/domain/carousel/queue';
import { CancelEntrySheet } from './cancel-entry-sheet';
import { QueuedEntryCard } from './queued-entry-card';

export function QueueList({ queue }: { queue: readonly QueueItem[] }): ReactNode {
  const { t } = useTranslation();
  const [entryToCancel, setEntryToCancel] = useState<CarouselEntry | null>(null);
  const scanButton = (
    <Button icon="scan-outline" label={t('home.startScanning')} onPress={() => router.navigate('/scan')} />
  );

  return (
    <>
      <LiveList
        items={queue}
        getKey={({ entry }) => entry.id}
        // The key prevents view recycling, which would carry one student's acknowledgements to another.
        renderItem={(item) => (
          <Entrance key={item.entry.id} offsetY={8}>
            <QueuedEntryCard {...item} onCancel={setEntryToCancel} />
          </Entrance>
        )}
        emptyState={
          <EmptyState
            icon="car-outline"
            title={t('carousel.noOneWaiting')}
            message={t('carousel.emptyQueue')}
            action={scanButton}
          />
        }
      />
      {entryToCancel && <CancelEntrySheet entry={entryToCancel} onClose={() => setEntryToCancel(null)} />}
    </>
  );
}
