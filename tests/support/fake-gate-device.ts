import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { createFakeStorage } from '@/dev/fakes/fake-storage';
import { createRefusal } from '@/domain/commands/result';
import { REQUEST_TIMEOUT_MS } from '@/services/api/functions-api';
import { createClock } from '@/services/clock/clock';
import { createGateStore } from '@/stores/gate/gate-store';
import { school, staff } from './gate-fixtures';

/** `timeOut`: a request never reaches the server. `dropResponses`: it is committed. Listeners work in both. */
type NetworkMode = 'online' | 'offline' | 'timeOut' | 'dropResponses';

/** Runs the gate store against a `createFakeGateServer`. Requires Jest's fake timers. */
export async function startFakeGateDevice(server) {
  const connection = createStore(() => ({ isOnline: true, mode: 'online' as NetworkMode }));
  const storage = createFakeStorage();
  let store, stopStore, signedInStaffId;
  let readCount = 0;

  async function syncScans(_, operations) {
    const { mode } = connection.getState();
    const output = mode === 'online' || mode === 'dropResponses' ? server.syncScans(operations, signedInStaffId) : null;
    if (mode === 'online') return { isAccepted: true, output };
    if (mode !== 'offline') await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
    return createRefusal('offline');
  }

  function subscribeToChanges(collection, _, { where, cursor }, observer) {
    let latestUpdatedAt = cursor;
    function sendSnapshot() {
      const { isOnline } = connection.getState();
      const changes = isOnline ? server.listChanges(collection.name, where, latestUpdatedAt) : [];
      latestUpdatedAt = changes.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt), latestUpdatedAt);
      readCount += changes.length;
      observer.onValue({ documents: changes.map(({ document }) => document), latestUpdatedAt }, !isOnline);
    }
    sendSnapshot();
    const subscriptions = [server.onChange(sendSnapshot), connection.subscribe(sendSnapshot)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  async function restartApp(staffId = staff.id) {
    stopStore?.();
    signedInStaffId = staffId;
    readCount = 0;
    const services = {
      storage,
      api: { syncScans },
      database: { subscribeToChanges },
      clock: createClock(Date.now),
      generateUuid: randomUUID,
    };
    store = createGateStore({ services, connection, school, staffId });
    stopStore = store.start();
    await jest.advanceTimersByTimeAsync(0);
  }

  await restartApp();
  return {
    storage,
    restartApp,
    getStore: () => store,
    getScans: () => store.queue.getState().scans,
    /** The number of documents downloaded since the last restart. */
    getReadCount: () => readCount,
    submitAction: (action) => store.submitAction(action),
    async setNetworkMode(mode: NetworkMode) {
      connection.setState({ mode, isOnline: mode !== 'offline' });
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
