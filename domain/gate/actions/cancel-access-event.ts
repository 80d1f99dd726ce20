import type { Authorization } from '@/domain/authorizations/authorization';
import { createRefusal } from '@/domain/commands/result';
import { findById } from '@/domain/directory/directory';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import type { GateRecords } from '@/domain/gate/gate-records';
import type { GateActionOf } from '@/domain/gate/operation';
import { findCancellableTransition, type Transition, updateStatus } from '@/domain/gate/student-status';
import { acceptChanges, type ActionContext, createOperationEvent, type Evaluation } from './action-context';

/** A cancelled handover does not count as a use of its authorization. */
function restoreAuthorization(records: GateRecords, transition: Transition, studentId: string): Authorization[] {
  const authorization =
    transition.type === 'release' && findById(records.authorizations, transition.receiverRef.authorizationId);
  if (!authorization) return [];
  return [{ ...authorization, usedStudentIds: authorization.usedStudentIds.filter((id) => id !== studentId) }];
}

export function cancelAccessEvent(
  context: ActionContext,
  { studentId, accessEventId, reason }: GateActionOf<'cancelEvent'>,
): Evaluation {
  const { records, schoolDay } = context;
  const status = records.dailyStudentStatuses.get(getDailyRecordId(schoolDay, studentId));
  const transition = status && findCancellableTransition(status);
  if (!status || transition?.accessEventId !== accessEventId) return createRefusal('eventNotCancellable');

  const event = createOperationEvent(context, studentId, {
    type: 'cancellation',
    method: 'manual',
    studentId,
    familyId: status.familyId,
    cancelledEventId: accessEventId,
    cancelReason: reason,
  });
  return acceptChanges([
    {
      accessEvents: [event],
      dailyStudentStatuses: [updateStatus(status, { transitions: status.transitions.slice(0, -1) })],
      authorizations: restoreAuthorization(records, transition, studentId),
    },
  ]);
}
