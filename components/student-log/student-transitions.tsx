import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { ReasonSheet } from '@/components/ui/reason-sheet';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { findCancellableTransition, type Transition } from '@/domain/gate/student-status';
import type { Student } from '@/domain/school/student';
import { useGateAction } from '@/hooks/gate/use-gate-action';
import { useTransitionText } from '@/hooks/gate/use-transition-text';
import { useStudentStatus } from '@/hooks/student-log/use-student-status';

const SUGGESTION_KEYS = { entry: ['wrongStudent', 'mistake'], release: ['wrongStudent', 'mistake', 'stayed'] } as const;

interface CancelTransitionSheetProps {
  student: Student;
  transition: Transition;
  onClose(): void;
}

export function CancelTransitionSheet({ student, transition, onClose }: CancelTransitionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { state, pendingType, submitAction } = useGateAction();
  const { type, accessEventId } = transition;
  const { id: studentId, name } = student;

  async function cancelTransition(reason: string): Promise<void> {
    const action = { type: 'cancelEvent', studentId, accessEventId, reason } as const;
    if (await submitAction(action, t(`studentLog.cancel.${type}.done`, { name }))) onClose();
  }

  return (
    <ReasonSheet
      title={t(`studentLog.cancel.${type}.title`)}
      message={t(`studentLog.cancel.${type}.message`, { name })}
      suggestions={SUGGESTION_KEYS[type].map((key) => t(`studentLog.cancel.suggestions.${key}`))}
      confirmLabel={t(`studentLog.cancel.${type}.confirm`)}
      isPending={pendingType !== null}
      refusal={state.status === 'refused' ? state.refusal : null}
      onConfirm={cancelTransition}
      onClose={onClose}
    />
  );
}

/** Today's entries and releases. The latest can be cancelled, unless it is a carousel delivery. */
export function StudentTransitions({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const status = useStudentStatus(student);
  const getTransitionText = useTransitionText();
  const [transitionToCancel, setTransitionToCancel] = useState<Transition | null>(null);
  const cancellableTransition = findCancellableTransition(status);

  return (
    <>
      <SectionLabel>{t('common.today')}</SectionLabel>
      {status.transitions.length === 0 && <Notice tone="muted" message={t('studentLog.noTransitions')} />}
      {status.transitions.map((transition) => (
        <Row
          key={transition.accessEventId}
          leading={
            transition.type === 'entry' ? (
              <IconTile name="enter-outline" tone="success" />
            ) : (
              <IconTile name="exit-outline" tone="link" />
            )
          }
          title={getTransitionText(transition)}
          actions={
            transition === cancellableTransition && (
              <TextButton
                label={t('common.cancel')}
                accessibilityLabel={t(`studentLog.cancel.${transition.type}.confirm`)}
                onPress={() => setTransitionToCancel(transition)}
              />
            )
          }
        />
      ))}
      {transitionToCancel && (
        <CancelTransitionSheet
          student={student}
          transition={transitionToCancel}
          onClose={() => setTransitionToCancel(null)}
        />
      )}
    </>
  );
}
