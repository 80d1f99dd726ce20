import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveRowButton } from '@/components/gate/live-list';
import type { ButtonProps } from '@/components/ui/button';
import { useServices } from '@/contexts/services-context';
import type { Student } from '@/domain/school/student';
import { createManualEntry } from '@/domain/student-log/manual-actions';
import { useGateAction } from '@/hooks/gate/use-gate-action';

type ManualEntryButtonProps = { student: Student } & Pick<
  ButtonProps,
  'variant' | 'icon' | 'isCompact' | 'isDisabled' | 'style'
>;

/** Registers an entry with one tap. A refusal is a toast, because a row has no room for it. */
export function ManualEntryButton({ student, ...props }: ManualEntryButtonProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { pendingType, submitAction } = useGateAction({ isInListRow: true });

  function registerEntry(): void {
    void submitAction(
      createManualEntry(student.id, clock.getTime()),
      t('gate.accepted.entry', { names: student.name }),
    );
  }

  return (
    <LiveRowButton
      {...props}
      label={t('gate.actions.entry')}
      accessibilityLabel={t('studentLog.entryOf', { name: student.name })}
      isLoading={pendingType !== null}
      onPress={registerEntry}
    />
  );
}
