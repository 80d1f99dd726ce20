import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttendanceScanner } from '@/components/events/attendance-scanner';
import { RecordScreen } from '@/components/school/record-screen';
import { useAttendedEvent } from '@/hooks/events/use-event-attendance';
import { useIdParam } from '@/hooks/school-life/use-id-param';

export default function AttendanceScanScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordScreen title={t('events.scan.open')} loadable={useAttendedEvent(useIdParam())}>
      {({ event, attendances }) => <AttendanceScanner event={event} attendances={attendances} />}
    </RecordScreen>
  );
}
