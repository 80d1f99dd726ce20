import { act, renderHook } from '@testing-library/react-native';
import { createRefusal } from '@/domain/commands/result';
import { toastStore } from '@/stores/toast-store';
import { BASE_RECORDS, mergeRecords, sibling, student } from '@/tests/support/gate-fixtures';
import { createGateWrapper } from '@/tests/support/gate-wrapper';
import { useMorningEntry } from './use-morning-entry';

jest.mock('@/hooks/account/use-qr-public-key', () => ({ useQrPublicKey: () => 'unused' }));

const SIBLING_TAG_ID = '04A25B1C';

/** Scans Sofía and then Mateo, and answers Sofía's entry last, with `outcome`. */
async function answerOutOfOrder(outcome) {
  const { gateStore, wrapper } = createGateWrapper(
    mergeRecords(BASE_RECORDS, { students: [{ ...sibling, nfcTagId: SIBLING_TAG_ID }] }),
  );
  let resolveFirstEntry;
  gateStore.submitAction.mockReturnValueOnce(new Promise((resolve) => (resolveFirstEntry = resolve)));
  const { result } = renderHook(useMorningEntry, { wrapper });
  for (const tagId of [student.nfcTagId, SIBLING_TAG_ID])
    await act(async () => void result.current.presentProof({ method: 'nfc', tagId }));
  await act(async () => resolveFirstEntry(outcome));
  return result.current.latestResult;
}

it('keeps the result of the latest scan when an earlier answer arrives', async () => {
  const latestResult = await answerOutOfOrder({ status: 'confirmed' });

  expect(latestResult.student.id).toBe(sibling.id);
});

it('shows the late refusal of an earlier scan in a toast that names the student', async () => {
  await answerOutOfOrder({ status: 'refused', refusal: createRefusal('studentWithdrawn') });

  expect(toastStore.getState().toast.message).toMatch(/^Refused for Sofía\./);
});
