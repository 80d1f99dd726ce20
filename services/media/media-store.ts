import type { Result } from '@/domain/commands/result';
import type { MediaFile, MediaKind, MimeType } from '@/domain/media/media';

/** Immutable files. A URL grants no access by itself. */
export interface MediaStore {
  /** The output is the file's URL. */
  put(
    kind: MediaKind,
    bytes: Uint8Array,
    mime: MimeType,
    onProgress?: (fraction: number) => void,
  ): Promise<Result<string>>;
  get(url: string): Promise<Result<MediaFile>>;
}
