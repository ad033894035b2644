import { createStore } from 'zustand';
import type { Size } from '../rules/geometry';
import type { Services } from '../services';
import { isFileMissing, type OpenedComic } from '../services/reading/openComic';
import {
  createPageLoader,
  type LoadedPage,
} from '../services/reading/pageLoader';
import { ignore } from '../services/tasks';

export interface PagesState {
  /** Only the pages that are wanted now. */
  loaded: ReadonlyMap<number, LoadedPage>;
  sizes: ReadonlyMap<number, Size>;
  isMissing: boolean;
}

/** The images of one open comic. */
export function createPagesStore(services: Services, opened: OpenedComic) {
  const store = createStore<PagesState>(() => ({
    loaded: new Map(),
    sizes: opened.sizes,
    isMissing: opened.isMissing,
  }));
  const redrawn = new Set<number>();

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
      isFileMissing(services, opened.comic).then(
        isMissing => store.setState({ isMissing }),
        ignore,
      );
    }
  }

  function keep(isKept: (page: number) => boolean) {
    store.setState(({ loaded }) => ({
      loaded: new Map([...loaded].filter(([page]) => isKept(page))),
    }));
  }

  const loader = createPageLoader(services, opened, receive);

  function retry(page: number) {
    keep(other => other !== page);
    loader.reload(page);
  }

  return {
    ...store,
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
