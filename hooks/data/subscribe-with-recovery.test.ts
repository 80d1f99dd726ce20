import { registerOpenForm } from '@/stores/open-forms';
import { RESUBSCRIBE_DELAY_MS, subscribeWithRecovery } from './subscribe-with-recovery';

jest.useFakeTimers();

const LISTENER_ERROR = new Error('resource-exhausted');

let closeForm;

beforeEach(() => {
  closeForm = jest.fn(registerOpenForm());
});

afterEach(() => {
  if (closeForm.mock.calls.length === 0) closeForm();
});

function startSubscription() {
  const subscribe = jest.fn(() => () => undefined);
  const observer = { onValue: jest.fn(), onError: jest.fn(), onListenerFailure: jest.fn() };
  const unsubscribe = subscribeWithRecovery(subscribe, observer);
  return { observer, subscribe, unsubscribe, getListener: () => subscribe.mock.lastCall[0] };
}

function startFailedSubscription() {
  const subscription = startSubscription();
  subscription.getListener().onValue('first', false);
  subscription.getListener().onError(LISTENER_ERROR);
  return subscription;
}

it('reports the last value as cached when the listener fails', () => {
  const { observer } = startFailedSubscription();

  expect(observer.onValue).toHaveBeenLastCalledWith('first', true);
});

it('reports a failure that precedes the first value', () => {
  const { observer, getListener } = startSubscription();

  getListener().onError(LISTENER_ERROR);

  expect(observer.onError).toHaveBeenCalledWith(LISTENER_ERROR);
});

it('reports the server value of the next listener', () => {
  const { observer, subscribe } = startFailedSubscription();
  jest.advanceTimersByTime(RESUBSCRIBE_DELAY_MS);

  subscribe.mock.calls[1][0].onValue('second', false);

  expect(observer.onValue).toHaveBeenLastCalledWith('second', false);
});

it('ignores the empty cache of the next listener', () => {
  const { observer, getListener } = startFailedSubscription();
  jest.advanceTimersByTime(RESUBSCRIBE_DELAY_MS);

  getListener().onValue(null, true);

  expect(observer.onValue).toHaveBeenLastCalledWith('first', true);
});

it('reports a failure that repeats after the form closes', () => {
  const { observer, getListener } = startFailedSubscription();
  closeForm();
  jest.advanceTimersByTime(RESUBSCRIBE_DELAY_MS);

  getListener().onError(LISTENER_ERROR);

  expect(observer.onError).toHaveBeenCalledTimes(1);
});

it('does not subscribe again after it is unsubscribed', () => {
  const { subscribe, unsubscribe } = startFailedSubscription();

  unsubscribe();
  jest.advanceTimersByTime(RESUBSCRIBE_DELAY_MS);

  expect(subscribe).toHaveBeenCalledTimes(1);
});
