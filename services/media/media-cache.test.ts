import { createFakeFileStore } from '@/dev/fakes/fake-file-store';
import { createFakeMediaStore } from '@/dev/fakes/fake-media-store';
import { createMediaCache } from './media-cache';

let files, mediaStore, url;

beforeEach(async () => {
  files = createFakeFileStore();
  mediaStore = createFakeMediaStore();
  url = (await mediaStore.put('photo', new Uint8Array([0xff, 0xd8, 0xff]), 'image/jpeg')).output;
  jest.spyOn(mediaStore, 'get');
});

it('downloads once for concurrent loads', async () => {
  const cache = createMediaCache(mediaStore, files);

  await Promise.all([cache.loadUri(url), cache.loadUri(url)]);

  expect(mediaStore.get).toHaveBeenCalledTimes(1);
});

it('makes no request after a restart', async () => {
  await createMediaCache(mediaStore, files).loadUri(url);
  mediaStore.get.mockClear();

  await createMediaCache(mediaStore, files).loadUri(url);

  expect(mediaStore.get).not.toHaveBeenCalled();
});

it('discards a download that finishes after a sign-out', async () => {
  const cache = createMediaCache(mediaStore, files);
  const load = cache.loadUri(url);

  await cache.clear();

  expect(await load).toMatchObject({ reason: 'sessionEnded' });
});
