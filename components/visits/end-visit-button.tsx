import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { Visit } from '@/domain/visits/visit';
import { useSaveCommand } from '@/hooks/school/use-save-command';

export function EndVisitButton({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  const { runCommand, isPending, refusal } = useSaveCommand('endVisit', closeSheet, t('visits.end.done'));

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
          onConfirm={() => runCommand({ visitId: visit.id })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
