import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GateActionNotice } from '@/components/gate/gate-action-notice';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { AdultOnCampus } from '@/domain/visits/on-campus';
import { useAdultAction } from '@/hooks/visits/use-adult-action';

export function AdultExitSheet({ adult, onClose }: { adult: AdultOnCampus; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { state, isPending, registerAdult } = useAdultAction(adult.presence, adult.name);

  async function registerExit(): Promise<void> {
    if (await registerAdult('exit')) onClose();
  }

  return (
    <ConfirmSheet
      variant="primary"
      title={t('visits.onCampus.exitTitle', { name: adult.name })}
      message={t('visits.onCampus.exitMessage')}
      confirmLabel={t('visits.register.exit')}
      isPending={isPending}
      onConfirm={registerExit}
      onClose={onClose}
    >
      <GateActionNotice state={state} />
    </ConfirmSheet>
  );
}
