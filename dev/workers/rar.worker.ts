import { type FailReason, UnrarError } from 'node-unrar-js/esm/js/Extractor';
import { getUnrar } from 'node-unrar-js/esm/js/unrar.singleton';
import wasmAddress from 'node-unrar-js/esm/js/unrar.wasm?url';
import { type Fault, UnreadableFile } from '../../src/rules/faults';
import { handleAt } from '../platform/opfs';
import { exposeArchives } from './archiveEngine';
import { InPlaceExtractor } from './InPlaceExtractor';

const FAULTS: Partial<Record<FailReason, Fault>> = {
  ERAR_MISSING_PASSWORD: 'locked-archive',
  ERAR_BAD_PASSWORD: 'locked-archive',
  ERAR_UNKNOWN_FORMAT: 'compression',
};

const engine = fetch(wasmAddress).then(async response =>
  getUnrar({ wasmBinary: await response.arrayBuffer() }),
);

exposeArchives(async path => {
  const input = await (await handleAt(path)).createSyncAccessHandle();
  const extractor = new InPlaceExtractor(await engine, input);
  /** A walk through the archive, paused after the entry last extracted. */
  let walk: { files: Generator; next: number } | undefined;
  let wanted = -1;

  /** UnRAR frees an archive only at its end, so the input is made to end. */
  function endWalk() {
    extractor.skipToEnd();
    wanted = -1;
    try {
      walk?.files.next();
    } catch {
      // It has let go of the archive by the time that it throws.
    }
    walk = undefined;
    extractor.rewind();
  }

  function translating<T>(work: () => T): T {
    try {
      return work();
    } catch (error) {
      walk = undefined;
      throw error instanceof UnrarError
        ? new UnreadableFile(FAULTS[error.reason] ?? 'damaged')
        : error;
    }
  }

  return {
    list: () =>
      translating(() => {
        endWalk();
        const { arcHeader, fileHeaders } = extractor.getFileList();
        if (arcHeader.flags.volume) {
          throw new UnreadableFile('split');
        }
        return {
          isSolid: arcHeader.flags.solid,
          entries: Array.from(
            fileHeaders,
            ({ name, unpSize, flags }, index) => ({
              index,
              name,
              size: unpSize,
              isFolder: flags.directory,
              isEncrypted: flags.encrypted,
            }),
          ),
        };
      }),
    extract: (index, append) =>
      translating(() => {
        if (!walk || walk.next > index) {
          endWalk();
          const started: NonNullable<typeof walk> = {
            next: 0,
            files: extractor.extract({ files: () => started.next++ === wanted })
              .files,
          };
          walk = started;
        }
        wanted = index;
        extractor.append = append;
        if (walk.files.next().done) {
          throw new UnreadableFile('damaged');
        }
      }),
    close() {
      endWalk();
      input.close();
    },
  };
});
