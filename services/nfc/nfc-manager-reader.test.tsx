// The library's JavaScript is real. Only its native module is replaced, with the error strings of its native source.
import { NativeModules, Platform } from 'react-native';
import { SECOND_MS } from '@/domain/time/duration';
import { NFC_READ_TIMEOUT_MS } from './nfc-reader';

const IS_IOS = Platform.OS === 'ios';
const CANCEL_ERROR = IS_IOS ? 'NFCError:200' : 'cancelled';
const SESSION_END_MS = 2 * SECOND_MS;

let device, reader;

function finishRequest(error: string | null) {
  device.pendingCallback?.(error, 'NfcA');
  device.pendingCallback = null;
}

NativeModules.NfcManager = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  start: (callback) => callback(device.activityError),
  isSupported: (_, callback) => callback(device.activityError, device.isSupported),
  isEnabled: (callback) => callback(null, device.isEnabled),
  hasTagEventRegistration: (callback) => callback(null, device.isRegistered),
  getTag: (_, callback) => callback(null, { id: '04A25B1C' }),
  registerTagEvent(_, callback) {
    device.isRegistered = true;
    callback();
  },
  unregisterTagEvent(callback) {
    device.isRegistered = false;
    callback();
  },
  requestTechnology(_, options, callback) {
    if (device.hasSession) return callback('You can only issue one request at a time');
    Object.assign(device, { hasSession: true, pendingCallback: callback, options });
  },
  cancelTechnologyRequest(callback) {
    device.hasSession = false;
    finishRequest(CANCEL_ERROR);
    callback();
  },
};
// Required after the assignment above, because the library reads the native module when it loads.
const { createNfcManagerReader } = jest.requireActual('./nfc-manager-reader');

async function presentTag() {
  await jest.advanceTimersByTimeAsync(SESSION_END_MS);
  if (IS_IOS || device.isRegistered) finishRequest(null);
}

async function readPresentedTag() {
  const result = reader.readTag('Hold the tag');
  await presentTag();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  device = { isSupported: true, isEnabled: true, isRegistered: false, hasSession: false };
  reader = createNfcManagerReader();
});

afterEach(() => jest.advanceTimersByTimeAsync(SESSION_END_MS));

it.each([
  [{}, 'available'],
  [{ isSupported: false }, 'unsupported'],
  [{ activityError: 'fail to get current activity' }, 'unsupported'],
  // iOS has no NFC switch.
  [{ isEnabled: false }, IS_IOS ? 'available' : 'disabled'],
])('reports the device state %j as %s', async (state, expected) => {
  Object.assign(device, state);

  expect(await reader.getAvailability()).toBe(expected);
});

it('returns the id without waiting for the session to end', async () => {
  expect(await readPresentedTag()).toEqual({ status: 'read', tagId: '04A25B1C' });
});

it('shows the prompt on iOS and uses reader mode on Android', async () => {
  await readPresentedTag();

  expect(device.options).toMatchObject(IS_IOS ? { alertMessage: 'Hold the tag' } : { isReaderModeEnabled: true });
});

it('reads a second tag immediately after the first', async () => {
  await readPresentedTag();

  expect(await readPresentedTag()).toMatchObject({ status: 'read' });
});

it('times out and ends the session when no tag answers', async () => {
  const result = reader.readTag('');

  await jest.advanceTimersByTimeAsync(NFC_READ_TIMEOUT_MS + SESSION_END_MS);

  expect(await result).toEqual({ status: 'timedOut' });
  expect(device).toMatchObject({ hasSession: false, isRegistered: false });
});

it.each([
  [CANCEL_ERROR, 'cancelled'],
  [IS_IOS ? 'NFCError:100' : 'android.nfc.TagLostException', 'failed'],
])('maps the native error %s to %s', async (error, status) => {
  const result = reader.readTag('');
  await jest.advanceTimersByTimeAsync(0);

  finishRequest(error);

  expect(await result).toEqual({ status });
});

it.each([
  ['before', () => undefined],
  ['after', () => jest.advanceTimersByTimeAsync(0)],
])('leaves no session when cancelled %s it opens', async (_, waitForSession) => {
  const result = reader.readTag('');
  await waitForSession();

  await reader.cancelRead();
  await jest.advanceTimersByTimeAsync(SESSION_END_MS);

  expect(await result).toEqual({ status: 'cancelled' });
  expect(device.hasSession).toBe(false);
});

it('reads after the module once failed to start', async () => {
  device.activityError = 'fail to get current activity';
  await reader.readTag('');
  device.activityError = null;

  expect(await readPresentedTag()).toMatchObject({ status: 'read' });
});
