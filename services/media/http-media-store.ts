import { z } from 'zod';
import { createRefusal, createResultSchema } from '@/domain/commands/result';
import { detectMimeType, getMediaId, mediaUrlSchema, validateMedia } from '@/domain/media/media';
import { MINUTE_MS } from '@/domain/time/duration';
import type { HttpClient } from '@/services/api/http-client';
import type { MediaStore } from './media-store';

const REQUEST_CONFIG = { url: 'handleMediaRequest', timeout: 2 * MINUTE_MS };

const uploadResultSchema = createResultSchema(mediaUrlSchema);
const arrayBufferSchema = z.custom<ArrayBuffer>(
  (value) => typeof value === 'object' && value !== null && 'byteLength' in value,
);

export function createHttpMediaStore(httpClient: HttpClient): MediaStore {
  return {
    async put(kind, bytes, mime, onProgress) {
      const validation = validateMedia(kind, bytes);
      if (!validation.isValid) return createRefusal(validation.reason);

      const response = await httpClient.sendRequest({
        ...REQUEST_CONFIG,
        method: 'POST',
        params: { kind },
        headers: { 'Content-Type': mime },
        // axios sends the whole underlying buffer of a view, so the bytes are copied into their own.
        data: new Uint8Array(bytes).buffer,
        onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
      });
      if (!response.isAccepted) return response;
      return uploadResultSchema.safeParse(response.output).data ?? createRefusal('serverError');
    },

    async get(url) {
      const response = await httpClient.sendRequest({
        ...REQUEST_CONFIG,
        params: { id: getMediaId(url) },
        responseType: 'arraybuffer',
      });
      if (!response.isAccepted) return response.reason === 'notFound' ? createRefusal('fileNotFound') : response;

      const bytes = new Uint8Array(arrayBufferSchema.parse(response.output));
      const mime = detectMimeType(bytes);
      return mime ? { isAccepted: true, output: { bytes, mime } } : createRefusal('serverError');
    },
  };
}
