import { unzipSync } from 'fflate';
import { PNG } from 'pngjs';
import { UnreadableFile } from '../../src/rules/faults';
import { file, pageImage } from '../support/comics';

// ZIP is real here. A RAR or a PDF is its signature and then a description;
// the Chromium tests read real ones.

/** Each entry is `{ name, page }`, and may override what is listed of it. */
export const describedRar = (name, entries, isSolid = false) =>
  file(name, `Rar!${JSON.stringify({ entries, isSolid })}`);

export const describedPdf = (name, description) =>
  file(name, `%PDF${JSON.stringify({ name, ...description })}`);

function orDamaged(read) {
  try {
    return read();
  } catch {
    throw new UnreadableFile('damaged');
  }
}

export function createFormats(disk) {
  function describe(path) {
    const bytes = disk.read(path);
    return orDamaged(() => JSON.parse(bytes.subarray(4)));
  }

  function unzip(path, filter) {
    const bytes = new Uint8Array(disk.read(path));
    return orDamaged(() => unzipSync(bytes, { filter }));
  }

  const cbz = {
    async list(path) {
      const entries = [];
      unzip(path, ({ name, originalSize: size }) => {
        entries.push({
          index: entries.length,
          name,
          size,
          isFolder: name.endsWith('/'),
          isEncrypted: false,
        });
      });
      return { entries, isSolid: false };
    },
    extract: async (path, { name }, target) =>
      disk.write(target, unzip(path, entry => entry.name === name)[name]),
    async close() {},
  };

  const cbr = {
    async list(path) {
      const { entries, isSolid } = describe(path);
      return {
        isSolid,
        entries: entries.map((entry, index) => ({
          index,
          size: 100,
          isFolder: false,
          isEncrypted: false,
          ...entry,
        })),
      };
    },
    async extract(path, { index }, target) {
      const { page } = describe(path).entries[index];
      if (!page) {
        throw new UnreadableFile('damaged');
      }
      disk.write(target, pageImage(page));
    },
    async close() {},
  };

  const pdf = {
    async countPages(path) {
      const { isLocked, pageCount } = describe(path);
      if (isLocked) {
        throw new UnreadableFile('locked-pdf');
      }
      return pageCount;
    },
    async renderPage(path, index, _maxEdge, target) {
      describe(path);
      disk.write(target, pageImage(index + 1));
    },
    async close() {},
  };

  const images = {
    /** Writes what was asked for in place of the pixels. */
    async cut(source, cuts, format) {
      PNG.sync.read(disk.read(source));
      cuts.forEach(({ target, ...cut }) =>
        disk.write(target, JSON.stringify({ ...cut, format })),
      );
    },
  };

  return { cbz, cbr, pdf, images };
}
