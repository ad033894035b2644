import type { Services } from '..';
import type { Comic } from '../../rules/comic';
import type { Size } from '../../rules/geometry';
import type { PagedFile } from '../comicFile';
import { requireComic } from '../database/comics';
import { listPageEntries, listPageSizes } from '../database/pages';

export interface OpenedComic {
  comic: Comic & PagedFile;
  /** Of the pages that have been extracted at some time. */
  sizes: ReadonlyMap<number, Size>;
}

/** Reads what the Reader needs from the database, without opening the file. */
export async function openComic(
  services: Services,
  id: string,
): Promise<OpenedComic> {
  const { db, progress } = services;
  const unsaved = progress.unsavedOf(id);
  const [comic, entries, sizes] = await Promise.all([
    requireComic(db, id),
    listPageEntries(db, id),
    listPageSizes(db, id),
  ]);
  return { comic: { ...comic, ...unsaved, entries }, sizes };
}
