import axios, { AxiosError } from 'axios';
import { createFakeNetwork } from '@/dev/fakes/fake-network';
import { createFakeStorage } from '@/dev/fakes/fake-storage';
import { createFunctionsApi } from '@/services/api/functions-api';
import { createHttpClient } from '@/services/api/http-client';
import { createClock } from '@/services/clock/clock';
import { createConnectionStore } from './connection-store';

const SERVER_OFFSET_MS = 90_000;

const respondToRequest = async () => ({
  status: 200,
  data: { result: { serverTime: Date.now() + SERVER_OFFSET_MS, payload: [] } },
});
const timeOutRequest = () => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED));

async function startConnection(adapter, storage = createFakeStorage()) {
  const functions = axios.create({ adapter });
  const clock = createClock(Date.now);
  const api = createFunctionsApi(
    createHttpClient(functions, { getIdToken: async () => ({ isAccepted: true, output: null }) }),
    clock,
    () => 'id',
  );
  const store = createConnectionStore({
    api,
    clock,
    storage,
    network: createFakeNetwork(functions),
    database: { setNetworkEnabled: async () => undefined },
  });
  await store.load();
  store.start();
  await jest.advanceTimersByTimeAsync(0);
  return { store, clock };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('is offline after a backend timeout on a connected network', async () => {
  const { store } = await startConnection(timeOutRequest);

  expect(store.getState().isOnline).toBe(false);
});

it('is online again once the backend answers', async () => {
  const { store } = await startConnection(jest.fn(respondToRequest).mockImplementationOnce(timeOutRequest));

  await jest.advanceTimersByTimeAsync(5000);

  expect(store.getState().isOnline).toBe(true);
});

it('restores the clock offset in an offline launch', async () => {
  const storage = createFakeStorage();
  await startConnection(respondToRequest, storage);

  const { clock } = await startConnection(timeOutRequest, storage);

  expect(clock.getOffsetMs()).toBe(SERVER_OFFSET_MS);
});
