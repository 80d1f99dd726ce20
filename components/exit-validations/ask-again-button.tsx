import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { Student } from '@/domain/school/student';
import { getFirstName } from '@/domain/text/names';
import { useSaveCommand } from '@/hooks/school/use-save-command';

export function AskAgainButton({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  const { runCommand, isPending, refusal } = useSaveCommand(
    'requestExitValidation',
    closeSheet,
    t('exitValidations.askAgain.done'),
  );

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="refresh"
        label={t('exitValidations.askAgain.open')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          variant="primary"
          title={t('exitValidations.askAgain.title')}
          message={t('exitValidations.askAgain.message', { name: getFirstName(student.name) })}
          confirmLabel={t('exitValidations.askAgain.confirm')}
          isPending={isPending}
          refusal={refusal}
          onConfirm={() => runCommand({ studentId: student.id })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
