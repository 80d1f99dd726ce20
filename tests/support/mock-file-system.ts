// An in-memory replacement for the native module of expo-file-system. It throws where the Kotlin and Swift sources do.

export const disk = {
  bytesByUri: new Map<string, Uint8Array>(),
  directoryUris: new Set<string>(),
  freeByteCount: Infinity,
  reset() {
    disk.bytesByUri.clear();
    disk.directoryUris.clear();
    disk.freeByteCount = Infinity;
  },
};

class FileSystemFile {
  constructor(public uri: string) {}

  get exists() {
    return disk.bytesByUri.has(this.uri);
  }

  get size() {
    return disk.bytesByUri.get(this.uri)?.length ?? null;
  }

  validatePath() {}

  async bytes() {
    if (!this.exists) throw new Error(`ENOENT: ${this.uri}`);
    return disk.bytesByUri.get(this.uri);
  }

  write(bytes: Uint8Array) {
    if (!disk.directoryUris.has(this.uri.replace(/[^/]+$/, ''))) throw new Error(`ENOENT: ${this.uri}`);
    disk.bytesByUri.set(this.uri, bytes.slice(0, disk.freeByteCount));
    if (bytes.length > disk.freeByteCount) throw new Error(`ENOSPC: ${this.uri}`);
  }

  move(destination: FileSystemFile) {
    if (destination.exists) throw new Error(`EEXIST: ${destination.uri}`);
    disk.bytesByUri.set(destination.uri, disk.bytesByUri.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    if (!disk.bytesByUri.delete(this.uri)) throw new Error(`ENOENT: ${this.uri}`);
  }
}

class FileSystemDirectory {
  uri: string;

  constructor(uri: string) {
    this.uri = uri.replace(/\/?$/, '/');
  }

  get exists() {
    return disk.directoryUris.has(this.uri);
  }

  validatePath() {}

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`EEXIST: ${this.uri}`);
    disk.directoryUris.add(this.uri);
  }

  delete() {
    if (!disk.directoryUris.delete(this.uri)) throw new Error(`ENOENT: ${this.uri}`);
    for (const uri of disk.bytesByUri.keys()) if (uri.startsWith(this.uri)) disk.bytesByUri.delete(uri);
  }
}

export default {
  cacheDirectory: 'file:///cache/',
  documentDirectory: 'file:///document/',
  FileSystemDirectory,
  FileSystemFile,
};
