import { getDailyRecordId } from '@/domain/gate/daily-record';
import type { GateAction, GateOperation } from '@/domain/gate/operation';
import { HOUR_MS } from '@/domain/time/duration';
import { buildOperation } from './gate-actions';
import { BASE_RECORDS, evaluateOnServer, mergeRecords, NOW, SCHOOL_DAY, staff } from './gate-fixtures';

/** Applies actions to `BASE_RECORDS` as the server does. Each returns the written documents, or the refusal. */
export function createInMemoryGate() {
  let records = BASE_RECORDS;
  const setDocuments = (documentsByName) => void (records = mergeRecords(records, documentsByName));

  function applyAction(
    action: GateAction,
    { delayMs = 0, ...fields }: Partial<GateOperation> & { delayMs?: number } = {},
  ) {
    const confirmedAt = 'identification' in action ? action.identification.scannedAt : NOW;
    const operation = buildOperation(staff, action, { confirmedAt, ...fields });
    const evaluation = evaluateOnServer(records, operation, operation.confirmedAt + delayMs);
    if (evaluation.isAccepted) setDocuments(evaluation.output);
    return evaluation.isAccepted ? evaluation.output : evaluation;
  }

  return {
    setDocuments,
    applyAction,
    replayAction: (action: GateAction, delayMs = 3 * HOUR_MS) =>
      applyAction(action, { isAcceptedOffline: true, delayMs }),
    getRecords: () => records,
    getStatus: ({ id }) => records.dailyStudentStatuses.get(getDailyRecordId(SCHOOL_DAY, id)),
  };
}
