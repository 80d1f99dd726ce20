import { act, renderHook } from '@testing-library/react-native';
import { createScan } from '@/domain/gate/scan-card';
import { BASE_RECORDS, master, mergeRecords, NOW, student } from '@/tests/support/gate-fixtures';
import { createGateWrapper } from '@/tests/support/gate-wrapper';
import { INPUT_DELAY_MS } from './use-is-input-delayed';
import { useScanCard } from './use-scan-card';

function openCard(method) {
  const { gateStore, wrapper } = createGateWrapper();
  const scan = createScan({ type: 'user', user: master }, { method }, NOW);
  return { gateStore, ...renderHook(() => useScanCard(scan), { wrapper }) };
}

beforeEach(() => jest.useFakeTimers());

it('accepts input at once on a card that a QR opened', () => {
  expect(openCard('qr').result.current.isInputDelayed).toBe(false);
});

it('delays input on a card that a tap opened', () => {
  expect(openCard('photo').result.current.isInputDelayed).toBe(true);
});

it('accepts input after INPUT_DELAY_MS', () => {
  const { result } = openCard('photo');

  act(() => jest.advanceTimersByTime(INPUT_DELAY_MS));

  expect(result.current.isInputDelayed).toBe(false);
});

it('delays input when new records select another student', () => {
  const { gateStore, result } = openCard('qr');

  act(() => gateStore.setState({ records: mergeRecords(BASE_RECORDS, { students: [{ ...student, id: 'added' }] }) }));

  expect(result.current.isInputDelayed).toBe(true);
});
