import type { Result } from '@/domain/commands/result';
import { type AccessEvent, createAccessEvent } from '@/domain/gate/access-event';
import { type GateChanges, type GateRecords, mergeChanges } from '@/domain/gate/gate-records';
import type { GateOperation, Identification } from '@/domain/gate/operation';
import type { IdentificationReason } from '@/domain/gate/reasons';
import type { DailyStudentStatus } from '@/domain/gate/student-status';
import type { Subject } from '@/domain/gate/subject';
import type { Student } from '@/domain/school/student';

export interface ActionContext {
  records: GateRecords;
  operation: GateOperation;
  /** The students whom the action names. */
  students: Student[];
  submittedBy: string;
  /** The time of the operation, never later than the evaluating clock. */
  at: number;
  schoolDay: string;
  checkIdentification(subject: Subject, identification: Identification): IdentificationReason | null;
}

export type Evaluation = Result<GateChanges>;

export function acceptChanges(parts: readonly Partial<GateChanges>[]): Evaluation {
  return { isAccepted: true, output: mergeChanges(parts) };
}

/** An online operation always follows the latest transition, so clock error between gates cannot reorder them. */
export function getTransitionTime({ operation, at }: ActionContext, status: DailyStudentStatus): number {
  return operation.isAcceptedOffline ? at : Math.max(at, status.lastTransitionAt);
}

/** Deterministic, so that an offline cancellation can name an event that the server has not recorded yet. */
export function getOperationRecordId({ requestId }: GateOperation, subjectId: string): string {
  return `${requestId}_${subjectId}`;
}

export function createOperationEvent(
  { operation, submittedBy, schoolDay, at }: ActionContext,
  subjectId: string,
  fields: Pick<AccessEvent, 'type' | 'method'> & Partial<AccessEvent>,
): AccessEvent {
  const { staffId, isAcceptedOffline } = operation;
  return createAccessEvent({
    id: getOperationRecordId(operation, subjectId),
    staffId,
    submittedBy,
    isAcceptedOffline,
    schoolDay,
    at,
    ...fields,
  });
}
