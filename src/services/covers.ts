import type { Services } from '.';
import { closeComicFile, type PagedFile, writePageImage } from './comicFile';
import { findComic } from './database/comics';
import { listPageEntries } from './database/pages';
import { readImageHeader } from './imageHeader';
import { inDocuments } from './paths';
import { moveIntoLibrary, withStagedPath } from './staging';
import { createSerial, ignore } from './tasks';

const THUMBNAIL_WIDTH = 300;
const COVER_SHAPE = 3 / 2;
/** Past this height over width, a page is a strip and shows only its top. */
const VERY_TALL = 2;
const PDF_EDGE = 900;

/** Writes a page 300 px wide: a cover, or a bookmark's picture. */
function writeThumbnail(
  services: Services,
  file: PagedFile,
  index: number,
  target: string,
): Promise<void> {
  const { platform, decoding } = services;
  return withStagedPath(services, async page => {
    await writePageImage(platform, file, index, page, PDF_EDGE);
    const { width, height, cutFormat } = await readImageHeader(
      platform.files,
      page,
    );
    const cut = {
      top: 0,
      height:
        height > width * VERY_TALL ? Math.round(width * COVER_SHAPE) : height,
      width: THUMBNAIL_WIDTH,
      target,
    };
    await decoding(() => platform.images.cut(page, [cut], cutFormat));
  });
}

export function writeCover(services: Services, file: PagedFile): Promise<void> {
  return withStagedPath(services, async cover => {
    await writeThumbnail(services, file, 0, cover);
    await moveIntoLibrary(services, cover, file.coverPath);
  });
}

async function ensureCover(services: Services, id: string): Promise<void> {
  const { db, platform } = services;
  const comic = await findComic(db, 'id', id);
  if (
    !comic ||
    (await platform.files.exists(inDocuments(platform.files, comic.coverPath)))
  ) {
    return;
  }
  try {
    await writeCover(services, {
      ...comic,
      entries: await listPageEntries(db, id),
    });
  } finally {
    await closeComicFile(platform, comic);
  }
}

/** Makes missing covers again, in turn. One that fails waits for next launch. */
export function createCoverRepair(services: Services) {
  const inTurn = createSerial();
  const repairs = new Map<string, Promise<void>>();
  return (id: string): Promise<void> => {
    const repair = repairs.get(id) ?? inTurn(() => ensureCover(services, id));
    repairs.set(id, repair);
    repair.then(() => repairs.delete(id), ignore);
    return repair;
  };
}

/** The address of a page's small picture, which lives in the cache. */
export async function thumbnailUri(
  services: Services,
  file: PagedFile,
  index: number,
): Promise<string> {
  const path = await services.pageCache.obtain(
    `${file.id}/${index}.small.img`,
    target => writeThumbnail(services, file, index, target),
  );
  return services.platform.files.uri(path);
}
