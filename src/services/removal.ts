import type { Services } from '.';
import { FORMATS } from '../rules/comic';
import { closeComicFile } from './comicFile';
import { deleteComic, findComic } from './database/comics';
import {
  clearPending,
  listPending,
  recordPending,
} from './database/pendingFiles';
import { comicFileOf, inDocuments, STAGING_FOLDER } from './paths';
import { ignore } from './tasks';

type Storage = Pick<Services, 'platform' | 'db' | 'pageCache'>;

/** Removes the files of an id that is recorded as pending, then the record. */
export async function discardPending(
  { platform: { files }, db, pageCache }: Storage,
  id: string,
): Promise<void> {
  const paths = FORMATS.map(format => comicFileOf(id, format)).flatMap(file => [
    file.filePath,
    file.coverPath,
  ]);
  for (const path of new Set(paths)) {
    await files.remove(inDocuments(files, path));
  }
  await pageCache.remove(id);
  await db.writeQuietly(clearPending(id));
}

/** Once the rows are gone the comic is deleted; launch retries its files. */
export async function removeComic(storage: Storage, id: string): Promise<void> {
  const comic = await findComic(storage.db, 'id', id);
  if (comic) {
    await storage.db.write(deleteComic(id), recordPending(id));
    await closeComicFile(storage.platform, comic);
    await discardPending(storage, id).catch(ignore);
  }
}

/** Only staged and recorded files go: none is removed for lacking a row. */
export async function clearLeftovers(storage: Storage): Promise<void> {
  const { files, picker } = storage.platform;
  const pending = await listPending(storage.db);
  await Promise.allSettled([
    files.remove(inDocuments(files, STAGING_FOLDER)),
    picker.sweep(),
    ...pending.map(id => discardPending(storage, id)),
  ]);
}
