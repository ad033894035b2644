import {
  BlobReader,
  configure,
  ERR_UNSUPPORTED_COMPRESSION,
  ERR_SPLIT_ZIP_FILE,
  ZipReader,
} from '@zip.js/zip.js';
import { type Fault, messageOf, UnreadableFile } from '../../src/rules/faults';
import { MEGABYTE } from '../../src/rules/limits';
import { fileAt } from '../platform/opfs';
import { exposeArchives } from './archiveEngine';

configure({ useWebWorkers: false, chunkSize: 4 * MEGABYTE });

const FAULTS: Record<string, Fault> = {
  [ERR_UNSUPPORTED_COMPRESSION]: 'compression',
  [ERR_SPLIT_ZIP_FILE]: 'split',
};

function refuse(error: unknown): never {
  throw new UnreadableFile(FAULTS[messageOf(error)] ?? 'damaged');
}

exposeArchives(async path => {
  const zip = new ZipReader(new BlobReader(await fileAt(path)), {
    checkSignature: true,
  });
  const entries = await zip.getEntries().catch(refuse);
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
