import type { Services } from '..';
import type { Comic, ComicFile } from '../../rules/comic';
import { UnreadableFile } from '../../rules/faults';
import { importedDetails } from '../../rules/importedDetails';
import { UNREAD } from '../../rules/progress';
import { closeComicFile, isFileMissing } from '../comicFile';
import { writeCover } from '../covers';
import { findComic, insertComic } from '../database/comics';
import { insertPages } from '../database/pages';
import { clearPending } from '../database/pendingFiles';
import { inDocuments } from '../paths';
import { moveIntoLibrary } from '../staging';
import { readContents, requireWhole } from './contents';
import { fingerprint } from './fingerprint';

export interface Imported {
  /** "restored" means that the comic was known but its file had gone. */
  outcome: 'added' | 'duplicate' | 'restored';
  comicId: string;
  /** What was left out of an added comic, and why. */
  note?: string;
}

export type OnStep = (
  state: 'copying' | 'extracting',
  fraction: number,
) => void;

type Copy = ComicFile & Pick<Comic, 'originalFileName' | 'fileSizeBytes'>;

async function openWithCover(services: Services, file: ComicFile) {
  const contents = await readContents(services, file);
  await writeCover(services, { ...file, entries: contents.entries }).catch(
    error => {
      // Any other failure costs only the cover, which the shelf tries again.
      if (error instanceof UnreadableFile && error.fault === 'compression') {
        throw error;
      }
    },
  );
  return contents;
}

/** Gives a pending copy its rows, unless the library has that comic already. */
export async function shelve(
  services: Services,
  copy: Copy,
  onStep: OnStep,
): Promise<Imported> {
  const { platform, db } = services;
  // The cover is made off the JavaScript thread, so it costs no time here.
  const opening = openWithCover(services, copy);
  const hashing = fingerprint(platform, copy, bytes => {
    const share = bytes / copy.fileSizeBytes;
    onStep(share < 1 ? 'copying' : 'extracting', (1 + share) / 2);
  });
  await Promise.allSettled([opening, hashing]);
  const { contentHash, wholeness } = await hashing;

  const known = await findComic(db, 'contentHash', contentHash);
  if (known && !(await isFileMissing(platform, known))) {
    return { outcome: 'duplicate', comicId: known.id };
  }
  if (known) {
    await closeComicFile(platform, copy);
    await moveIntoLibrary(
      services,
      inDocuments(platform.files, copy.filePath),
      known.filePath,
    );
    return { outcome: 'restored', comicId: known.id };
  }

  const { pageCount, entries, isSolid, info, note } = await opening;
  await requireWhole(services, copy, wholeness);
  const now = platform.now();
  await db.write(
    insertComic({
      ...copy,
      ...importedDetails(copy.originalFileName, info, now),
      ...UNREAD,
      contentHash,
      pageCount,
      isSolid,
      isFavorite: false,
      addedAt: now,
      updatedAt: now,
    }),
    insertPages(copy.id, entries),
    clearPending(copy.id),
  );
  return { outcome: 'added', comicId: copy.id, note };
}
