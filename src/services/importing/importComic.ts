import type { Services } from '..';
import type { PickedFile } from '../../platform/picker';
import { NotEnoughStorage, UnreadableFile } from '../../rules/faults';
import { findComic } from '../database/comics';
import { inDocuments } from '../paths';
import { moveIntoLibrary, withStagedPath } from '../staging';
import { fingerprint } from './fingerprint';
import { shelve } from './shelve';

export interface Imported {
  /** "restored" means that the comic was known but its file had gone. */
  outcome: 'added' | 'duplicate' | 'restored';
  comicId: string;
}

export interface ImportOptions {
  /** Space that the system's copies of this batch hold only for now. */
  stagedBytes?: number;
  onStep?(state: 'copying' | 'extracting', fraction: number): void;
}

/** Copies one picked file into the library. A failure leaves nothing behind. */
export function importComic(
  services: Services,
  picked: PickedFile,
  { stagedBytes = picked.stagedBytes, onStep }: ImportOptions = {},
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
        onStep?.('copying', Math.min(bytes / expected, 1) / 2),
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
    const print = await fingerprint(platform, path, bytes =>
      onStep?.('copying', (1 + bytes / size) / 2),
    );

    const known = await findComic(db, 'contentHash', print.contentHash);
    if (!known) {
      onStep?.('extracting', 1);
      const staged = { ...print, path, size, name: picked.name ?? '' };
      return { outcome: 'added', comicId: await shelve(services, staged) };
    }
    if (await files.exists(inDocuments(files, known.filePath))) {
      return { outcome: 'duplicate', comicId: known.id };
    }
    await moveIntoLibrary(services, path, known.filePath);
    return { outcome: 'restored', comicId: known.id };
  });
}
