import { expose } from 'comlink';
import type { ArchiveListing, ArchiveReader } from '../../src/platform/archive';
import { UnreadableFile } from '../../src/rules/faults';
import { createSerial } from '../../src/services/tasks';
import { writeFile } from '../platform/opfs';
import './carryFaults';

export interface OpenArchive {
  list(): ArchiveListing;
  extract(
    index: number,
    append: (bytes: Uint8Array) => void,
  ): Promise<void> | void;
  close(): void;
}

/** Serves `ArchiveReader` from this worker, with one archive open at a time. */
export function exposeArchives(
  open: (path: string) => Promise<OpenArchive>,
): void {
  const inTurn = createSerial();
  let current: { path: string; archive: OpenArchive } | undefined;

  function closeCurrent() {
    current?.archive.close();
    current = undefined;
  }

  async function archiveAt(path: string) {
    if (current?.path !== path) {
      closeCurrent();
      current = { path, archive: await open(path) };
    }
    return current.archive;
  }

  const reader: ArchiveReader = {
    list: path => inTurn(async () => (await archiveAt(path)).list()),
    extract: (path, entry, target, maxBytes) =>
      inTurn(async () => {
        const archive = await archiveAt(path);
        let written = 0;
        // zip.js reports a failed write as damage and UnRAR as success, so the
        // cause is kept, and overrides either.
        let cause: unknown;
        await writeFile(target, append =>
          archive.extract(entry.index, bytes => {
            try {
              written += bytes.length;
              if (written > maxBytes) {
                throw new UnreadableFile('page-too-large');
              }
              append(bytes);
            } catch (error) {
              cause = error;
              throw error;
            }
          }),
        ).finally(() => {
          if (cause) {
            throw cause;
          }
        });
      }),
    close: path =>
      inTurn(async () => (current?.path === path ? closeCurrent() : undefined)),
  };
  expose(reader);
}
