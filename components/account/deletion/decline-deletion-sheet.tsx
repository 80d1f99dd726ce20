import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import type { User } from '@/domain/account/user';
import { useCommand } from '@/hooks/data/use-command';
import { showToast } from '@/stores/toast-store';

export function DeclineDeletionSheet({ user, onClose }: { user: User; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isPending, refusal } = useCommand('declineDeletionRequest');

  async function declineRequest(reason: string): Promise<void> {
    if (!(await runCommand({ userId: user.id, reason })).isAccepted) return;
    showToast(t('deletion.decline.done'));
    onClose();
  }

  return (
    <ReasonSheet
      variant="primary"
      title={t('deletion.decline.title')}
      message={t('deletion.decline.message', { name: user.name })}
      suggestions={[t('deletion.decline.mistake'), t('deletion.decline.visitOffice')]}
      confirmLabel={t('deletion.decline.action')}
      isPending={isPending}
      refusal={refusal}
      onConfirm={declineRequest}
      onClose={onClose}
    />
  );
}
