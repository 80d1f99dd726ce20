import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ALL_STUDENTS, AttendanceNoticeList } from '@/components/attendance/attendance-notice-list';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { indexById } from '@/domain/gate/gate-records';
import { getFirstName } from '@/domain/text/names';
import { useFamilyStudents } from '@/hooks/family/use-students-today';
import { getLoadedData } from '@/utils/loadable';

export default function AttendanceScreen(): ReactNode {
  const { t } = useTranslation();
  const students = getLoadedData(useFamilyStudents()) ?? [];
  const [studentFilter, setStudentFilter] = useState(ALL_STUDENTS);

  return (
    <Screen title={t('attendance.title')} isScrollable={false}>
      {students.length > 1 && (
        <SegmentedControl
          label={t('attendance.student')}
          options={[
            { value: ALL_STUDENTS, label: t('attendance.allStudents') },
            ...students.map(({ id, name }) => ({ value: id, label: getFirstName(name) })),
          ]}
          value={studentFilter}
          onChange={setStudentFilter}
        />
      )}
      <AttendanceNoticeList studentFilter={studentFilter} students={indexById(students)} />
    </Screen>
  );
}
