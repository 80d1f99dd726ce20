import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadableView } from '@/components/ui/loadable-view';
import { Row } from '@/components/ui/row';
import { useEventAttendances } from '@/hooks/events/use-event-attendance';

/** The live count, which opens the attendee list. For staff and admins. */
export function AttendeeCountRow({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <LoadableView loadable={useEventAttendances(eventId)} skeletonRowCount={1}>
      {(attendances) => (
        <Row
          icon="checkmark-done-outline"
          title={t('events.attendees.count', { count: attendances.length })}
          subtitle={t('events.attendees.open')}
          onPress={() => router.push(`/event-attendance/${eventId}`)}
        />
      )}
    </LoadableView>
  );
}
