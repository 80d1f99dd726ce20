import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { AppStoresContext } from '@/contexts/stores-context';
import { useSubscription } from './use-subscription';

const DENIED_ERROR = Object.assign(new Error(), { code: 'permission-denied' });

function renderSubscription(deniedValue?: null) {
  const stores = { connection: createStore(() => ({ isOnline: true })), session: { reloadAccount: jest.fn() } };
  const subscribe = jest.fn(() => () => undefined);
  const { result } = renderHook(() => useSubscription('key', subscribe, deniedValue), {
    wrapper: ({ children }) => <AppStoresContext value={stores}>{children}</AppStoresContext>,
  });
  return { result, session: stores.session, observer: subscribe.mock.lastCall[0] };
}

it('reloads the account once when the listener fails', () => {
  const { session, observer } = renderSubscription();

  act(() => observer.onError(new Error('permission-denied')));

  expect(session.reloadAccount).toHaveBeenCalledTimes(1);
});

it('gives deniedValue for a denied read', () => {
  const { result, observer } = renderSubscription(null);

  act(() => observer.onError(DENIED_ERROR));

  expect(result.current).toMatchObject({ status: 'ready', data: null });
});

it('gives an error for a denied read without deniedValue', () => {
  const { result, observer } = renderSubscription();

  act(() => observer.onError(DENIED_ERROR));

  expect(result.current.status).toBe('error');
});

it('gives an error instead of deniedValue for another failure', () => {
  const { result, observer } = renderSubscription(null);

  act(() => observer.onError(new Error('Invalid document')));

  expect(result.current.status).toBe('error');
});

it('stays loading while the only result is an empty cache', () => {
  const { result, observer } = renderSubscription();

  act(() => observer.onValue([], true));

  expect(result.current.status).toBe('loading');
});

it('stays ready when a confirmed empty result later comes from the cache', () => {
  const { result, observer } = renderSubscription();
  act(() => observer.onValue(null, false));

  act(() => observer.onValue(null, true));

  expect(result.current.status).toBe('ready');
});
