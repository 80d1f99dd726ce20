import { clear, createStore, delMany, get, keys, set } from 'idb-keyval';
import { detectMimeType } from '@/domain/media/media';
import type { FileStore } from '@/services/files/file-store';
import type { SecureStorage } from '@/services/secure-storage/secure-storage';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';

// Each tab is one device: its databases are named after an id that survives a reload.
const deviceId = sessionStorage.getItem('deviceId') ?? crypto.randomUUID();
sessionStorage.setItem('deviceId', deviceId);

const valueStore = createStore(`values-${deviceId}`, 'values');
const fileStore = createStore(`files-${deviceId}`, 'files');

export const browserStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, valueStore)) ?? null,
  setItem: (key, value) => set(key, value, valueStore),
  listKeys: async (prefix) => (await keys<string>(valueStore)).filter((key) => key.startsWith(prefix)),
  removeItems: (removedKeys) => delMany([...removedKeys], valueStore),
};

export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => sessionStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => sessionStorage.setItem(`secure:${key}`, value),
};

export function createObjectUrl(bytes: Uint8Array): string {
  return URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: detectMimeType(bytes) ?? '' }));
}

export const browserFileStore: FileStore = {
  async findUri(fileName) {
    const bytes = await get<Uint8Array>(fileName, fileStore);
    return bytes ? createObjectUrl(bytes) : null;
  },
  async writeFile(fileName, bytes) {
    await set(fileName, bytes, fileStore);
    return createObjectUrl(bytes);
  },
  deleteAllFiles: () => clear(fileStore),
  getByteCount: async (uri) => (await (await fetch(uri)).blob()).size,
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
};
