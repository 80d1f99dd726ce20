import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckpointScanner } from '@/components/school-life/checkpoint-scanner';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { AttendedEvent } from '@/hooks/events/use-event-attendance';
import { useIsAttendanceOpen } from '@/hooks/events/use-events';
import { AttendanceCard } from './attendance-card';
import { AttendeeCountRow } from './attendee-count-row';

export function AttendanceScanner({ event, attendances }: AttendedEvent): ReactNode {
  const { t } = useTranslation();
  const countRow = <AttendeeCountRow eventId={event.id} />;

  if (!useIsAttendanceOpen(event)) {
    const message = t(event.cancelReason === null ? 'reasons.eventNotToday' : 'reasons.eventCancelled');
    return (
      <Screen title={event.title} footer={countRow}>
        <EmptyState icon="lock-closed-outline" title={t('events.scan.closed')} message={message} />
      </Screen>
    );
  }

  return (
    <CheckpointScanner
      title={event.title}
      hint={t('events.scan.hint')}
      refusalInstruction={t('events.scan.doNotAdmit')}
      summary={countRow}
      renderCard={(scan, onClose) => (
        <AttendanceCard event={event} attendances={attendances} scan={scan} onClose={onClose} />
      )}
    />
  );
}
