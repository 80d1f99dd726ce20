import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import { findById } from '@/domain/directory/directory';
import type { Conflict } from '@/domain/gate/conflict';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useSaveCommand } from '@/hooks/school/use-save-command';

export function ResolveConflictSheet({ conflict, onClose }: { conflict: Conflict; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const student = findById(useGateCollection('students'), conflict.studentId);
  const { runCommand, isPending, refusal } = useSaveCommand('resolveConflict', onClose, t('conflicts.resolved'));

  return (
    <ReasonSheet
      variant="primary"
      title={t('conflicts.resolveTitle')}
      message={t('conflicts.resolveMessage', { name: student?.name ?? t('sync.unknownPerson') })}
      suggestions={[t('conflicts.suggestions.family'), t('conflicts.suggestions.duplicate')]}
      confirmLabel={t('conflicts.confirm')}
      isPending={isPending}
      refusal={refusal}
      onConfirm={(note) => runCommand({ conflictId: conflict.id, note })}
      onClose={onClose}
    />
  );
}
