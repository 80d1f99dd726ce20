import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventRow } from '@/components/events/event-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAccount } from '@/contexts/account-context';
import { EVENT_PERIODS, type EventPeriod, useEvents, useInvitationStatus } from '@/hooks/events/use-events';
import { useMarkSubjectRead } from '@/hooks/notifications/use-notifications';
import { combineLoadables } from '@/utils/loadable';

export default function EventsScreen(): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const { documents, loadNextPage } = useEvents(period);
  const sources = combineLoadables(documents, useInvitationStatus());
  useMarkSubjectRead('event');

  const periodOptions = EVENT_PERIODS.map((value) => ({ value, label: t(`events.periods.${value}`) }));
  const addButton = useAccount().user.role === 'admin' && (
    <Button icon="add" label={t('events.add')} onPress={() => router.push('/admin/events/new')} />
  );

  return (
    <Screen title={t('home.menu.events')} footer={addButton} isScrollable={false}>
      <SegmentedControl label={t('home.menu.events')} options={periodOptions} value={period} onChange={setPeriod} />
      <LoadableView loadable={sources}>
        {([events, getInvitationStatus]) => (
          <List
            items={events}
            getKey={({ id }) => id}
            renderItem={(event) => <EventRow event={event} status={getInvitationStatus(event)} />}
            onEndReached={loadNextPage}
            emptyState={
              <EmptyState
                icon="ticket-outline"
                title={t(`events.empty.${period}.title`)}
                message={t(`events.empty.${period}.message`)}
              />
            }
          />
        )}
      </LoadableView>
    </Screen>
  );
}
