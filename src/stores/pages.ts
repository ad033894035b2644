import { createStore } from 'zustand';
import type { Size } from '../rules/geometry';
import { openingProgress } from '../rules/progress';
import type { Services } from '../services';
import { isFileMissing } from '../services/comicFile';
import {
  createPageLoader,
  type LoadedPage,
} from '../services/reading/pageLoader';
import type { ReadyComic } from '../services/reading/standby';
import { ignore } from '../services/tasks';

export interface PagesState {
  /** Only the pages that are wanted now. */
  loaded: ReadonlyMap<number, LoadedPage>;
  sizes: ReadonlyMap<number, Size>;
  isMissing: boolean;
}

/** The images of one open comic. */
export function createPagesStore(services: Services, opened: ReadyComic) {
  const { comic, openingImage } = opened;
  const store = createStore<PagesState>(() => ({
    loaded: new Map(
      openingImage && [
        [openingProgress(comic).currentPage, { image: openingImage }],
      ],
    ),
    sizes: opened.sizes,
    isMissing: false,
  }));
  const redrawn = new Set<number>();

  function lookForFile() {
    isFileMissing(services.platform, comic).then(
      isMissing => store.setState({ isMissing }),
      ignore,
    );
  }

  function receive(page: number, result: LoadedPage) {
    const { image } = result;
    store.setState(({ loaded, sizes }) => ({
      loaded: new Map(loaded).set(page, result),
      sizes:
        image && !sizes.has(page)
          ? new Map(sizes).set(page, {
              width: image.width,
              height: image.height,
            })
          : sizes,
    }));
    if (!image) {
      lookForFile();
    }
  }

  function keep(isKept: (page: number) => boolean) {
    store.setState(({ loaded }) => ({
      loaded: new Map([...loaded].filter(([page]) => isKept(page))),
    }));
  }

  const loader = createPageLoader(services, opened, receive);
  lookForFile();

  function retry(page: number) {
    keep(other => other !== page);
    loader.reload(page);
  }

  return {
    ...store,
    sharedUri: openingImage?.slices[0]?.uri,
    retry,
    want(pages: readonly number[]) {
      loader.want(pages);
      keep(page => pages.includes(page));
    },
    /** The cache may just have been purged, so a first failure loads again. */
    failedToDraw(page: number) {
      if (redrawn.has(page)) {
        receive(page, { error: 'Its image could not be drawn.' });
      } else {
        redrawn.add(page);
        retry(page);
      }
    },
    close() {
      keep(() => false);
      return loader.close();
    },
  };
}
