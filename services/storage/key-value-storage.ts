/** Keep each value under 1 MB: Android cannot read back a value over 2 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
  removeItems(keys: readonly string[]): Promise<void>;
}
