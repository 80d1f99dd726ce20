import { MEGABYTE } from '@/domain/media/media';
import type { SecureStorage } from '@/services/secure-storage/secure-storage';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';

export function createFakeStorage(): KeyValueStorage & SecureStorage {
  const valueByKey = new Map<string, string>();
  return {
    getItem: async (key) => valueByKey.get(key) ?? null,
    async setItem(key, value) {
      const byteCount = new TextEncoder().encode(value).length;
      if (byteCount > MEGABYTE)
        throw new Error(`The value of key "${key}" has ${byteCount} bytes, above the 1 MB limit`);
      valueByKey.set(key, value);
    },
    listKeys: async (prefix) => [...valueByKey.keys()].filter((key) => key.startsWith(prefix)),
    removeItems: async (keys) => keys.forEach((key) => valueByKey.delete(key)),
  };
}
