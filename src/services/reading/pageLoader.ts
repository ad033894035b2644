import type { Services } from '..';
import { messageOf } from '../../rules/faults';
import { closeComicFile } from '../comicFile';
import { findComic } from '../database/comics';
import { coalesce } from '../tasks';
import type { OpenedComic } from './openComic';
import { createPageSource, type PageImage } from './pageSource';

export type LoadedPage =
  | { image: PageImage; error?: never }
  | { image?: never; error: string };

export interface PageLoader {
  /** Replaces the pages to have ready. The most urgent comes first. */
  want(pages: readonly number[]): void;
  reload(page: number): void;
  close(): Promise<void>;
}

/** One extraction runs at a time, so the visible page never waits in a queue. */
export function createPageLoader(
  services: Services,
  opened: OpenedComic,
  onLoaded: (page: number, loaded: LoadedPage) => void,
): PageLoader {
  const { comic } = opened;
  const imageOf = createPageSource(services, opened);
  let wanted: readonly number[] = [];
  let ready = new Set<number>();
  const nextPage = () => wanted.find(page => !ready.has(page));

  const work = coalesce(async () => {
    for (let page = nextPage(); page !== undefined; page = nextPage()) {
      const loaded = await imageOf(page).then(
        image => ({ image }),
        error => ({ error: messageOf(error) }),
      );
      if (wanted.includes(page)) {
        ready.add(page);
        onLoaded(page, loaded);
      }
    }
  });

  return {
    want(pages) {
      wanted = pages;
      ready = new Set(pages.filter(page => ready.has(page)));
      work();
    },
    reload(page) {
      ready.delete(page);
      work();
    },
    async close() {
      wanted = [];
      await work();
      await closeComicFile(services.platform, comic);
      // A page may have landed in the cache after its comic was deleted.
      if (!(await findComic(services.db, 'id', comic.id))) {
        await services.pageCache.remove(comic.id);
      }
    },
  };
}
