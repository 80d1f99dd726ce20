import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { hasErrorCode } from '@/services/error-code';
import type { FileStore } from '@/services/files/file-store';
import type { FilePicker, PhotoFormat, PhotoSource, PickResult } from './file-picker';

const MAX_WIDTH: Record<PhotoFormat, number> = { portrait: 480, page: 2000 };
const JPEG_QUALITY = 0.8;

/** Re-encoding converts HEIC, applies the EXIF orientation and removes the location. */
async function encodeJpeg(asset: ImagePickerAsset, format: PhotoFormat): Promise<string> {
  const context = ImageManipulator.manipulate(asset.uri);
  // The width is 0 when the system does not report it.
  if (asset.width === 0 || asset.width > MAX_WIDTH[format]) context.resize({ width: MAX_WIDTH[format] });
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

/** The native modules reject for missing hardware and for a file that cannot be read or decoded. */
function convertError(error: unknown): PickResult {
  // On Android 9 and earlier, launchCameraAsync also requests the storage permission.
  return { status: hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS') ? 'permissionDenied' : 'unavailable' };
}

export function createExpoFilePicker(files: FileStore): FilePicker {
  async function pickPhoto(source: PhotoSource, format: PhotoFormat): Promise<PickResult> {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'permissionDenied' };

    const options: ImagePickerOptions = {
      mediaTypes: ['images'],
      allowsEditing: format === 'portrait',
      aspect: [1, 1],
    };
    const { assets } = await (source === 'camera' ? launchCameraAsync(options) : launchImageLibraryAsync(options));
    if (!assets?.[0]) return { status: 'cancelled' };

    const uri = await encodeJpeg(assets[0], format);
    return { status: 'picked', file: { name: 'photo.jpg', uri, bytes: await files.readBytes(uri) } };
  }

  async function pickFile(mimeTypes: readonly string[], maxByteCount: number): Promise<PickResult> {
    // The copy has a file URI. Android's content URI can expire before it is read.
    const { assets } = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true });
    if (!assets?.[0]) return { status: 'cancelled' };

    const { name, uri } = assets[0];
    if ((await files.getByteCount(uri)) > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', file: { name, uri, bytes: await files.readBytes(uri) } };
  }

  return {
    pickPhoto: (source, format) => pickPhoto(source, format).catch(convertError),
    pickFile: (mimeTypes, maxByteCount) => pickFile(mimeTypes, maxByteCount).catch(convertError),
  };
}
