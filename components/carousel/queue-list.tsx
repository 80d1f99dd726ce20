import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LiveList } from '@/components/gate/live-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Entrance } from '@/components/ui/entrance';
import type { CarouselEntry } from '@/domain/carousel/carousel-entry';
import type { QueueItem } from '@/domain/carousel/queue';
import { useDeferredRemovals } from '@/hooks/carousel/use-deferred-removals';
import { CancelEntrySheet } from './cancel-entry-sheet';
import { QueuedEntryCard } from './queued-entry-card';

const getEntryId = ({ entry }: QueueItem): string => entry.id;

export function QueueList({ queue }: { queue: readonly QueueItem[] }): ReactNode {
  const { t } = useTranslation();
  const [entryToCancel, setEntryToCancel] = useState<CarouselEntry | null>(null);
  const { rows, isRemoved } = useDeferredRemovals(queue, getEntryId);
  const scanButton = (
    <Button icon="scan-outline" label={t('home.startScanning')} onPress={() => router.navigate('/scan')} />
  );

  return (
    <>
      <LiveList
        items={rows}
        getKey={getEntryId}
        // The key prevents view recycling, which would carry one student's acknowledgements to another.
        renderItem={(item) => (
          <Entrance key={item.entry.id} offsetY={8}>
            <View aria-hidden={isRemoved(item)} style={isRemoved(item) && styles.removed}>
              <QueuedEntryCard {...item} onCancel={setEntryToCancel} />
            </View>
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

const styles = StyleSheet.create({ removed: { opacity: 0.3, pointerEvents: 'none' } });
