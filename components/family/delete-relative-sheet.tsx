import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmCommandSheet } from '@/components/school/confirm-command';
import type { User } from '@/domain/account/user';

interface DeleteRelativeSheetProps {
  relative: User;
  onDeleted?(): void;
  onClose(): void;
}

/** Deletes a relative, or declines one who is pending. */
export function DeleteRelativeSheet({
  relative: { id, name, status },
  onDeleted,
  onClose,
}: DeleteRelativeSheetProps): ReactNode {
  const { t } = useTranslation();
  const action = status === 'pending' ? 'decline' : 'delete';

  return (
    <ConfirmCommandSheet
      command="deleteRelative"
      input={{ userId: id }}
      text={t(`family.${action}`, { returnObjects: true, name })}
      onAccepted={onDeleted}
      onClose={onClose}
    />
  );
}
