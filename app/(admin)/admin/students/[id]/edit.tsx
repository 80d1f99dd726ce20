import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordScreen } from '@/components/school/record-screen';
import { StudentForm } from '@/components/school/students/student-form';
import { navigateBack } from '@/components/ui/header';
import { studentsCollection } from '@/domain/school/student';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useDirectoryRecord } from '@/hooks/school/use-school-records';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';

export default function EditStudentScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const student = useDirectoryRecord(studentsCollection, useGateCollection('students'), id);
  const { runCommand, refusal } = useSaveCommand('updateStudent', useMountedCallback(navigateBack));

  return (
    <RecordScreen title={t('school.students.edit')} loadable={student}>
      {({ name, externalId, familyId, groupId, exitScheduleId, mayLeaveAlone }) => (
        <StudentForm
          mode="edit"
          defaultValues={{ name, externalId: externalId ?? '', familyId, groupId, exitScheduleId, mayLeaveAlone }}
          refusal={refusal}
          onSubmit={(values) => runCommand({ ...values, studentId: id })}
        />
      )}
    </RecordScreen>
  );
}
