import ExpoDocumentPicker from 'expo-document-picker/build/ExpoDocumentPicker';
import ExpoImageManipulator from 'expo-image-manipulator/src/NativeImageManipulatorModule';
import ExponentImagePicker from 'expo-image-picker/build/ExponentImagePicker';
import { createFakeFileStore } from '@/dev/fakes/fake-file-store';
import { createExpoFilePicker } from './expo-file-picker';

jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => ({ manipulate: jest.fn() }));
jest.mock('expo-image-picker/build/ExponentImagePicker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const { getDocumentAsync } = ExpoDocumentPicker;
const { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } = ExponentImagePicker;

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff]);
const CANCELLED = { canceled: true, assets: null };

const files = createFakeFileStore();
const picker = createExpoFilePicker(files);

beforeEach(() => {
  jest.resetAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('pickPhoto', () => {
  function mockHeicPhoto(width) {
    const saveAsync = async ({ format }) => ({ uri: await files.writeFile(`photo.${format}`, JPEG_BYTES) });
    const context = { resize: jest.fn(), renderAsync: async () => ({ saveAsync }) };
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///photo.heic', width }] });
    ExpoImageManipulator.manipulate.mockReturnValue(context);
    return context;
  }

  it('re-encodes a HEIC photo as JPEG', async () => {
    mockHeicPhoto(300);

    expect(await picker.pickPhoto('gallery', 'portrait')).toMatchObject({
      file: { uri: expect.stringMatching(/\.jpeg$/), bytes: JPEG_BYTES },
    });
  });

  it('reduces a large portrait', async () => {
    const { resize } = mockHeicPhoto(4000);

    await picker.pickPhoto('gallery', 'portrait');

    expect(resize).toHaveBeenCalledWith({ width: 480 });
  });

  it('reports a camera permission that is permanently denied', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    expect(await picker.pickPhoto('camera', 'portrait')).toEqual({ status: 'permissionDenied' });
  });

  it('reports a storage permission that is denied on Android 9', async () => {
    launchCameraAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }));

    expect(await picker.pickPhoto('camera', 'portrait')).toEqual({ status: 'permissionDenied' });
  });

  it('reports a device with no camera', async () => {
    launchCameraAsync.mockRejectedValue(new Error('Camera not available'));

    expect(await picker.pickPhoto('camera', 'portrait')).toEqual({ status: 'unavailable' });
  });

  it('reports a cancelled picker', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED);

    expect(await picker.pickPhoto('gallery', 'portrait')).toEqual({ status: 'cancelled' });
  });
});

describe('pickFile', () => {
  beforeEach(async () => {
    const copyUri = await files.writeFile('note.jpg', JPEG_BYTES);
    getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => ({
      canceled: false,
      assets: [{ name: 'note.jpg', uri: copyToCacheDirectory ? copyUri : 'content://documents/1' }],
    }));
  });

  it('reads the copy of a content URI', async () => {
    expect(await picker.pickFile(['image/*'], 3)).toMatchObject({ file: { bytes: JPEG_BYTES } });
  });

  it('refuses a file above maxByteCount', async () => {
    expect(await picker.pickFile(['image/*'], 2)).toEqual({ status: 'tooLarge' });
  });

  it('reports a cancelled picker', async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED);

    expect(await picker.pickFile(['image/*'], 3)).toEqual({ status: 'cancelled' });
  });
});
