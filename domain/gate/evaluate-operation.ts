import { createRefusal } from '@/domain/commands/result';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';
import { getSchoolDay } from '@/domain/time/school-time';
import type { ActionContext, Evaluation } from './actions/action-context';
import { boardRoute } from './actions/board-route';
import { cancelAccessEvent } from './actions/cancel-access-event';
import { cancelQueuedEntry } from './actions/cancel-queued-entry';
import { deliverEntry } from './actions/deliver-entry';
import { enqueueStudents } from './actions/enqueue-students';
import { registerAdult } from './actions/register-adult';
import { registerEntry } from './actions/register-entry';
import { registerExit } from './actions/register-exit';
import type { GateRecords } from './gate-records';
import { type GateOperation, getActionStudentIds } from './operation';
import type { QrPublicKey } from './qr-token';
import type { IdentificationReason } from './reasons';
import { findSubject } from './subject';
import { checkProof } from './verify-proof';

const MAX_CLOCK_LEAD_MS = 30 * SECOND_MS;
export const SCAN_VALIDITY_MS = 5 * MINUTE_MS;

export interface EvaluationOptions {
  now: number;
  timeZone: string;
  submittedBy: string;
  /** Null skips the proof check. A device passes null, because it verified the proof when it identified the subject. */
  qrPublicKey: QrPublicKey | null;
}

export function getOperationTime(operation: GateOperation, now: number): number {
  return Math.min(operation.confirmedAt, now);
}

function checkScanTime(operation: GateOperation, scannedAt: number, now: number): IdentificationReason | null {
  if (scannedAt > now + MAX_CLOCK_LEAD_MS) return 'clockAhead';
  const decidedAt = operation.isAcceptedOffline ? operation.confirmedAt : now;
  return decidedAt - scannedAt >= SCAN_VALIDITY_MS ? 'scanExpired' : null;
}

function evaluateAction(context: ActionContext): Evaluation {
  const { action } = context.operation;
  if (action.type === 'deliver') return deliverEntry(context, action);
  if (action.type === 'cancelQueued') return cancelQueuedEntry(context, action);
  if (action.type === 'cancelEvent') return cancelAccessEvent(context, action);

  const subject = findSubject(context.records, action.identification);
  if (!subject) return createRefusal('codeUnknown');
  if (action.type === 'board') return boardRoute(context, action, subject);
  if (action.type === 'enqueue') return enqueueStudents(context, action, subject);
  if (context.students.length === 0) return registerAdult(context, action, subject);
  return action.type === 'entry' ? registerEntry(context, action, subject) : registerExit(context, action, subject);
}

/** Returns the documents that `operation` writes, or its refusal. The gate device and the server both call it. */
export function evaluateOperation(
  records: GateRecords,
  operation: GateOperation,
  options: EvaluationOptions,
): Evaluation {
  const { now, timeZone, submittedBy, qrPublicKey } = options;
  // An online operation that arrives this late was never shown as accepted, and the people may have left the gate.
  if (!operation.isAcceptedOffline && now - operation.confirmedAt >= SCAN_VALIDITY_MS)
    return createRefusal('scanExpired');

  const students = getActionStudentIds(operation.action).map((studentId) => records.students.get(studentId));
  if (!students.every((student) => student !== undefined)) return createRefusal('notFound');

  const at = getOperationTime(operation, now);
  const evaluation = evaluateAction({
    records,
    operation,
    students,
    submittedBy,
    at,
    schoolDay: getSchoolDay(at, timeZone),
    checkIdentification: (subject, { proof, scannedAt }) =>
      checkScanTime(operation, scannedAt, now) ??
      (qrPublicKey === null ? null : checkProof(subject, proof, qrPublicKey, scannedAt)),
  });
  if (!evaluation.isAccepted) return evaluation;

  const dailyStudentStatuses = evaluation.output.dailyStudentStatuses.map((status) => ({
    ...status,
    requestIds: [...status.requestIds, operation.requestId],
  }));
  return { isAccepted: true, output: { ...evaluation.output, dailyStudentStatuses } };
}
