import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  type GateOperation,
  gateOperationSchema,
  MAX_SYNC_BATCH_SIZE,
  type OperationResult,
  operationResultSchema,
} from '@/domain/gate/operation';
import type { Services } from '@/services/services';
import { createPersistedValue } from '@/services/storage/persisted-value';
import { reportError } from '@/utils/report-error';

const queuedScanSchema = z.object({
  sequenceNumber: z.number(),
  operation: gateOperationSchema,
  /** Null until the server answers. */
  result: operationResultSchema.nullable(),
});
export type QueuedScan = z.infer<typeof queuedScanSchema>;

export interface ScanQueue extends StoreApi<{ scans: QueuedScan[] }> {
  load(): Promise<void>;
  /** Persists `operation` and appends it. Rejects, with the queue unchanged, when the device cannot store it. */
  addOperation(operation: GateOperation): Promise<void>;
  /** Returns false when the server has already answered. */
  markAcceptedOffline(requestId: string): Promise<boolean>;
  waitForResult(requestId: string): Promise<OperationResult>;
  /** Sends the unanswered operations in order. Resolves when none is left or a request fails. */
  flushScans(): Promise<void>;
  removeAnsweredScans(requestIds: readonly string[]): void;
}

export type ScanQueueServices = Pick<Services, 'api' | 'storage'>;

export function createScanQueue({ api, storage }: ScanQueueServices, schoolId: string): ScanQueue {
  // One key per scan, without the account prefix: unsent scans survive a sign-out.
  const keyPrefix = `scanQueue:${schoolId}:`;
  const store = createStore<{ scans: QueuedScan[] }>(() => ({ scans: [] }));
  const resolveByRequestId = new Map<string, (result: OperationResult) => void>();
  let loadPromise: Promise<void> | undefined;
  let latestFlush = Promise.resolve();
  let isFlushScheduled = false;
  let nextSequenceNumber = 0;

  const findScan = (requestId: string): QueuedScan | undefined =>
    store.getState().scans.find((scan) => scan.operation.requestId === requestId);
  const saveScan = (scan: QueuedScan): Promise<void> =>
    createPersistedValue(storage, `${keyPrefix}${scan.operation.requestId}`, queuedScanSchema).save(scan);

  function replaceScan(scan: QueuedScan): Promise<void> {
    // The write starts first, because a subscriber can remove the scan as soon as the state changes.
    const save = saveScan(scan);
    store.setState(({ scans }) => ({
      scans: scans.map((other) => (other.operation.requestId === scan.operation.requestId ? scan : other)),
    }));
    return save;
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

  function recordResult(sentOperation: GateOperation, result: OperationResult | undefined): void {
    const scan = findScan(sentOperation.requestId);
    if (!scan || !result) return;
    // Staff saw it accepted while the request was in flight. It is sent again, so that the server records the conflict.
    if (!result.isAccepted && scan.operation.isAcceptedOffline && !sentOperation.isAcceptedOffline) return;

    replaceScan({ ...scan, result }).catch(reportError);
    resolveByRequestId.get(sentOperation.requestId)?.(result);
    resolveByRequestId.delete(sentOperation.requestId);
  }

  async function sendUnansweredScans(): Promise<void> {
    const unansweredScans = store.getState().scans.filter(({ result }) => result === null);
    const operations = unansweredScans.slice(0, MAX_SYNC_BATCH_SIZE).map(({ operation }) => operation);
    if (operations.length === 0) return;

    const response = await api.syncScans(schoolId, operations);
    if (!response.isAccepted) return;
    operations.forEach((operation, index) => recordResult(operation, response.output[index]));
    return sendUnansweredScans();
  }

  return {
    ...store,
    load: () => (loadPromise ??= loadScans()),
    async addOperation(operation) {
      await (loadPromise ??= loadScans());
      const scan = { sequenceNumber: nextSequenceNumber++, operation, result: null };
      await saveScan(scan);
      store.setState(({ scans }) => ({ scans: [...scans, scan] }));
    },
    async markAcceptedOffline(requestId) {
      const scan = findScan(requestId);
      if (!scan || scan.result) return false;
      await replaceScan({ ...scan, operation: { ...scan.operation, isAcceptedOffline: true } }).catch(reportError);
      return true;
    },
    waitForResult: (requestId) => new Promise((resolve) => resolveByRequestId.set(requestId, resolve)),
    flushScans() {
      // At most one flush runs and one waits, so requests never overlap and no appended operation is missed.
      if (isFlushScheduled) return latestFlush;
      isFlushScheduled = true;
      latestFlush = latestFlush.then(() => {
        isFlushScheduled = false;
        return sendUnansweredScans().catch(reportError);
      });
      return latestFlush;
    },
    removeAnsweredScans(requestIds) {
      const removedIds = new Set(requestIds.filter((requestId) => findScan(requestId)?.result));
      if (removedIds.size === 0) return;
      store.setState(({ scans }) => ({ scans: scans.filter(({ operation }) => !removedIds.has(operation.requestId)) }));
      storage.removeItems([...removedIds].map((requestId) => `${keyPrefix}${requestId}`)).catch(reportError);
    },
  };
}
