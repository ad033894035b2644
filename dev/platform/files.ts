import { transfer } from 'comlink';
import type { FileStore, FolderItem } from '../../src/platform/files';
import { folderOf } from '../../src/services/paths';
import { fileEngine } from './engines';
import { fileAt, folderAt, handleAt, nameOf } from './opfs';

declare global {
  interface FileSystemFileHandle {
    createSyncAccessHandle(options: {
      mode: 'read-only';
    }): Promise<FileSystemSyncAccessHandle>;
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

function ifMissing<T>(value: T) {
  return (error: unknown) => {
    if (error instanceof DOMException && error.name === 'NotFoundError') {
      return value;
    }
    throw error;
  };
}

export const files: FileStore = {
  documentsFolder: '/documents',
  cacheFolder: '/cache',
  exists: path => handleAt(path).then(() => true, ifMissing(false)),
  size: async path => (await fileAt(path)).size,
  async makeFolder(path) {
    await folderAt(path, true);
  },
  async list(folder) {
    const items: FolderItem[] = [];
    for await (const handle of (await folderAt(folder)).values()) {
      const file =
        handle instanceof FileSystemFileHandle
          ? await handle.getFile().catch(ifMissing(null))
          : null;
      items.push({
        name: handle.name,
        isFolder: handle.kind === 'directory',
        size: file?.size ?? 0,
        modifiedAt: file?.lastModified ?? 0,
      });
    }
    return items;
  },
  async move(from, to) {
    const [source, folder, isTaken] = await Promise.all([
      handleAt(from),
      folderAt(folderOf(to)),
      files.exists(to),
    ]);
    if (isTaken) {
      throw new Error(`${to} exists already.`);
    }
    await source.move(folder, nameOf(to));
  },
  remove: path =>
    folderAt(folderOf(path))
      .then(folder => folder.removeEntry(nameOf(path), { recursive: true }))
      .catch(ifMissing(undefined)),
  // Not by the file's byte stream, where a read now and then never ends.
  async open(path) {
    const file = await fileAt(path);
    let position = 0;
    return {
      async read(length, spent) {
        const at = position;
        position += length;
        return spent?.length === length
          ? fileEngine.readInto(transfer(spent, [spent.buffer]), path, at)
          : new Uint8Array(await file.slice(at, at + length).arrayBuffer());
      },
      close() {},
    };
  },
  async freeSpace() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  uri: path => `${location.origin}/stored${path}`,
};

/** Resolves once `public/stored-files.js` answers this page's requests. */
export async function serveStoredFiles(): Promise<void> {
  const { serviceWorker } = navigator;
  if (!serviceWorker.controller) {
    const claimed = new Promise(resolve =>
      serviceWorker.addEventListener('controllerchange', resolve),
    );
    await serviceWorker.register('/stored-files.js');
    (await serviceWorker.ready).active?.postMessage('claim');
    await claimed;
  }
}
