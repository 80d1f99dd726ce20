import { useTranslation } from 'react-i18next';
import { findById } from '@/domain/directory/directory';
import type { CardStudent } from '@/domain/gate/scan-card';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useTransitionText } from '@/hooks/gate/use-transition-text';
import { joinDetails } from '@/utils/format';

/** Returns a function that describes a student on a card: "4 B · leaves 14:30". */
export function useStudentDetails(): (cardStudent: Pick<CardStudent, 'student' | 'status'>) => string {
  const { t } = useTranslation();
  const groups = useGateCollection('groups');
  const exitSchedules = useGateCollection('exitSchedules');
  const getTransitionText = useTransitionText();

  return ({ student, status }) => {
    const exitSchedule = findById(exitSchedules, student.exitScheduleId);
    const transition = status.transitions.at(-1);
    const stateText = {
      notArrived: t('gate.noEntryToday'),
      onCampus: exitSchedule && t('gate.leavesAt', { time: exitSchedule.time }),
      queued: t('gate.states.queued'),
      released: transition && getTransitionText(transition),
    }[status.state];
    return joinDetails(findById(groups, student.groupId)?.name, stateText);
  };
}
