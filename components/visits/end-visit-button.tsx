import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { Visit } from '@/domain/visits/visit';
import { useCommand } from '@/hooks/data/use-command';
import { showToast } from '@/stores/toast-store';

export function EndVisitButton({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isPending, refusal } = useCommand('endVisit');
  const [isConfirming, setIsConfirming] = useState(false);

  async function endVisit(): Promise<void> {
    const result = await runCommand({ visitId: visit.id });
    if (!result.isAccepted) return;
    showToast(t('visits.end.done'));
    setIsConfirming(false);
  }

  return (
    <>
      <Button variant="danger" label={t('visits.end.open')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('visits.end.title')}
          message={t('visits.end.message', { name: visit.name })}
          confirmLabel={t('visits.end.confirm')}
          isPending={isPending}
          refusal={refusal}
          onConfirm={endVisit}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
