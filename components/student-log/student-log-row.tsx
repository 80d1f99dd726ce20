import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IslandChip } from '@/components/carousel/island-chip';
import { PROGRESS_STYLES } from '@/components/exit-validations/progress-styles';
import { Button } from '@/components/ui/button';
import { CallButton } from '@/components/ui/call-button';
import { StatusChip } from '@/components/ui/chip';
import type { ExitValidation } from '@/domain/exit-validations/exit-validation';
import type { ReleaseTransition } from '@/domain/gate/student-status';
import { useStudentMaster, useStudentValidation } from '@/hooks/exit-validations/use-student-validation';
import { useValidationProgress } from '@/hooks/exit-validations/use-validation-progress';
import { useGateRecord } from '@/hooks/gate/use-gate-record';
import { useStudentStatus } from '@/hooks/student-log/use-student-status';
import { useFormatters } from '@/hooks/time/use-formatters';
import { ManualEntryButton } from './manual-entry-button';
import { StudentRow, type StudentRowTarget } from './student-row';

function ExitButton({ student, onOpen, isApproved }: StudentRowTarget & { isApproved?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      isCompact
      variant={isApproved ? 'primary' : 'secondary'}
      label={t('gate.actions.exit')}
      accessibilityLabel={t('studentLog.exitOf', { name: student.name })}
      onPress={() => onOpen({ type: 'exit', studentId: student.id })}
    />
  );
}

function ReleasedRow({ release, ...target }: StudentRowTarget & { release: ReleaseTransition }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { type, name } = release.receiverRef;
  const label = t('studentLog.leftAt', { time: formatTime(release.at) });
  return (
    <StudentRow
      {...target}
      detail={t(`studentLog.leftWith.${type}`, { name })}
      chipLabel={label}
      chip={<StatusChip tone="muted" label={label} />}
    />
  );
}

function QueuedRow({ entryId, ...target }: StudentRowTarget & { entryId: string }): ReactNode {
  const { t } = useTranslation();
  const entry = useGateRecord((records) => records.carouselEntries, entryId);
  const island = useGateRecord((records) => records.islands, entry?.islandId);
  return (
    <StudentRow
      {...target}
      detail={t('studentLog.inLine')}
      chipLabel={island ? t('common.islandName', { name: island.name }) : undefined}
      chip={island && <IslandChip island={island} />}
    />
  );
}

function ValidationRow({ validation, ...target }: StudentRowTarget & { validation: ExitValidation }): ReactNode {
  const { t } = useTranslation();
  const master = useStudentMaster(target.student);
  const { progress, timingText } = useValidationProgress(validation);
  const label = t(`exitValidations.progress.${progress}.chip`);
  const callButton = master && <CallButton name={master.name} phone={master.phone} />;
  return (
    <StudentRow
      {...target}
      detail={timingText}
      chipLabel={label}
      lowerChip={<StatusChip tone={PROGRESS_STYLES[progress].tone} label={label} />}
      actions={progress === 'approved' ? <ExitButton {...target} isApproved /> : callButton}
    />
  );
}

/** Subscribes to its own student's records, so a status change renders one row. */
export const StudentLogRow = memo(function StudentLogRow({
  lateMinuteCount,
  ...target
}: StudentRowTarget & { lateMinuteCount: number | null }): ReactNode {
  const { t } = useTranslation();
  const { student } = target;
  const { carouselEntryId, transitions } = useStudentStatus(student);
  const validation = useStudentValidation(student);
  const transition = transitions.at(-1);

  if (carouselEntryId !== null) return <QueuedRow {...target} entryId={carouselEntryId} />;
  if (transition?.type === 'release') return <ReleasedRow {...target} release={transition} />;
  if (validation && !student.mayLeaveAlone) return <ValidationRow {...target} validation={validation} />;
  if (lateMinuteCount !== null) {
    return (
      <StudentRow
        {...target}
        detail={t('studentLog.minutesLate', { count: lateMinuteCount })}
        chipLabel={t('studentLog.states.notCollected')}
        chip={<StatusChip tone="danger" label={t('studentLog.states.notCollected')} />}
      />
    );
  }
  if (transition) {
    const detail = t(student.mayLeaveAlone ? 'studentLog.mayLeaveAlone' : 'studentLog.needsValidation');
    return <StudentRow {...target} detail={detail} actions={<ExitButton {...target} />} />;
  }
  // The key stops a recycled row from showing another student's pending entry.
  const entryButton = <ManualEntryButton key={student.id} isCompact variant="secondary" student={student} />;
  return <StudentRow {...target} detail={t('studentLog.noEntry')} actions={entryButton} />;
});
