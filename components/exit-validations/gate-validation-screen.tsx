import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoneExitActions, LoneExitDetails } from '@/components/student-log/lone-exit';
import { navigateBack } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import type { Student } from '@/domain/school/student';
import { useLoneExit } from '@/hooks/student-log/use-lone-exit';

/** Shows the student's current request, so an old notification cannot present an approval that no longer holds. */
export function GateValidationScreen({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const exit = useLoneExit(student);
  return (
    <Screen title={t('exitValidations.title')} footer={<LoneExitActions exit={exit} onDone={navigateBack} />}>
      <LoneExitDetails exit={exit} />
    </Screen>
  );
}
