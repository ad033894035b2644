import type { Services } from '..';
import { importedDetails } from '../../rules/importedDetails';
import { UNREAD } from '../../rules/progress';
import { closeComicFile } from '../comicFile';
import { writeCover } from '../covers';
import { insertComic } from '../database/comics';
import { insertPages } from '../database/pages';
import { clearPending, recordPending } from '../database/pendingFiles';
import { comicFileOf } from '../paths';
import { discardPending } from '../removal';
import { moveIntoLibrary } from '../staging';
import { ignore } from '../tasks';
import { readContents } from './contents';
import type { Fingerprint } from './fingerprint';

export interface StagedComic extends Fingerprint {
  path: string;
  name: string;
  size: number;
}

/** Makes a staged copy into a comic, whole or not at all, and gives its id. */
export async function shelve(
  services: Services,
  staged: StagedComic,
): Promise<string> {
  const { platform, db } = services;
  const file = comicFileOf(platform.newId(), staged.format);
  await db.writeQuietly(recordPending(file.id));
  try {
    await moveIntoLibrary(services, staged.path, file.filePath);
    const { pageCount, entries, isSolid, info } = await readContents(
      services,
      file,
      staged.wholeness,
    );
    // Without a cover the shelf draws a placeholder, and tries again itself.
    await writeCover(services, { ...file, entries }).catch(ignore);
    await closeComicFile(platform, file);

    const now = platform.now();
    await db.write(
      insertComic({
        ...file,
        ...importedDetails(staged.name, info, now),
        ...UNREAD,
        originalFileName: staged.name,
        fileSizeBytes: staged.size,
        contentHash: staged.contentHash,
        pageCount,
        isSolid,
        isFavorite: false,
        addedAt: now,
        updatedAt: now,
      }),
      insertPages(file.id, entries),
      clearPending(file.id),
    );
    return file.id;
  } catch (error) {
    await closeComicFile(platform, file);
    await discardPending(services, file.id).catch(ignore);
    throw error;
  }
}
