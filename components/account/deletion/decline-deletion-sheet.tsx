import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import type { User } from '@/domain/account/user';
import { useSaveCommand } from '@/hooks/school/use-save-command';

export function DeclineDeletionSheet({ user, onClose }: { user: User; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isPending, refusal } = useSaveCommand(
    'declineDeletionRequest',
    onClose,
    t('deletion.decline.done'),
  );

  return (
    <ReasonSheet
      variant="primary"
      title={t('deletion.decline.title')}
      message={t('deletion.decline.message', { name: user.name })}
      suggestions={[t('deletion.decline.mistake'), t('deletion.decline.visitOffice')]}
      confirmLabel={t('deletion.decline.action')}
      isPending={isPending}
      refusal={refusal}
      onConfirm={(reason) => runCommand({ userId: user.id, reason })}
      onClose={onClose}
    />
  );
}
