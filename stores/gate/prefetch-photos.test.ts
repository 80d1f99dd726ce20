import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { buildStudent } from '@/dev/seed/builders';
import { MAX_MEDIA_BATCH_SIZE } from '@/domain/media/media-batch';
import { BASE_RECORDS, mergeRecords } from '@/tests/support/gate-fixtures';
import { prefetchPhotos } from './prefetch-photos';

const photoUrls = Array.from({ length: 2 * MAX_MEDIA_BATCH_SIZE }, (_, index) => `photo-${index}`);
const records = mergeRecords(BASE_RECORDS, {
  students: photoUrls.map((photoUrl) => buildStudent({ id: photoUrl, photoUrl })),
});

let mediaCache;
beforeEach(() => {
  mediaCache = { findUri: (url) => (url === photoUrls[0] ? 'file:///stored' : null), loadUri: jest.fn() };
});

it('downloads every photo that is not on the device', async () => {
  prefetchPhotos(mediaCache, records);
  await waitForNextTask();

  expect(mediaCache.loadUri.mock.calls.flat()).toEqual(photoUrls.slice(1));
});

it('starts no batch after it is cancelled', async () => {
  const cancelPrefetch = prefetchPhotos(mediaCache, records);

  cancelPrefetch();
  await waitForNextTask();

  expect(mediaCache.loadUri).toHaveBeenCalledTimes(MAX_MEDIA_BATCH_SIZE);
});
