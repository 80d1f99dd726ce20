import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliveredEntryRow } from '@/components/carousel/delivered-entry-row';
import { QueueList } from '@/components/carousel/queue-list';
import { CountFilter } from '@/components/gate/count-filter';
import { ArrivalList } from '@/components/pickup-requests/arrival-list';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { useDeliveredEntries, useQueue } from '@/hooks/carousel/use-queue';
import { useDirectoryStatus } from '@/hooks/gate/use-gate-records';
import { useArrivals } from '@/hooks/pickup-requests/use-arrivals';

export default function CarouselScreen(): ReactNode {
  const { t } = useTranslation();
  const directoryStatus = useDirectoryStatus();
  const queue = useQueue();
  const arrivals = useArrivals();
  const deliveredEntries = useDeliveredEntries();
  const [section, setSection] = useState<'queued' | 'arriving' | 'delivered'>('queued');

  const lists = {
    queued: <QueueList queue={queue} />,
    arriving: <ArrivalList arrivals={arrivals} queue={queue} />,
    delivered: (
      <List
        items={deliveredEntries}
        getKey={({ id }) => id}
        renderItem={(entry) => <DeliveredEntryRow entry={entry} />}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('carousel.emptyDelivered.title')}
            message={t('carousel.emptyDelivered.message')}
          />
        }
      />
    ),
  };

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('home.tabs.carousel')}
      action={<IconButton icon="tv-outline" label={t('carousel.openViewer')} onPress={() => router.push('/viewer')} />}
    >
      <CountFilter
        label={t('home.tabs.carousel')}
        options={[
          { value: 'queued', label: t('gate.states.queued'), count: queue.length },
          { value: 'arriving', label: t('pickupRequests.arriving.title'), count: arrivals.length },
          { value: 'delivered', label: t('carousel.delivered'), count: deliveredEntries.length },
        ]}
        hasCounts={directoryStatus.status === 'ready'}
        value={section}
        onChange={setSection}
      />
      <LoadableView loadable={directoryStatus}>{() => lists[section]}</LoadableView>
    </Screen>
  );
}
