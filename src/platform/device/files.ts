import type * as Fs from '@dr.pogodin/react-native-fs';
import type * as ExpoFiles from 'expo-file-system';
import type { FileStore } from '../files';
import { uriOf } from './fileUri';

export function createFileStore(
  fs: typeof Fs,
  { File, FileMode }: Pick<typeof ExpoFiles, 'File' | 'FileMode'>,
): FileStore {
  return {
    documentsFolder: fs.DocumentDirectoryPath,
    cacheFolder: fs.CachesDirectoryPath,
    exists: path => fs.exists(path),
    size: async path => (await fs.stat(path)).size,
    makeFolder: path => fs.mkdir(path),
    list: async folder =>
      (await fs.readDir(folder)).map(item => ({
        name: item.name,
        isFolder: item.isDirectory(),
        size: item.size,
        modifiedAt: item.mtime?.getTime() ?? 0,
      })),
    async move(from, to) {
      // Android would overwrite it.
      if (await fs.exists(to)) {
        throw new Error(`${to} exists already.`);
      }
      await fs.moveFile(from, to);
    },
    remove: path =>
      fs.unlink(path).catch(async error => {
        // Each system has its own code for a missing file.
        if (await fs.exists(path)) {
          throw error;
        }
      }),
    // react-native-fs reads through base64, and on Android not past 2 GiB.
    async open(path) {
      const handle = new File(uriOf(path)).open(FileMode.ReadOnly);
      return {
        read: async length => handle.readBytes(length),
        close: () => handle.close(),
      };
    },
    freeSpace: async () => (await fs.getFSInfo()).freeSpace,
    uri: uriOf,
  };
}
