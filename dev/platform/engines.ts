import { wrap } from 'comlink';
import type { ArchiveReader } from '../../src/platform/archive';
import '../workers/carryFaults';
import type { FileEngine } from '../workers/files.worker';
import type { SqlEngine } from '../workers/sql.worker';

export const sqlEngine = wrap<SqlEngine>(
  new Worker(new URL('../workers/sql.worker.ts', import.meta.url), {
    type: 'module',
  }),
);
export const fileEngine = wrap<FileEngine>(
  new Worker(new URL('../workers/files.worker.ts', import.meta.url), {
    type: 'module',
  }),
);
const zip = wrap<ArchiveReader>(
  new Worker(new URL('../workers/zip.worker.ts', import.meta.url), {
    type: 'module',
  }),
);
const rar = wrap<ArchiveReader>(
  new Worker(new URL('../workers/rar.worker.ts', import.meta.url), {
    type: 'module',
  }),
);

/** A plain object: a proxy answers to any name, which confuses React's tools. */
const readerOver = (engine: ArchiveReader): ArchiveReader => ({
  list: archive => engine.list(archive),
  extract: (...job) => engine.extract(...job),
  close: archive => engine.close(archive),
});

export const archives = { cbz: readerOver(zip), cbr: readerOver(rar) };
