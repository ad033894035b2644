import type { Services } from '..';
import { pageExtension } from '../../rules/archivePages';
import type { Size } from '../../rules/geometry';
import { type Slice, slicesOf } from '../../rules/slices';
import { writePageImage } from '../comicFile';
import { recordExtraction } from '../database/pages';
import { readImageHeader } from '../imageHeader';
import { ignore } from '../tasks';
import type { OpenedComic } from './openComic';

export interface PageImage extends Size {
  /** From top to bottom. All but a very tall page have just one. */
  slices: (Slice & { uri: string })[];
}

/** The image under a live PDF page, which shows while the page moves. */
const PDF_EDGE = 2048;

/** Gives pages as image files, from the cache if they are still there. */
export function createPageSource(
  services: Services,
  { comic, sizes: stored }: OpenedComic,
) {
  const { platform, db, pageCache, decoding } = services;
  const sizes = new Map(stored);
  const inArchiveOrder = comic.isSolid
    ? [...comic.entries.entries()]
        .sort(([, a], [, b]) => a.index - b.index)
        .map(([page]) => page)
    : [];
  let decodedCount = 0;

  /** The pages that a solid archive has to decode on its way to this one. */
  function pagesPassed(page: number): number[] {
    const place = inArchiveOrder.indexOf(page);
    const from = decodedCount <= place ? decodedCount : 0;
    decodedCount = place + 1;
    return inArchiveOrder.slice(from, place);
  }

  async function extract(page: number, first?: () => Promise<void>) {
    const key = `${comic.id}/${page}.${
      pageExtension(comic.entries[page]?.name ?? '') ?? 'jpg'
    }`;
    const path = await pageCache.obtain(key, async target => {
      await first?.();
      await writePageImage(platform, comic, page, target, PDF_EDGE);
    });
    let size = sizes.get(page);
    if (!size) {
      const { width, height } = await readImageHeader(platform.files, path);
      size = { width, height };
      sizes.set(page, size);
      db.writeQuietly(...recordExtraction(comic.id, page, key, size)).catch(
        ignore,
      );
    }
    return { key, path, size };
  }

  function cutSlices(
    key: string,
    path: string,
    width: number,
    slices: Slice[],
  ) {
    const keyOf = (slice: Slice) => `${key}.${slice.top}.img`;
    return pageCache.obtainAll(slices.map(keyOf), async targetOf => {
      const { cutFormat } = await readImageHeader(platform.files, path);
      const cuts = slices.map(slice => ({
        ...slice,
        width,
        target: targetOf(keyOf(slice)),
      }));
      await decoding(() => platform.images.cut(path, cuts, cutFormat));
    });
  }

  return async function imageOf(page: number): Promise<PageImage> {
    const { key, path, size } = await extract(page, async () => {
      for (const passed of pagesPassed(page)) {
        await extract(passed).catch(ignore);
      }
    });
    const slices = slicesOf(size);
    const paths =
      slices.length > 1 ? await cutSlices(key, path, size.width, slices) : [];
    return {
      ...size,
      slices: slices.map((slice, index) => ({
        ...slice,
        uri: platform.files.uri(paths[index] ?? path),
      })),
    };
  };
}
