import { Platform } from 'react-native';
import { disk } from '@/tests/support/mock-file-system';
import { expoFileStore } from './expo-file-store';

jest.mock('@/node_modules/expo-file-system/src/ExpoFileSystem', () =>
  jest.requireActual('@/tests/support/mock-file-system'),
);

const BYTES = new Uint8Array([1, 2, 3]);

beforeEach(() => disk.reset());

it('reads back a written file', async () => {
  await expoFileStore.writeFile('photo', BYTES);

  expect(await expoFileStore.readBytes(await expoFileStore.findUri('photo'))).toEqual(BYTES);
});

it('finds no URI before the first write', async () => {
  expect(await expoFileStore.findUri('photo')).toBeNull();
});

it('writes to the cache directory on iOS and to the document directory on Android', async () => {
  expect(await expoFileStore.writeFile('photo', BYTES)).toBe(
    Platform.select({ ios: 'file:///cache/files/photo', android: 'file:///document/files/photo' }),
  );
});

it('replaces a file with the same name', async () => {
  await expoFileStore.writeFile('log.csv', BYTES);

  const uri = await expoFileStore.writeFile('log.csv', new Uint8Array([9]));

  expect(await expoFileStore.readBytes(uri)).toEqual(new Uint8Array([9]));
});

it('finds no URI for a file that a full disk truncated', async () => {
  disk.freeByteCount = BYTES.length - 1;

  await expect(expoFileStore.writeFile('photo', BYTES)).rejects.toThrow('ENOSPC');

  expect(await expoFileStore.findUri('photo')).toBeNull();
});

it('deletes every written file', async () => {
  await expoFileStore.writeFile('photo', BYTES);

  await expoFileStore.deleteAllFiles();

  expect(disk.bytesByUri.size).toBe(0);
});

it('resolves deleteAllFiles before the first write', async () => {
  await expect(expoFileStore.deleteAllFiles()).resolves.toBeUndefined();
});

describe.each([
  'file:///cache/DocumentPicker/Permiso%20de%20Sof%C3%ADa.pdf',
  'content://com.android.providers.media.documents/document/image%3A42',
])('the picked file %s', (uri) => {
  beforeEach(() => disk.bytesByUri.set(uri, BYTES));

  it('has a byte count', async () => {
    expect(await expoFileStore.getByteCount(uri)).toBe(BYTES.length);
  });

  it('is readable', async () => {
    expect(await expoFileStore.readBytes(uri)).toEqual(BYTES);
  });
});
