import sharingModule from '@/node_modules/expo-sharing/build/src/SharingNativeModule';
import { Share } from 'react-native';
import viewShotModule from 'react-native-view-shot/src/RNViewShot';
import { createFakeFileStore } from '@/dev/fakes/fake-file-store';
import { createExpoSharing } from './expo-sharing';

jest.mock('@/node_modules/expo-sharing/build/src/SharingNativeModule', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot/src/RNViewShot', () => ({ captureRef: jest.fn() }));

const BYTES = new Uint8Array([1, 2, 3]);
const VIEW_TAG = 7;

const files = createFakeFileStore();
const sharing = createExpoSharing(files);

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

it('shares a written file with its MIME type', async () => {
  await sharing.shareFile('log.csv', BYTES, 'text/csv');

  expect(sharingModule.shareAsync).toHaveBeenCalledWith(await files.findUri('log.csv'), { mimeType: 'text/csv' });
});

it('shares a view as a PNG file', async () => {
  viewShotModule.captureRef.mockImplementation(async (_, { format }) => `file:///cache/snapshot.${format}`);

  await sharing.shareView(VIEW_TAG);

  expect(sharingModule.shareAsync).toHaveBeenCalledWith('file:///cache/snapshot.png', { mimeType: 'image/png' });
});

it('shares text as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('Your key is 123456');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Your key is 123456' });
});

it('rejects when the share sheet cannot open', async () => {
  sharingModule.shareAsync.mockRejectedValue(new Error('Failed to share the file'));

  await expect(sharing.shareFile('log.csv', BYTES, 'text/csv')).rejects.toThrow('Failed to share the file');
});

it('resolves when iOS never reports a cancelled action', async () => {
  sharingModule.shareAsync.mockReturnValue(new Promise(() => undefined));
  const onResolved = jest.fn();

  void sharing.shareFile('log.csv', BYTES, 'text/csv').then(onResolved);
  await jest.runAllTimersAsync();

  expect(onResolved).toHaveBeenCalled();
});
