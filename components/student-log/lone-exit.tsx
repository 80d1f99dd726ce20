import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GateActionNotice } from '@/components/gate/gate-action-notice';
import { RestrictionAlert } from '@/components/gate/restriction-alert';
import { ExitValidationPanel } from '@/components/exit-validations/exit-validation-panel';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import type { Student } from '@/domain/school/student';
import { getFirstName } from '@/domain/text/names';
import { useIsInputDelayed } from '@/hooks/gate/use-is-input-delayed';
import { type LoneExit, useLoneExit } from '@/hooks/student-log/use-lone-exit';
import { StudentSummary } from './student-summary';

/** The exit notice, and what staff must check before a student leaves alone. */
export function LoneExitDetails({ exit }: { exit: LoneExit }): ReactNode {
  const { t } = useTranslation();
  const { student, status } = exit;
  const name = getFirstName(student.name);
  if (status.state === 'released') return <StudentSummary student={student} />;

  return (
    <>
      <StudentSummary student={student} />
      <RestrictionAlert
        people={exit.peopleToAcknowledge}
        acknowledgedIds={exit.acknowledgedIds}
        onChange={exit.setAcknowledgedIds}
      />
      {status.state === 'queued' && <Notice tone="warning" message={t('studentLog.exit.queued', { name })} />}
      {student.mayLeaveAlone && <Notice tone="success" message={t('studentLog.exit.mayLeaveAlone', { name })} />}
      <ExitValidationPanel student={student} />
    </>
  );
}

export function LoneExitActions({ exit, onDone }: { exit: LoneExit; onDone(): void }): ReactNode {
  const { t } = useTranslation();
  // This button appears where the Exit button of the student's sheet was.
  const isInputDelayed = useIsInputDelayed(exit.student.id);

  async function registerExit(): Promise<void> {
    if (await exit.registerExit()) onDone();
  }

  return (
    <>
      <GateActionNotice state={exit.actionState} />
      {exit.status.state === 'released' && !exit.isPending ? (
        <Button variant="secondary" label={t('common.done')} onPress={onDone} />
      ) : (
        <Button
          icon="exit-outline"
          label={t('gate.actions.exit')}
          isLoading={exit.isPending}
          isDisabled={exit.isBlocked || isInputDelayed}
          onPress={registerExit}
        />
      )}
    </>
  );
}

export function LoneExitSheet({ student, onClose }: { student: Student; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const exit = useLoneExit(student);
  return (
    <Sheet
      title={t('studentLog.exit.title')}
      onClose={onClose}
      footer={<LoneExitActions exit={exit} onDone={onClose} />}
    >
      <LoneExitDetails exit={exit} />
    </Sheet>
  );
}
