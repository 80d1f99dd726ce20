import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttendeeList } from '@/components/events/attendee-list';
import { RecordLoader } from '@/components/school-life/record-loader';
import { Screen } from '@/components/ui/screen';
import { useAttendedEvent } from '@/hooks/events/use-event-attendance';
import { useIdParam } from '@/hooks/school-life/use-id-param';

export default function AttendeesScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordLoader title={t('events.attendees.title')} record={useAttendedEvent(useIdParam())}>
      {({ event, attendances }) => (
        <Screen title={event.title} isScrollable={false}>
          <AttendeeList attendances={attendances} />
        </Screen>
      )}
    </RecordLoader>
  );
}
