import type { Services } from '..';
import { openingProgress } from '../../rules/progress';
import { closeComicFile } from '../comicFile';
import { ignore } from '../tasks';
import { openComic, type OpenedComic } from './openComic';
import { createPageSource, type PageImage } from './pageSource';

export interface ReadyComic extends OpenedComic {
  /** The page that it opens at, if that was fetched ahead. */
  openingImage?: PageImage;
}

/** Holds one comic open at its page, so that resuming it waits for nothing. */
export function createStandby(services: Services) {
  // Any write may have changed the comic, so it starts an empty slot.
  let slot: { ready?: ReadyComic } = {};
  services.db.onWrite(() => (slot = {}));

  async function prepare(id: string) {
    const filling = slot;
    const opened = await openComic(services, id);
    const { comic } = opened;
    const openingImage = await createPageSource(
      services,
      opened,
    )(openingProgress(comic).currentPage).finally(() =>
      closeComicFile(services.platform, comic),
    );
    filling.ready = { ...opened, openingImage };
    return openingImage;
  }

  return {
    /** A failure is left for the Reader to meet and explain. */
    prepare: (id: string) => prepare(id).catch(ignore),
    take: (id: string) =>
      slot.ready?.comic.id === id && !services.progress.unsavedOf(id)
        ? slot.ready
        : undefined,
  };
}
