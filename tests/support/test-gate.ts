import { createFakeStorage } from '@/dev/fakes/fake-storage';
import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import type { GateAction, GateOperation, Identification } from '@/domain/gate/operation';
import { createConnectionStore } from '@/stores/connection-store';
import { createGateStore } from '@/stores/gate/gate-store';
import { buildEnqueue, buildOperation } from './gate-actions';
import { getOutput, signInAs } from './test-client';
import { readDocuments } from './test-school';
import { waitUntil } from './wait-until';

/** Sends gate actions straight to `syncScans` as `staff`. */
export async function createTestGate(staff) {
  const client = await signInAs(staff);

  /** Resends `operations` after a request timeout, as the scan queue does. Contended transactions can cause one. */
  async function sendOperations(operations: GateOperation[]) {
    const result = await client.api.syncScans(staff.schoolId, operations);
    return !result.isAccepted && result.reason === 'offline' ? sendOperations(operations) : getOutput(result);
  }

  async function sendAction(action: GateAction, fields: Partial<GateOperation> = {}) {
    return (await sendOperations([buildOperation(staff, action, fields)]))[0];
  }

  /** Returns the new carousel entry. */
  async function enqueueStudent(identification: Identification, student) {
    getOutput(await sendAction(buildEnqueue(identification, [student])));
    const entries = await readDocuments({ id: staff.schoolId }, carouselEntriesCollection);
    return entries.find(({ studentId, status }) => studentId === student.id && status === 'queued');
  }

  return { ...client, sendOperations, sendAction, enqueueStudent };
}

/** Runs the app's gate store on a signed-in `client`, with a storage that survives `restartApp`. */
export async function startGateDevice(client, school, staff) {
  const requestIds: string[] = [];
  const services = {
    ...client,
    storage: createFakeStorage(),
    generateUuid() {
      requestIds.push(client.generateUuid());
      return requestIds.at(-1);
    },
  };
  let store, connection, stopFunctions;

  async function startStores() {
    connection = createConnectionStore(services);
    store = createGateStore({ services, connection, school, staffId: staff.id });
    stopFunctions = [connection.start(), store.start()];
    await store.queue.load();
    await waitUntil(() => store.directory.getState().state !== 'loading');
  }

  const stopStores = () => stopFunctions.forEach((stop) => stop());

  const isSynced = () =>
    connection.getState().isOnline &&
    store.directory.getState().state === 'live' &&
    store.queue.getState().scans.every(({ result }) => result !== null);

  async function waitUntilSynced() {
    try {
      await waitUntil(isSynced);
    } catch (error) {
      // Running stores would keep their timers and fail later test files.
      stopStores();
      throw new Error(
        `The gate did not sync: isOnline (${connection.getState().isOnline}), directory state (${store.directory.getState().state})`,
        { cause: error },
      );
    }
  }

  client.network.setMode('online');
  await startStores();
  await waitUntilSynced();
  return {
    network: client.network,
    getStore: () => store,
    getLastRequestId: () => requestIds.at(-1),
    waitUntilSynced,
    stop: stopStores,
    async restartApp() {
      stopStores();
      await startStores();
    },
  };
}
