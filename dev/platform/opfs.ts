/** Paths over the browser's private file system, for the page and its workers. */
import { folderOf } from '../../src/services/paths';

export const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);

// A handle stands for a path, so it stays good if its folder is made again.
const folders = new Map<string, FileSystemDirectoryHandle>();

export async function folderAt(
  path: string,
  create = false,
): Promise<FileSystemDirectoryHandle> {
  let folder = create && path !== '' ? undefined : folders.get(path);
  folder ??=
    path === ''
      ? await navigator.storage.getDirectory()
      : await (
          await folderAt(folderOf(path), create)
        ).getDirectoryHandle(nameOf(path), { create });
  folders.set(path, folder);
  return folder;
}

export async function handleAt(
  path: string,
  create = false,
): Promise<FileSystemFileHandle> {
  return (await folderAt(folderOf(path))).getFileHandle(nameOf(path), {
    create,
  });
}

export async function fileAt(path: string): Promise<File> {
  return (await handleAt(path)).getFile();
}

/** Any number of workers may read one file at once. */
export async function openForReading(
  path: string,
): Promise<FileSystemSyncAccessHandle> {
  return (await handleAt(path)).createSyncAccessHandle({ mode: 'read-only' });
}

/** Makes a file from whatever `produce` appends. Only a worker may call it. */
export async function writeFile(
  path: string,
  produce: (append: (bytes: Uint8Array) => void) => unknown,
): Promise<void> {
  const output = await (await handleAt(path, true)).createSyncAccessHandle();
  try {
    await produce(bytes => {
      if (output.write(bytes) !== bytes.length) {
        throw new Error('The disk is full.');
      }
    });
  } finally {
    output.close();
  }
}
