import { createFakeNfcReader } from '@/dev/fakes/fake-nfc-reader';
import { SECOND_MS } from '@/domain/time/duration';
import { startNfcRead } from './start-nfc-read';

const TAG = { status: 'read', tagId: '04A2' };

let nfc, onTag, onStop;

beforeEach(() => {
  jest.useFakeTimers();
  nfc = createFakeNfcReader();
  onTag = jest.fn();
  onStop = jest.fn();
});

async function readWithResults(mode, results) {
  const stopRead = startNfcRead(nfc, { mode, prompt: '', onTag, onStop });
  await jest.advanceTimersByTimeAsync(0);
  for (const result of results) {
    nfc.finishRead(result);
    await jest.advanceTimersByTimeAsync(SECOND_MS);
  }
  return stopRead;
}

it('ends a single read after one tag', async () => {
  await readWithResults('single', [TAG, TAG]);

  expect(onTag.mock.calls).toEqual([['04A2']]);
});

it.each(['cancelled', 'timedOut', 'failed'])('reports a single read with the status %s', async (status) => {
  await readWithResults('single', [{ status }]);

  expect(onStop.mock.calls).toEqual([[status]]);
});

it('reports that NFC is off', async () => {
  nfc.setAvailability('disabled');

  await readWithResults('single', []);

  expect(onStop.mock.calls).toEqual([['disabled']]);
});

it('continues after a tag, a timeout and a failure', async () => {
  await readWithResults('continuous', [TAG, { status: 'timedOut' }, { status: 'failed' }, TAG]);

  expect(onTag).toHaveBeenCalledTimes(2);
});

it('ends a continuous read that keeps failing', async () => {
  await readWithResults('continuous', Array(10).fill({ status: 'failed' }));

  expect(onStop.mock.calls).toEqual([['failed']]);
});

it('ends the session without a callback when the caller stops', async () => {
  const stopRead = await readWithResults('continuous', []);

  stopRead();
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(nfc.isReading()).toBe(false);
  expect(onStop).not.toHaveBeenCalled();
});
