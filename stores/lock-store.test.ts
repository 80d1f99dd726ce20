import { createFakeStorage } from '@/dev/fakes/fake-storage';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';
import { createClock } from '@/services/clock/clock';
import { createLockStore } from './lock-store';

let deviceTime;
let services;
let lock;

beforeEach(() => {
  deviceTime = Date.UTC(2027, 0, 11);
  services = { clock: createClock(() => deviceTime), storage: createFakeStorage() };
  lock = createLockStore(services);
  lock.setEnabled(true);
});

function resumeAfter(durationMs: number, appState = 'background') {
  lock.handleAppState(appState);
  deviceTime += durationMs;
  lock.handleAppState('active');
}

it.each([
  ['4:59', 5 * MINUTE_MS - SECOND_MS, false],
  ['5:00', 5 * MINUTE_MS, true],
  ['a clock that was set back', -MINUTE_MS, true],
])('after %s in the background (%d ms), isLocked is %s', (_, durationMs, expected) => {
  resumeAfter(durationMs);

  expect(lock.getState().isLocked).toBe(expected);
});

it('does not count time in the inactive state', () => {
  resumeAfter(6 * MINUTE_MS, 'inactive');

  expect(lock.getState().isLocked).toBe(false);
});

it('stays locked after a second, short time in the background', () => {
  resumeAfter(6 * MINUTE_MS);
  resumeAfter(SECOND_MS);

  expect(lock.getState().isLocked).toBe(true);
});

it('never locks while disabled', () => {
  lock.setEnabled(false);
  resumeAfter(6 * MINUTE_MS);

  expect(lock.getState().isLocked).toBe(false);
});

it('is locked at the next launch', async () => {
  const restartedLock = createLockStore(services);
  await restartedLock.load();

  expect(restartedLock.getState().isLocked).toBe(true);
});
