import { createRefusal } from '@/domain/commands/result';
import { createMediaUrl, type MediaFile, validateMedia } from '@/domain/media/media';
import type { MediaStore } from '@/services/media/media-store';

export function createFakeMediaStore(): MediaStore {
  const fileByUrl = new Map<string, MediaFile>();
  return {
    async put(kind, bytes) {
      const validation = validateMedia(kind, bytes);
      if (!validation.isValid) return createRefusal(validation.reason);
      const url = createMediaUrl(`file-${fileByUrl.size}`);
      fileByUrl.set(url, { bytes: new Uint8Array(bytes), mime: validation.mime });
      return { isAccepted: true, output: url };
    },
    async get(url) {
      const file = fileByUrl.get(url);
      return file ? { isAccepted: true, output: file } : createRefusal('fileNotFound');
    },
  };
}
