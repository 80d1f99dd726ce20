import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveList } from '@/components/gate/live-list';
import { EmptyState } from '@/components/ui/empty-state';
import type { QueueItem } from '@/domain/carousel/queue';
import type { Arrival } from '@/domain/pickup-requests/arrivals';
import { ArrivalCard } from './arrival-card';

export function ArrivalList({
  arrivals,
  queue,
}: {
  arrivals: readonly Arrival[];
  queue: readonly QueueItem[];
}): ReactNode {
  const { t } = useTranslation();
  return (
    <LiveList
      items={arrivals}
      getKey={({ request }) => request.id}
      // The key prevents view recycling, which would carry one family's acknowledgements to another.
      renderItem={(arrival) => <ArrivalCard key={arrival.request.id} arrival={arrival} queue={queue} />}
      emptyState={
        <EmptyState
          icon="walk-outline"
          title={t('pickupRequests.arriving.empty.title')}
          message={t('pickupRequests.arriving.empty.message')}
        />
      }
    />
  );
}
