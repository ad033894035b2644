import type { PlatformServices } from '../platform';
import type { FileStore, FolderItem } from '../platform/files';
import { MAX_CACHE_BYTES } from '../rules/limits';
import { folderOf } from './paths';
import { createSerial, ignore } from './tasks';

/** Files that can be made again. A key is `<comic id>/<file name>`. */
export interface PageCache {
  /** The path of a cached file. If it is not there, `write` makes it first. */
  obtain(
    key: string,
    write: (target: string) => Promise<void>,
  ): Promise<string>;
  /** The same for files that are made together, all of one comic. */
  obtainAll(
    keys: readonly string[],
    write: (targetOf: (key: string) => string) => Promise<void>,
  ): Promise<string[]>;
  /** Removes one file by its key, or all of a comic's by its id. */
  remove(keyOrComicId: string): Promise<void>;
  size(): Promise<number>;
  /** Empties the cache, and gives the bytes freed. */
  clear(): Promise<number>;
}

async function filesUnder(
  files: FileStore,
  root: string,
): Promise<FolderItem[]> {
  // The system may purge any folder between two calls.
  const list = (folder: string) => files.list(folder).catch(() => []);
  const found: FolderItem[] = [];
  for (const comic of await list(root)) {
    for (const item of await list(`${root}/${comic.name}`)) {
      found.push({ ...item, name: `${comic.name}/${item.name}` });
    }
  }
  return found;
}

const sizeOf = (items: FolderItem[]) =>
  items.reduce((sum, item) => sum + item.size, 0);

/** Trimming leaves this much of the limit in use, so that it is seldom needed. */
const TRIMMED_SHARE = 0.9;

export function createPageCache(
  platform: Pick<PlatformServices, 'files' | 'newId'>,
  maxBytes = MAX_CACHE_BYTES,
): PageCache {
  const { files } = platform;
  const root = `${files.cacheFolder}/pages`;
  const pathOf = (key: string) => `${root}/${key}`;
  const accounting = createSerial();
  /** Never less than the true size: only a count of the folder lowers it. */
  let usedAtMost = Infinity;

  async function account(newKey: string) {
    usedAtMost += await files.size(pathOf(newKey));
    if (usedAtMost <= maxBytes) {
      return;
    }
    const items = await filesUnder(files, root);
    usedAtMost = sizeOf(items);
    for (const item of items.sort((a, b) => a.modifiedAt - b.modifiedAt)) {
      if (usedAtMost > maxBytes * TRIMMED_SHARE && item.name !== newKey) {
        await files.remove(pathOf(item.name));
        usedAtMost -= item.size;
      }
    }
  }

  const size = async () => sizeOf(await filesUnder(files, root));

  async function findOrWrite(
    keys: readonly string[],
    write: (targetOf: (key: string) => string) => Promise<void>,
  ) {
    const paths = keys.map(pathOf);
    const found = await Promise.all(paths.map(path => files.exists(path)));
    if (found.every(Boolean)) {
      return paths;
    }
    const attempt = platform.newId();
    const partialOf = (key: string) => `${pathOf(key)}.${attempt}.tmp`;
    try {
      await files.makeFolder(folderOf(paths[0] ?? root));
      await write(partialOf);
      for (const [index, key] of keys.entries()) {
        await (found[index]
          ? files.remove(partialOf(key))
          : files.move(partialOf(key), pathOf(key)));
        accounting(() => account(key)).catch(ignore);
      }
    } catch (error) {
      await Promise.allSettled(keys.map(key => files.remove(partialOf(key))));
      throw error;
    }
    return paths;
  }

  // Two callers that each walked a solid archive would keep restarting it.
  const underWay = new Map<string, Promise<string[]>>();
  const obtainAll: PageCache['obtainAll'] = (keys, write) => {
    const name = keys.join();
    const paths =
      underWay.get(name) ??
      findOrWrite(keys, write).finally(() => underWay.delete(name));
    underWay.set(name, paths);
    return paths;
  };

  return {
    async obtain(key, write) {
      await obtainAll([key], targetOf => write(targetOf(key)));
      return pathOf(key);
    },
    obtainAll,
    remove: keyOrComicId => files.remove(pathOf(keyOrComicId)),
    size: () => accounting(size),
    clear: () =>
      accounting(async () => {
        const freed = await size();
        await files.remove(root);
        return freed;
      }),
  };
}
