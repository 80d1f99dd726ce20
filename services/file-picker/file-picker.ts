export interface PickedFile {
  name: string;
  uri: string;
  bytes: Uint8Array;
}

export type PickResult =
  { status: 'picked'; file: PickedFile } | { status: 'cancelled' | 'permissionDenied' | 'tooLarge' | 'unavailable' };

export type PhotoSource = 'camera' | 'gallery';

/** A `portrait` is small and square. A `page` keeps enough resolution to read text. */
export type PhotoFormat = 'portrait' | 'page';

export interface FilePicker {
  /** The file is always an upright JPEG. */
  pickPhoto(source: PhotoSource, format: PhotoFormat): Promise<PickResult>;
  /** Checks `maxByteCount` before reading the file. */
  pickFile(mimeTypes: readonly string[], maxByteCount: number): Promise<PickResult>;
}
