/** The app's private files. */
export interface FileStore {
  findUri(fileName: string): Promise<string | null>;
  /** Returns the file's URI. */
  writeFile(fileName: string, bytes: Uint8Array): Promise<string>;
  deleteAllFiles(): Promise<void>;
  /** `uri` may also come from a picker. */
  getByteCount(uri: string): Promise<number>;
  readBytes(uri: string): Promise<Uint8Array>;
}
