import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { AppStoresContext } from '@/contexts/stores-context';
import { useSubscription } from './use-subscription';

function renderSubscription() {
  const stores = { connection: createStore(() => ({ isOnline: true })), session: { reloadAccount: jest.fn() } };
  const subscribe = jest.fn(() => () => undefined);
  const { result } = renderHook(() => useSubscription('key', subscribe), {
    wrapper: ({ children }) => <AppStoresContext value={stores}>{children}</AppStoresContext>,
  });
  return { result, session: stores.session, observer: subscribe.mock.lastCall[0] };
}

it('reloads the account once when the listener fails', () => {
  const { session, observer } = renderSubscription();

  act(() => observer.onError(new Error('permission-denied')));

  expect(session.reloadAccount).toHaveBeenCalledTimes(1);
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
