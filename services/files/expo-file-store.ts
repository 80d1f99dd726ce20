import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './file-store';

// The cache directory is excluded from device backups, which must not contain photos of students.
function getDirectory(): Directory {
  return new Directory(Paths.cache, 'files');
}

export const expoFileStore: FileStore = {
  async findUri(fileName) {
    const file = new File(getDirectory(), fileName);
    return file.exists ? file.uri : null;
  },
  async writeFile(fileName, bytes) {
    getDirectory().create({ idempotent: true, intermediates: true });
    const file = new File(getDirectory(), fileName);
    file.write(bytes);
    return file.uri;
  },
  async deleteAllFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
  getByteCount: async (uri) => new File(uri).size,
  readBytes: (uri) => new File(uri).bytes(),
};
