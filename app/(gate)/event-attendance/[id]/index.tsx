import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttendeeList } from '@/components/events/attendee-list';
import { RecordScreen } from '@/components/school/record-screen';
import { Screen } from '@/components/ui/screen';
import { useAttendedEvent } from '@/hooks/events/use-event-attendance';
import { useIdParam } from '@/hooks/school-life/use-id-param';

export default function AttendeesScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordScreen title={t('events.attendees.title')} loadable={useAttendedEvent(useIdParam())}>
      {({ event, attendances }) => (
        <Screen title={event.title} isScrollable={false}>
          <AttendeeList attendances={attendances} />
        </Screen>
      )}
    </RecordScreen>
  );
}
