import { createStore, type StoreApi } from 'zustand/vanilla';
import { type GateOperation, MAX_SYNC_BATCH_SIZE, type OperationResult } from '@/domain/gate/operation';
import type { Services } from '@/services/services';
import { createPersistedValue } from '@/services/storage/persisted-value';
import { reportError } from '@/utils/report-error';
import { isResendable, type QueuedScan, queuedScanSchema } from './queued-scan';

export interface ScanQueue extends StoreApi<{ scans: QueuedScan[] }> {
  load(): Promise<void>;
  /** Persists `operation` and appends it. Rejects, with the queue unchanged, when the device cannot store it. */
  addOperation(operation: GateOperation): Promise<void>;
  findScan(requestId: string): QueuedScan | undefined;
  markAcceptedOffline(requestId: string): Promise<void>;
  waitForResult(requestId: string): Promise<OperationResult>;
  /** Sends the unanswered operations in order. Resolves when each has been sent or a request fails. */
  flushScans(): Promise<void>;
  /** Sends a refused scan again with its original times. It gets a new `requestId`, because a refusal is final. */
  resendRefusedScan(requestId: string): Promise<void>;
  removeAnsweredScans(requestIds: readonly string[]): void;
}

export type ScanQueueServices = Pick<Services, 'api' | 'generateUuid' | 'storage'>;

function isServerError(result: OperationResult | undefined): boolean {
  return result?.isAccepted === false && result.reason === 'serverError';
}

export function createScanQueue({ api, generateUuid, storage }: ScanQueueServices, schoolId: string): ScanQueue {
  // One key per scan, without the account prefix: unsent scans survive a sign-out.
  const keyPrefix = `scanQueue:${schoolId}:`;
  const store = createStore<{ scans: QueuedScan[] }>(() => ({ scans: [] }));
  const resolveByRequestId = new Map<string, (result: OperationResult) => void>();
  const resendingIds = new Set<string>();
  let loadPromise: Promise<void> | undefined;
  let latestFlush = Promise.resolve();
  let isFlushScheduled = false;
  let nextSequenceNumber = 0;

  const findScan = (requestId: string): QueuedScan | undefined =>
    store.getState().scans.find((scan) => scan.operation.requestId === requestId);
  const saveScan = (scan: QueuedScan): Promise<void> =>
    createPersistedValue(storage, `${keyPrefix}${scan.operation.requestId}`, queuedScanSchema).save(scan);

  /** Changes the state once, because each change makes the gate apply its whole queue again. */
  async function replaceScans(replacements: readonly QueuedScan[]): Promise<void> {
    // The writes start first, because a subscriber can remove a scan as soon as the state changes.
    const saves = replacements.map(saveScan);
    const scanById = new Map(replacements.map((scan) => [scan.operation.requestId, scan]));
    store.setState(({ scans }) => ({ scans: scans.map((scan) => scanById.get(scan.operation.requestId) ?? scan) }));
    await Promise.all(saves);
  }

  async function loadScans(): Promise<void> {
    const keys = await storage.listKeys(keyPrefix);
    const storedScans = await Promise.all(
      keys.map((key) => createPersistedValue(storage, key, queuedScanSchema).load()),
    );
    const scans = storedScans
      .filter((scan) => scan !== null)
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    nextSequenceNumber = (scans.at(-1)?.sequenceNumber ?? 0) + 1;
    store.setState({ scans });
  }

  function applyResult(sentOperation: GateOperation, result: OperationResult | undefined): QueuedScan | null {
    const scan = findScan(sentOperation.requestId);
    if (!scan || !result) return null;
    if (isServerError(result)) return { ...scan, hasServerError: true };
    // Staff saw it accepted while the request was in flight. It is sent again, so that the server records the conflict.
    if (!result.isAccepted && scan.operation.isAcceptedOffline && !sentOperation.isAcceptedOffline) return null;
    return { ...scan, result };
  }

  function recordResults(sentOperations: readonly GateOperation[], results: readonly OperationResult[]): void {
    const updatedScans = sentOperations.flatMap((operation, index) => applyResult(operation, results[index]) ?? []);
    replaceScans(updatedScans).catch(reportError);
    for (const { operation, result } of updatedScans) {
      if (!result) continue;
      resolveByRequestId.get(operation.requestId)?.(result);
      resolveByRequestId.delete(operation.requestId);
    }
  }

  /** Skips `failedIds`, the operations that threw on the server during this flush, so that they block no other. */
  async function sendUnansweredScans(failedIds: ReadonlySet<string>): Promise<void> {
    const operations = store
      .getState()
      .scans.filter(({ operation, result }) => result === null && !failedIds.has(operation.requestId))
      .slice(0, MAX_SYNC_BATCH_SIZE)
      .map(({ operation }) => operation);
    if (operations.length === 0) return;

    const response = await api.syncScans(schoolId, operations);
    if (!response.isAccepted) return;
    recordResults(operations, response.output);
    const failedOperations = operations.filter((_, index) => isServerError(response.output[index]));
    return sendUnansweredScans(new Set([...failedIds, ...failedOperations.map(({ requestId }) => requestId)]));
  }

  function loadOnce(): Promise<void> {
    loadPromise ??= loadScans().catch((error: unknown) => {
      loadPromise = undefined;
      throw error;
    });
    return loadPromise;
  }

  async function addOperation(operation: GateOperation): Promise<void> {
    await loadOnce();
    const scan = { sequenceNumber: nextSequenceNumber++, operation, result: null, hasServerError: false };
    await saveScan(scan);
    store.setState(({ scans }) => ({ scans: [...scans, scan] }));
  }

  function flushScans(): Promise<void> {
    // At most one flush runs and one waits, so requests never overlap and no appended operation is missed.
    if (isFlushScheduled) return latestFlush;
    isFlushScheduled = true;
    latestFlush = latestFlush.then(() => {
      isFlushScheduled = false;
      return sendUnansweredScans(new Set()).catch(reportError);
    });
    return latestFlush;
  }

  function removeAnsweredScans(requestIds: readonly string[]): void {
    const removedIds = new Set(requestIds.filter((requestId) => findScan(requestId)?.result));
    if (removedIds.size === 0) return;
    store.setState(({ scans }) => ({ scans: scans.filter(({ operation }) => !removedIds.has(operation.requestId)) }));
    storage.removeItems([...removedIds].map((requestId) => `${keyPrefix}${requestId}`)).catch(reportError);
  }

  async function resendRefusedScan(requestId: string): Promise<void> {
    const scan = findScan(requestId);
    if (!scan || !isResendable(scan) || resendingIds.has(requestId)) return;
    resendingIds.add(requestId);
    try {
      await addOperation({ ...scan.operation, requestId: generateUuid() });
      removeAnsweredScans([requestId]);
    } catch (error) {
      reportError(error);
    }
    resendingIds.delete(requestId);
    await flushScans();
  }

  return {
    ...store,
    load: loadOnce,
    addOperation,
    findScan,
    async markAcceptedOffline(requestId) {
      const scan = findScan(requestId);
      if (scan)
        await replaceScans([{ ...scan, operation: { ...scan.operation, isAcceptedOffline: true } }]).catch(reportError);
    },
    waitForResult: (requestId) => new Promise((resolve) => resolveByRequestId.set(requestId, resolve)),
    flushScans,
    resendRefusedScan,
    removeAnsweredScans,
  };
}
