import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { GateStoreContext } from '@/contexts/stores-context';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { FocusedGateScope } from './focused-gate-scope';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

function addIslandWhileHidden() {
  const gateStore = createStore(() => ({ records: { islands: new Map() } }));
  useIsFocused.mockReturnValue(false);
  const hook = renderHook(() => useGateCollection('islands').size, {
    wrapper: ({ children }) => (
      <GateStoreContext value={gateStore}>
        <FocusedGateScope>{children}</FocusedGateScope>
      </GateStoreContext>
    ),
  });
  act(() => gateStore.setState({ records: { islands: new Map([['blue', {}]]) } }));
  return hook;
}

it('does not update a hidden tab', () => {
  expect(addIslandWhileHidden().result.current).toBe(0);
});

it('gives a tab the current records when it is focused again', () => {
  const { result, rerender } = addIslandWhileHidden();

  useIsFocused.mockReturnValue(true);
  rerender({});

  expect(result.current).toBe(1);
});
