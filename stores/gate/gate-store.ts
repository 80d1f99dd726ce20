import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { applyOperations, isOperationReflected } from '@/domain/gate/apply-operations';
import type { GateRecords } from '@/domain/gate/gate-records';
import { type GateAction, getActionStudentIds } from '@/domain/gate/operation';
import type { School } from '@/domain/school/school';
import { SECOND_MS } from '@/domain/time/duration';
import { getSchoolDay } from '@/domain/time/school-time';
import type { ConnectionStore } from '@/stores/connection-store';
import type { Unsubscribe } from '@/utils/emitter';
import { reportError } from '@/utils/report-error';
import { createDirectoryStore, type DirectoryStore } from './directory-store';
import { getScanStatus, type QueuedScan } from './queued-scan';
import type { ReplicaServices } from './replica';
import { createScanQueue, type ScanQueue, type ScanQueueServices } from './scan-queue';
import { submitOperation, type SubmitOutcome } from './submit-operation';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** `records` is the directory with this gate's own accepted operations applied. */
export interface GateStore extends StoreApi<{ records: GateRecords }> {
  directory: DirectoryStore;
  queue: ScanQueue;
  start(): Unsubscribe;
  submitAction(action: GateAction): Promise<SubmitOutcome>;
}

export interface GateStoreOptions {
  services: ReplicaServices & ScanQueueServices;
  connection: Pick<ConnectionStore, 'getState' | 'subscribe'>;
  school: Pick<School, 'id' | 'timeZone'>;
  staffId: string;
}

function isAccepted({ operation, result }: QueuedScan): boolean {
  return result ? result.isAccepted : operation.isAcceptedOffline;
}

export function createGateStore({ services, connection, school, staffId }: GateStoreOptions): GateStore {
  const { timeZone } = school;
  const directory = createDirectoryStore(services, school);
  const queue = createScanQueue(services, school.id);
  const store = createStore<{ records: GateRecords }>(() => ({ records: directory.getState().records }));
  const runExclusively = pLimit(1);

  function getRecords(): GateRecords | null {
    const { state, syncedAt } = directory.getState();
    return state === 'loading' || syncedAt === null ? null : store.getState().records;
  }

  function isCurrentDay({ operation }: QueuedScan): boolean {
    return getSchoolDay(operation.confirmedAt, timeZone) === directory.getState().schoolDay;
  }

  /** A confirmed scan stays until the directory reflects it, so a gate that goes offline in between still applies it. */
  function isSettled(scan: QueuedScan): boolean {
    const { operation } = scan;
    if (getScanStatus(scan) !== 'synced') return false;
    const hasStudents = getActionStudentIds(operation.action).length > 0;
    return (
      !hasStudents || !isCurrentDay(scan) || isOperationReflected(directory.getState().records, operation, timeZone)
    );
  }

  function updateRecords(): void {
    const { scans } = queue.getState();
    const operations = scans.filter((scan) => isAccepted(scan) && isCurrentDay(scan)).map(({ operation }) => operation);
    store.setState({ records: applyOperations(directory.getState().records, operations, timeZone) });
    queue.removeAnsweredScans(scans.filter(isSettled).map(({ operation }) => operation.requestId));
  }

  function flushWhenOnline(): void {
    if (connection.getState().isOnline) void queue.flushScans();
  }

  return {
    ...store,
    directory,
    queue,
    start() {
      const stopFunctions = [
        directory.subscribe(updateRecords),
        queue.subscribe(updateRecords),
        connection.subscribe(flushWhenOnline),
        directory.start(),
      ];
      const timer = setInterval(flushWhenOnline, RETRY_INTERVAL_MS);
      queue.load().then(flushWhenOnline, reportError);
      return () => {
        clearInterval(timer);
        stopFunctions.forEach((stop) => stop());
      };
    },
    submitAction(action) {
      const operation = {
        requestId: services.generateUuid(),
        staffId,
        confirmedAt: services.clock.getTime(),
        isAcceptedOffline: false,
        action,
      };
      return submitOperation(
        { queue, runExclusively, getRecords, timeZone, isOnline: connection.getState().isOnline },
        operation,
      );
    },
  };
}
