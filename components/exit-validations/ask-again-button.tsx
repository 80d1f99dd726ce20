import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { Student } from '@/domain/school/student';
import { getFirstName } from '@/domain/text/names';
import { useCommand } from '@/hooks/data/use-command';
import { showToast } from '@/stores/toast-store';

export function AskAgainButton({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isPending, refusal } = useCommand('requestExitValidation');
  const [isConfirming, setIsConfirming] = useState(false);

  async function sendRequest(): Promise<void> {
    const result = await runCommand({ studentId: student.id });
    if (!result.isAccepted) return;
    showToast(t('exitValidations.askAgain.done'));
    setIsConfirming(false);
  }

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
          onConfirm={sendRequest}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
