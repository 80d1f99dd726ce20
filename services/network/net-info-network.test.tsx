import { emitNetworkState, nativeNetInfo } from '@/tests/support/mock-net-info-module';
import { createNetInfoNetwork } from './net-info-network';

// These are the states of the iOS module, which omits isInternetReachable.
const WIFI = { type: 'wifi', isConnected: true };
const UNKNOWN = { type: 'unknown', isConnected: false };
const NONE = { type: 'none', isConnected: false };

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));

async function subscribeToNetwork(initialState: object) {
  nativeNetInfo.getCurrentState.mockResolvedValue(initialState);
  const listener = jest.fn();
  const unsubscribe = createNetInfoNetwork().onChange(listener);
  await new Promise(setImmediate);
  return { listener, unsubscribe };
}

it.each([
  [WIFI, true],
  [UNKNOWN, true],
  [NONE, false],
])('reports the initial state %j as connected: %s', async (state, expected) => {
  const { listener } = await subscribeToNetwork(state);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it('reports a lost connection', async () => {
  const { listener } = await subscribeToNetwork(WIFI);

  emitNetworkState(NONE);

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('does not call an unsubscribed listener', async () => {
  const { listener, unsubscribe } = await subscribeToNetwork(WIFI);
  unsubscribe();

  emitNetworkState(NONE);

  expect(listener).not.toHaveBeenCalledWith(false);
});

it('sends no reachability request', async () => {
  await subscribeToNetwork(WIFI);

  expect(fetchSpy).not.toHaveBeenCalled();
});
