import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { RefusalNotice } from '@/components/ui/notice';
import type { ExitAnswer } from '@/domain/exit-validations/exit-validation';
import { getFirstName } from '@/domain/text/names';
import { useCommand } from '@/hooks/data/use-command';
import { useIsInputDelayed } from '@/hooks/gate/use-is-input-delayed';
import { showToast } from '@/stores/toast-store';
import type { ValidationProps } from './validation-question';

/** Approve and Deny for a pending request, or Withdraw for an unused approval. */
export function AnswerButtons({
  validation,
  student,
  onAnswered,
}: ValidationProps & { onAnswered?(): void }): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isPending, refusal } = useCommand('answerExitValidation');
  const [sentAnswer, setSentAnswer] = useState<ExitAnswer | null>(null);
  // The prompt opens by itself, so a tap meant for the screen below or for a sibling's request must not answer it.
  const isInputDelayed = useIsInputDelayed(`${validation.id}:${validation.status}`);
  const isApproved = validation.status === 'approved';

  async function sendAnswer(answer: ExitAnswer): Promise<void> {
    setSentAnswer(answer);
    const result = await runCommand({ validationId: validation.id, answer });
    if (!result.isAccepted) return;
    showToast(t(`exitValidations.answered.${answer}`, { name: getFirstName(student.name) }));
    onAnswered?.();
  }

  return (
    <>
      <RefusalNotice refusal={refusal} />
      {!isApproved && (
        <Button
          label={t('exitValidations.approve')}
          isLoading={isPending && sentAnswer === 'approved'}
          isDisabled={isPending || isInputDelayed}
          onPress={() => sendAnswer('approved')}
        />
      )}
      <Button
        variant={isApproved ? 'danger' : 'secondary'}
        label={t(isApproved ? 'exitValidations.withdraw' : 'exitValidations.deny')}
        isLoading={isPending && sentAnswer === 'denied'}
        isDisabled={isPending || isInputDelayed}
        onPress={() => sendAnswer('denied')}
      />
    </>
  );
}
