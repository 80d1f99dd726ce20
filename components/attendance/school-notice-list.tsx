import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/select-field';
import { useStudentOptions } from '@/hooks/attendance/use-student-options';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { ALL_STUDENTS, AttendanceNoticeList } from './attendance-notice-list';

export function SchoolNoticeList(): ReactNode {
  const { t } = useTranslation();
  const students = useGateCollection('students');
  const studentOptions = useStudentOptions();
  const [studentFilter, setStudentFilter] = useState(ALL_STUDENTS);
  return (
    <>
      <SelectField
        label={t('attendance.student')}
        options={[{ value: ALL_STUDENTS, label: t('attendance.allStudents') }, ...studentOptions]}
        value={studentFilter}
        onChange={setStudentFilter}
      />
      <AttendanceNoticeList studentFilter={studentFilter} students={students} />
    </>
  );
}
