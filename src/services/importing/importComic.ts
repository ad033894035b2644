import type { Services } from '..';
import type { PickedFile } from '../../platform/picker';
import { NotEnoughStorage, UnreadableFile } from '../../rules/faults';
import { SIGNATURE_LENGTH, sniffFormat } from '../../rules/sniff';
import { closeComicFile } from '../comicFile';
import { recordPending } from '../database/pendingFiles';
import { readStart } from '../fileReading';
import { comicFileOf } from '../paths';
import { discardPending } from '../removal';
import { moveIntoLibrary, withStagedPath } from '../staging';
import { ignore } from '../tasks';
import { type Imported, type OnStep, shelve } from './shelve';

export interface ImportOptions {
  /** Space that the system's copies of this batch hold only for now. */
  stagedBytes: number;
  onStep: OnStep;
}

/** Copies one picked file into the library. A failure leaves nothing behind. */
export function importComic(
  services: Services,
  picked: PickedFile,
  { stagedBytes, onStep }: ImportOptions,
): Promise<Imported> {
  const { platform, db } = services;
  const { files } = platform;

  async function requireSpace(size: number, alreadyHeld: number) {
    if ((await files.freeSpace()) + alreadyHeld < 2 * size) {
      throw new NotEnoughStorage();
    }
  }

  async function copy(path: string): Promise<number> {
    if (picked.size === 0) {
      throw new UnreadableFile('empty');
    }
    const expected = picked.size ?? 1;
    await requireSpace(expected, stagedBytes);
    try {
      await picked.copyTo(path, bytes =>
        onStep('copying', Math.min(bytes / expected, 1) / 2),
      );
    } catch (error) {
      // Each system words a full disk differently, so ask the disk.
      await requireSpace(expected, stagedBytes);
      throw error;
    }
    const size = await files.size(path);
    if (size !== picked.size) {
      await requireSpace(size, stagedBytes - picked.stagedBytes + size);
    }
    return size;
  }

  return withStagedPath(services, async path => {
    const size = await copy(path);
    const format = sniffFormat(await readStart(files, path, SIGNATURE_LENGTH));
    const file = comicFileOf(platform.newId(), format);
    let imported: Imported | undefined;
    await db.writeQuietly(recordPending(file.id));
    try {
      await moveIntoLibrary(services, path, file.filePath);
      imported = await shelve(
        services,
        { ...file, originalFileName: picked.name ?? '', fileSizeBytes: size },
        onStep,
      );
      return imported;
    } finally {
      await closeComicFile(platform, file);
      if (imported?.outcome !== 'added') {
        await discardPending(services, file.id).catch(ignore);
      }
    }
  });
}
