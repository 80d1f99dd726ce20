import type { FileStore } from '@/services/files/file-store';

export function createFakeFileStore(): FileStore {
  const bytesByUri = new Map<string, Uint8Array>();
  const getUri = (fileName: string): string => `file:///fake/${fileName}`;

  async function readBytes(uri: string): Promise<Uint8Array> {
    const bytes = bytesByUri.get(uri);
    if (!bytes) throw new Error(`No file has the uri "${uri}"`);
    return bytes;
  }

  return {
    readBytes,
    getByteCount: async (uri) => (await readBytes(uri)).length,
    findUri: async (fileName) => (bytesByUri.has(getUri(fileName)) ? getUri(fileName) : null),
    async writeFile(fileName, bytes) {
      bytesByUri.set(getUri(fileName), bytes);
      return getUri(fileName);
    },
    deleteAllFiles: async () => bytesByUri.clear(),
  };
}
