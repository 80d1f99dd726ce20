import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { User } from '@/domain/account/user';
import { useCommand } from '@/hooks/data/use-command';
import { showToast } from '@/stores/toast-store';

interface DeleteRelativeSheetProps {
  relative: User;
  onDeleted(): void;
  onClose(): void;
}

/** Deletes a relative, or declines one who is pending. */
export function DeleteRelativeSheet({
  relative: { id, name, status },
  onDeleted,
  onClose,
}: DeleteRelativeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isPending, refusal } = useCommand('deleteRelative');
  const action = status === 'pending' ? 'decline' : 'delete';

  async function deleteRelative(): Promise<void> {
    const result = await runCommand({ userId: id });
    if (!result.isAccepted) return;
    showToast(t(`family.${action}.done`, { name }));
    onDeleted();
  }

  return (
    <ConfirmSheet
      title={t(`family.${action}.title`, { name })}
      message={t(`family.${action}.message`)}
      confirmLabel={t(`family.${action}.confirm`)}
      isPending={isPending}
      refusal={refusal}
      onConfirm={deleteRelative}
      onClose={onClose}
    />
  );
}
