import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import { findById } from '@/domain/directory/directory';
import type { Conflict } from '@/domain/gate/conflict';
import { useCommand } from '@/hooks/data/use-command';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { showToast } from '@/stores/toast-store';

export function ResolveConflictSheet({ conflict, onClose }: { conflict: Conflict; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const student = findById(useGateCollection('students'), conflict.studentId);
  const { runCommand, isPending, refusal } = useCommand('resolveConflict');

  async function resolveConflict(note: string): Promise<void> {
    const result = await runCommand({ conflictId: conflict.id, note });
    if (!result.isAccepted) return;
    showToast(t('gate.conflicts.resolved'));
    onClose();
  }

  return (
    <ReasonSheet
      variant="primary"
      title={t('gate.conflicts.resolveTitle')}
      message={t('gate.conflicts.resolveMessage', { name: student?.name ?? t('gate.sync.unknownPerson') })}
      suggestions={[t('gate.conflicts.suggestions.family'), t('gate.conflicts.suggestions.duplicate')]}
      confirmLabel={t('gate.conflicts.confirm')}
      isPending={isPending}
      refusal={refusal}
      onConfirm={resolveConflict}
      onClose={onClose}
    />
  );
}
