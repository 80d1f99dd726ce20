import DataLoader from 'dataloader';
import { z } from 'zod';
import { createRefusal, createResultSchema, type Result } from '@/domain/commands/result';
import { detectMimeType, getMediaId, type MediaFile, mediaUrlSchema, validateMedia } from '@/domain/media/media';
import { decodeMediaBatch, MAX_MEDIA_BATCH_SIZE } from '@/domain/media/media-batch';
import { MINUTE_MS } from '@/domain/time/duration';
import type { HttpClient } from '@/services/api/http-client';
import type { MediaStore } from './media-store';

const REQUEST_CONFIG = { url: 'handleMediaRequest', timeout: 2 * MINUTE_MS };

const BATCH_WINDOW_MS = 15;

const uploadResultSchema = createResultSchema(mediaUrlSchema);
const arrayBufferSchema = z.custom<ArrayBuffer>(
  (value) => typeof value === 'object' && value !== null && 'byteLength' in value,
);

export function createHttpMediaStore(httpClient: HttpClient): MediaStore {
  async function downloadFiles(urls: readonly string[]): Promise<Result<MediaFile>[]> {
    const response = await httpClient.sendRequest({
      ...REQUEST_CONFIG,
      params: { ids: urls.map(getMediaId).join() },
      responseType: 'arraybuffer',
    });
    if (!response.isAccepted) return urls.map(() => response);

    // axios gives an ArrayBuffer on a device and a Buffer in Node.
    const body = new Uint8Array(arrayBufferSchema.parse(response.output)).buffer;
    const results = decodeMediaBatch(body).map((bytes): Result<MediaFile> => {
      const mime = detectMimeType(bytes);
      return mime ? { isAccepted: true, output: { bytes, mime } } : createRefusal('fileNotFound');
    });
    if (results.length === 0) return urls.map(() => createRefusal('serverError'));
    // The server ends a response at its size limit.
    return results.length < urls.length ? [...results, ...(await downloadFiles(urls.slice(results.length)))] : results;
  }

  // The photos of one screen, or of one step of a gate's prefetch, share one request.
  const downloads = new DataLoader(downloadFiles, {
    cache: false,
    maxBatchSize: MAX_MEDIA_BATCH_SIZE,
    batchScheduleFn: (dispatch) => setTimeout(dispatch, BATCH_WINDOW_MS),
  });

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

    get: (url) => downloads.load(url),
  };
}
