import { createRefusal, type Result } from '@/domain/commands/result';
import { getMediaId } from '@/domain/media/media';
import type { FileStore } from '@/services/files/file-store';
import type { MediaStore } from './media-store';

/** Keeps downloaded files on the device, so that photos display without a request. */
export interface MediaCache {
  /** Returns the local URI of `url` when this process has already resolved it. */
  findUri(url: string): string | null;
  /** The output is the local URI. Downloads the file only when it is not on the device. */
  loadUri(url: string): Promise<Result<string>>;
  clear(): Promise<void>;
}

export function createMediaCache(mediaStore: MediaStore, files: FileStore): MediaCache {
  const uriByUrl = new Map<string, string>();
  const pendingByUrl = new Map<string, Promise<Result<string>>>();

  async function downloadFile(url: string): Promise<Result<string>> {
    const download = await mediaStore.get(url);
    if (!download.isAccepted) return download;
    // `clear` empties pendingByUrl. A download that outlives it must not write the previous account's file.
    if (!pendingByUrl.has(url)) return createRefusal('sessionEnded');
    return { isAccepted: true, output: await files.writeFile(getMediaId(url), download.output.bytes) };
  }

  async function resolveUri(url: string): Promise<Result<string>> {
    const storedUri = uriByUrl.get(url) ?? (await files.findUri(getMediaId(url)));
    const result: Result<string> = storedUri ? { isAccepted: true, output: storedUri } : await downloadFile(url);
    if (result.isAccepted) uriByUrl.set(url, result.output);
    return result;
  }

  return {
    findUri: (url) => uriByUrl.get(url) ?? null,
    loadUri(url) {
      const pending =
        pendingByUrl.get(url) ??
        resolveUri(url)
          .catch(() => createRefusal('storageFull'))
          .finally(() => pendingByUrl.delete(url));
      pendingByUrl.set(url, pending);
      return pending;
    },
    async clear() {
      uriByUrl.clear();
      pendingByUrl.clear();
      await files.deleteAllFiles();
    },
  };
}
