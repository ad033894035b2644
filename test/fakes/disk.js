import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

/** Files in memory, as strict as a tablet's. Lower `capacity` to fill it. */
export function createDisk() {
  const contents = new Map();
  const folders = new Set(['/', '/documents', '/cache']);
  let writes = 0;

  const used = () =>
    [...contents.values()].reduce((sum, { bytes }) => sum + bytes.length, 0);

  function read(path) {
    if (!contents.has(path)) {
      throw new Error(`No such file: ${path}`);
    }
    return contents.get(path).bytes;
  }

  function requireFree(path) {
    if (!folders.has(posix.dirname(path)) || contents.has(path)) {
      throw new Error(`Cannot create ${path}`);
    }
  }

  function write(path, content) {
    requireFree(path);
    const whole = Buffer.from(content);
    const bytes = whole.subarray(0, Math.max(0, disk.capacity - used()));
    contents.set(path, { bytes, modifiedAt: (writes += 1) });
    if (bytes.length < whole.length) {
      throw new Error('No space left on device');
    }
  }

  const files = {
    exists: async path => contents.has(path),
    size: async path => read(path).length,
    freeSpace: async () => disk.capacity - used(),
    async makeFolder(path) {
      for (
        let folder = path;
        !folders.has(folder);
        folder = posix.dirname(folder)
      ) {
        folders.add(folder);
      }
    },
    async list(folder) {
      if (!folders.has(folder)) {
        throw new Error(`No such folder: ${folder}`);
      }
      return [...folders, ...contents.keys()]
        .filter(path => posix.dirname(path) === folder)
        .map(path => ({
          name: posix.basename(path),
          isFolder: folders.has(path),
          size: contents.get(path)?.bytes.length ?? 64,
          modifiedAt: contents.get(path)?.modifiedAt ?? 0,
        }));
    },
    async move(from, to) {
      read(from);
      requireFree(to);
      contents.set(to, contents.get(from));
      contents.delete(from);
    },
    async remove(path) {
      for (const paths of [contents, folders]) {
        [...paths.keys()]
          .filter(other => `${other}/`.startsWith(`${path}/`))
          .forEach(other => paths.delete(other));
      }
    },
    async open(path) {
      const bytes = read(path);
      let position = 0;
      return {
        read: async length =>
          new Uint8Array(bytes.subarray(position, (position += length))),
        close() {},
      };
    },
  };

  const disk = {
    capacity: 1e12,
    files,
    read,
    write,
    used,
    paths: (under = '/') =>
      [...contents.keys()].filter(path => path.startsWith(under)).sort(),
  };
  return disk;
}
