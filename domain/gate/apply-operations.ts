import { getSchoolDay } from '@/domain/time/school-time';
import type { Evaluation } from './actions/action-context';
import { getDailyRecordId } from './daily-record';
import { evaluateOperation } from './evaluate-operation';
import type { GateRecords } from './gate-records';
import { type GateOperation, getActionStudentIds } from './operation';

/** Evaluates `operation` at the time when staff confirmed it. The device verified its proof at the scan. */
export function evaluateOnDevice(records: GateRecords, operation: GateOperation, timeZone: string): Evaluation {
  const { confirmedAt, staffId } = operation;
  return evaluateOperation(records, operation, { now: confirmedAt, timeZone, submittedBy: staffId, qrPublicKey: null });
}

export function isOperationReflected(
  records: GateRecords,
  { action, requestId, confirmedAt }: GateOperation,
  timeZone: string,
): boolean {
  const schoolDay = getSchoolDay(confirmedAt, timeZone);
  return getActionStudentIds(action).some((studentId) =>
    records.dailyStudentStatuses.get(getDailyRecordId(schoolDay, studentId))?.requestIds.includes(requestId),
  );
}

/** Returns `serverRecords` with the accepted `operations` that they do not reflect yet. */
export function applyOperations(
  serverRecords: GateRecords,
  operations: readonly GateOperation[],
  timeZone: string,
): GateRecords {
  const pendingOperations = operations.filter((operation) => !isOperationReflected(serverRecords, operation, timeZone));
  if (pendingOperations.length === 0) return serverRecords;

  const records = {
    ...serverRecords,
    dailyStudentStatuses: new Map(serverRecords.dailyStudentStatuses),
    carouselEntries: new Map(serverRecords.carouselEntries),
    campusPresences: new Map(serverRecords.campusPresences),
    exitValidations: new Map(serverRecords.exitValidations),
  };
  for (const operation of pendingOperations) {
    const evaluation = evaluateOnDevice(records, operation, timeZone);
    if (!evaluation.isAccepted) continue;
    const changes = evaluation.output;
    for (const status of changes.dailyStudentStatuses) records.dailyStudentStatuses.set(status.id, status);
    for (const entry of changes.carouselEntries) records.carouselEntries.set(entry.id, entry);
    for (const presence of changes.campusPresences) records.campusPresences.set(presence.id, presence);
    for (const validation of changes.exitValidations) records.exitValidations.set(validation.id, validation);
  }
  return records;
}
