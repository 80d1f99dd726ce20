import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttendanceScanner } from '@/components/events/attendance-scanner';
import { RecordLoader } from '@/components/school-life/record-loader';
import { useAttendedEvent } from '@/hooks/events/use-event-attendance';
import { useIdParam } from '@/hooks/school-life/use-id-param';

export default function AttendanceScanScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordLoader title={t('events.scan.open')} record={useAttendedEvent(useIdParam())}>
      {({ event, attendances }) => <AttendanceScanner event={event} attendances={attendances} />}
    </RecordLoader>
  );
}
