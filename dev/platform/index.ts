import { createSHA256 } from 'hash-wasm';
import type { PlatformServices } from '../../src/platform';
import { archives, fileEngine, sqlEngine } from './engines';
import { files, serveStoredFiles } from './files';
import { setKeepAwake } from './keepAwake';
import { pdf } from './pdf';
import { PdfPage } from './PdfPage';
import { picker } from './picker';

/** A page that is reloading lets go of the library within this time. */
const HANDOVER_MS = 2000;

function claimLibrary(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('library', { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch(() =>
        reject(
          new Error(
            'Panelloft is open in another tab. Close that one, then reload this page.',
          ),
        ),
      );
  });
}

/** Stand-ins for the tablet's libraries. Each is a real engine over real storage. */
export async function createBrowserPlatform(): Promise<PlatformServices> {
  await Promise.all([claimLibrary(), serveStoredFiles()]);
  return {
    openDatabase: async () => ({
      execute: statement => sqlEngine.execute(statement),
      transact: statements => sqlEngine.transact(statements),
    }),
    keyValues: {
      getItem: key => sqlEngine.getItem(key),
      setItem: (key, value) => sqlEngine.setItem(key, value),
    },
    files,
    picker,
    createSha256: createSHA256,
    archives,
    pdf,
    PdfPage,
    images: { cut: (...job) => fileEngine.cutImage(...job) },
    setKeepAwake,
    now: () => Date.now(),
    newId: () => crypto.randomUUID(),
  };
}
