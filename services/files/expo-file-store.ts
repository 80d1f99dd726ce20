import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileStore } from './file-store';

// Backups must not contain photos of students. iOS excludes the cache directory, and the Android app has backups off.
// Android can empty the cache directory while the app runs, which would leave an offline gate without photos.
function getDirectory(): Directory {
  return new Directory(Platform.OS === 'android' ? Paths.document : Paths.cache, 'files');
}

export const expoFileStore: FileStore = {
  async findUri(fileName) {
    const file = new File(getDirectory(), fileName);
    return file.exists ? file.uri : null;
  },
  async writeFile(fileName, bytes) {
    const directory = getDirectory();
    directory.create({ idempotent: true, intermediates: true });
    // File.write is not atomic, and findUri must never return a file that a full disk truncated.
    const temporaryFile = new File(directory, 'write.tmp');
    temporaryFile.write(bytes);
    const file = new File(directory, fileName);
    if (file.exists) file.delete();
    temporaryFile.move(file);
    return file.uri;
  },
  async deleteAllFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
  getByteCount: async (uri) => new File(uri).size,
  readBytes: async (uri) => new File(uri).bytes(),
};
