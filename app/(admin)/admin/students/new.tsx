import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentForm } from '@/components/school/students/student-form';
import { useAccount } from '@/contexts/account-context';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';

export default function NewStudentScreen(): ReactNode {
  const { t } = useTranslation();
  const { policy } = useAccount().school;
  const { familyId = null } = useLocalSearchParams<{ familyId?: string }>();
  const { runCommand, refusal } = useSaveCommand(
    'enrollStudent',
    useMountedCallback(({ studentId }) => router.replace(`/admin/students/${studentId}`)),
    t('school.students.added'),
  );

  return (
    <StudentForm
      mode="new"
      defaultValues={{
        name: '',
        externalId: '',
        familyId,
        groupId: null,
        exitScheduleId: null,
        mayLeaveAlone: !policy.requireExitValidationDefault,
      }}
      refusal={refusal}
      onSubmit={runCommand}
    />
  );
}
