import {
  BlobReader,
  configure,
  ERR_SPLIT_ZIP_FILE,
  ZipReader,
} from '@zip.js/zip.js';
import { messageOf, UnreadableFile } from '../../src/rules/faults';
import { MEGABYTE } from '../../src/rules/limits';
import { fileAt } from '../platform/opfs';
import { exposeArchives } from './archiveEngine';

configure({ useWebWorkers: false, chunkSize: 4 * MEGABYTE });

/** Stored, Deflate and Deflate64. */
const READABLE_METHODS = [0, 8, 9];

function refuse(error: unknown): never {
  throw new UnreadableFile(
    messageOf(error) === ERR_SPLIT_ZIP_FILE ? 'split' : 'damaged',
  );
}

exposeArchives(async path => {
  const zip = new ZipReader(new BlobReader(await fileAt(path)), {
    checkCrc32: true,
  });
  const entries = await zip.getEntries().catch(refuse);
  if (
    entries.some(entry => !READABLE_METHODS.includes(entry.compressionMethod))
  ) {
    throw new UnreadableFile('compression');
  }
  return {
    list: () => ({
      isSolid: false,
      entries: entries.map((entry, index) => ({
        index,
        name: entry.filename,
        size: entry.uncompressedSize,
        isFolder: entry.directory,
        isEncrypted: entry.encrypted,
      })),
    }),
    async extract(index, append) {
      const entry = entries[index];
      if (!entry || entry.directory) {
        throw new UnreadableFile('damaged');
      }
      await entry.getData(new WritableStream({ write: append })).catch(refuse);
    },
    close: () => zip.close(),
  };
});
