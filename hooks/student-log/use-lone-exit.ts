import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services-context';
import type { DailyStudentStatus } from '@/domain/gate/student-status';
import { getPeopleToAcknowledge, type RestrictedPerson } from '@/domain/restrictions/pickup-restriction';
import type { Student } from '@/domain/school/student';
import { createManualExit } from '@/domain/student-log/manual-actions';
import { useIsOnline } from '@/hooks/data/use-is-online';
import { useStudentValidation } from '@/hooks/exit-validations/use-student-validation';
import { type GateActionState, useGateAction } from '@/hooks/gate/use-gate-action';
import { useGateRecord } from '@/hooks/gate/use-gate-record';
import { useStudentStatus } from './use-student-status';

export interface LoneExit {
  student: Student;
  status: DailyStudentStatus;
  peopleToAcknowledge: RestrictedPerson[];
  acknowledgedIds: string[];
  setAcknowledgedIds(ids: string[]): void;
  /** True while the exit needs an approval that it cannot have. ExitValidationPanel shows why. */
  isBlocked: boolean;
  isPending: boolean;
  actionState: GateActionState;
  /** Resolves true when the exit is accepted. */
  registerExit(): Promise<boolean>;
}

/** A manual exit with no receiver. The server refuses one that needs validation, and asks the master. */
export function useLoneExit(student: Student): LoneExit {
  const { t } = useTranslation();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const status = useStudentStatus(student);
  const validation = useStudentValidation(student);
  const restriction = useGateRecord((records) => records.pickupRestrictions, student.id);
  const { state, pendingType, submitAction } = useGateAction();
  const [acknowledgedIds, setAcknowledgedIds] = useState<string[]>([]);

  const isUnapproved = validation?.status === 'pending' || validation?.status === 'denied';
  // The live request replaces the refusal that opened it, which would contradict a later approval.
  const isRefusalSuperseded =
    state.status === 'refused' &&
    state.refusal.reason === 'validationRequired' &&
    (validation !== null || status.state === 'released');

  return {
    student,
    status,
    peopleToAcknowledge: getPeopleToAcknowledge(restriction),
    acknowledgedIds,
    setAcknowledgedIds,
    isBlocked: !student.mayLeaveAlone && (!isOnline || isUnapproved),
    isPending: pendingType !== null,
    actionState: isRefusalSuperseded ? { status: 'idle' } : state,
    registerExit: () =>
      submitAction(
        createManualExit(student.id, acknowledgedIds, clock.getTime()),
        t('gate.accepted.exit', { names: student.name }),
      ),
  };
}
