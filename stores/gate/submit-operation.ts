import { createRefusal, type Refusal } from '@/domain/commands/result';
import { evaluateOperation } from '@/domain/gate/evaluate-operation';
import type { GateRecords } from '@/domain/gate/gate-records';
import { checkOfflineAction } from '@/domain/gate/offline-policy';
import { type GateOperation, gateOperationSchema, type OperationResult } from '@/domain/gate/operation';
import { SECOND_MS } from '@/domain/time/duration';
import { waitWithTimeout } from '@/utils/timeout';
import type { ScanQueue } from './scan-queue';

export const ANSWER_TIMEOUT_MS = 5 * SECOND_MS;

export type FinalOutcome = { status: 'confirmed' | 'acceptedOffline' } | { status: 'refused'; refusal: Refusal };

/** `unconfirmed`: the server may have committed the operation, so the queue retries it until `finalOutcome` resolves. */
export type SubmitOutcome = FinalOutcome | { status: 'unconfirmed'; finalOutcome: Promise<FinalOutcome> };

interface SubmitOptions {
  queue: ScanQueue;
  records: GateRecords;
  timeZone: string;
  isOnline: boolean;
}

function findOfflineRefusal({ records, timeZone }: SubmitOptions, operation: GateOperation): Refusal | null {
  const reason = checkOfflineAction(records, operation.action);
  if (reason) return createRefusal(reason);
  const evaluation = evaluateOperation(records, operation, {
    now: operation.confirmedAt,
    timeZone,
    submittedBy: operation.staffId,
    qrPublicKey: null,
  });
  return evaluation.isAccepted ? null : evaluation;
}

function convertResult(result: OperationResult): FinalOutcome {
  return result.isAccepted ? { status: 'confirmed' } : { status: 'refused', refusal: result };
}

/** Persists `operation`, sends it when online, and returns what staff should be told. */
export async function submitOperation(options: SubmitOptions, operation: GateOperation): Promise<SubmitOutcome> {
  const { queue, isOnline } = options;
  const { requestId } = operation;
  if (!gateOperationSchema.safeParse(operation).success)
    return { status: 'refused', refusal: createRefusal('invalidInput') };

  const offlineRefusal = findOfflineRefusal(options, operation);
  if (!isOnline && offlineRefusal) return { status: 'refused', refusal: offlineRefusal };

  const finalOutcome = queue.waitForResult(requestId).then(convertResult);
  try {
    await queue.addOperation({ ...operation, isAcceptedOffline: !isOnline });
  } catch {
    return { status: 'refused', refusal: createRefusal('storageFull') };
  }
  if (!isOnline) return { status: 'acceptedOffline' };

  await waitWithTimeout(Promise.race([finalOutcome, queue.flushScans()]), ANSWER_TIMEOUT_MS);
  if (!offlineRefusal && (await queue.markAcceptedOffline(requestId))) return { status: 'acceptedOffline' };

  const isUnanswered = queue
    .getState()
    .scans.some((scan) => scan.operation.requestId === requestId && scan.result === null);
  if (isUnanswered) return { status: 'unconfirmed', finalOutcome };

  const outcome = await finalOutcome;
  // Staff see this refusal now, so it does not stay in the queue.
  if (outcome.status === 'refused') queue.removeAnsweredScans([requestId]);
  return outcome;
}
