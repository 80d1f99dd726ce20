import type { LimitFunction } from 'p-limit';
import { createRefusal, type Refusal } from '@/domain/commands/result';
import { evaluateOnDevice, isOperationReflected } from '@/domain/gate/apply-operations';
import type { GateRecords } from '@/domain/gate/gate-records';
import { checkOfflineAction } from '@/domain/gate/offline-policy';
import {
  type GateOperation,
  gateOperationSchema,
  getActionStudentIds,
  type OperationResult,
} from '@/domain/gate/operation';
import { SECOND_MS } from '@/domain/time/duration';
import { waitWithTimeout } from '@/utils/timeout';
import type { ScanQueue } from './scan-queue';

export const ANSWER_TIMEOUT_MS = 5 * SECOND_MS;

export type FinalOutcome = { status: 'confirmed' | 'acceptedOffline' } | { status: 'refused'; refusal: Refusal };

/** `unconfirmed`: the server may have committed the operation, so the queue retries it until `finalOutcome` resolves. */
export type SubmitOutcome = FinalOutcome | { status: 'unconfirmed'; finalOutcome: Promise<FinalOutcome> };

interface SubmitOptions {
  queue: ScanQueue;
  /** Has a concurrency of 1, so that each offline decision sees the previous one. */
  runExclusively: LimitFunction;
  /** Returns null until the directory is complete. A partial one can lack a restriction. */
  getRecords(): GateRecords | null;
  timeZone: string;
  isOnline: boolean;
}

const STORAGE_FAILURE: FinalOutcome = { status: 'refused', refusal: createRefusal('storageFull') };

function findOfflineRefusal(records: GateRecords | null, operation: GateOperation, timeZone: string): Refusal | null {
  if (!records) return createRefusal('directoryMissing');
  const reason = checkOfflineAction(records, operation.action);
  if (reason) return createRefusal(reason);
  const evaluation = evaluateOnDevice(records, operation, timeZone);
  return evaluation.isAccepted ? null : evaluation;
}

function convertResult(result: OperationResult): FinalOutcome {
  return result.isAccepted ? { status: 'confirmed' } : { status: 'refused', refusal: result };
}

async function submitOffline(
  { queue, getRecords, timeZone }: SubmitOptions,
  operation: GateOperation,
): Promise<FinalOutcome> {
  try {
    // The records include the stored scans only after the queue has loaded.
    await queue.load();
    const refusal = findOfflineRefusal(getRecords(), operation, timeZone);
    if (refusal) return { status: 'refused', refusal };
    await queue.addOperation({ ...operation, isAcceptedOffline: true });
    return { status: 'acceptedOffline' };
  } catch {
    return STORAGE_FAILURE;
  }
}

/** Uses the current records, because another release or a restriction can arrive while the request is in flight. */
function canAcceptUnanswered(
  { getRecords, timeZone }: SubmitOptions,
  operation: GateOperation,
  initialRecords: GateRecords | null,
): boolean {
  const records = getRecords();
  if (!records) return false;
  // Records that contain the operation's own effect would refuse it as a repeat.
  const mayContainOperation =
    getActionStudentIds(operation.action).length === 0 || isOperationReflected(records, operation, timeZone);
  return findOfflineRefusal(mayContainOperation ? initialRecords : records, operation, timeZone) === null;
}

async function submitOnline(options: SubmitOptions, operation: GateOperation): Promise<SubmitOutcome> {
  const { queue } = options;
  const { requestId } = operation;
  const initialRecords = options.getRecords();
  const finalOutcome = queue.waitForResult(requestId).then(convertResult);
  try {
    await queue.addOperation(operation);
  } catch {
    return STORAGE_FAILURE;
  }

  await waitWithTimeout(Promise.race([finalOutcome, queue.flushScans()]), ANSWER_TIMEOUT_MS);
  if (queue.findScan(requestId)?.result === null) {
    if (!canAcceptUnanswered(options, operation, initialRecords)) return { status: 'unconfirmed', finalOutcome };
    await queue.markAcceptedOffline(requestId);
    return { status: 'acceptedOffline' };
  }

  const outcome = await finalOutcome;
  // Staff see this refusal now, so it does not stay in the queue.
  if (outcome.status === 'refused') queue.removeAnsweredScans([requestId]);
  return outcome;
}

/** Persists `operation`, sends it when online, and returns what staff should be told. */
export async function submitOperation(options: SubmitOptions, operation: GateOperation): Promise<SubmitOutcome> {
  if (!gateOperationSchema.safeParse(operation).success)
    return { status: 'refused', refusal: createRefusal('invalidInput') };
  return options.isOnline
    ? submitOnline(options, operation)
    : options.runExclusively(submitOffline, options, operation);
}
