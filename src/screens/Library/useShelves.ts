import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useLaunched } from '../../contexts/launched';
import type { ComicWindow } from '../../hooks/useComicWindow';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import {
  isNarrowed,
  type LibraryQuery,
  SHELVES,
  shownOf,
  type Sort,
  WHOLE_LIBRARY,
} from '../../rules/libraryQuery';
import type { Database } from '../../services/database/database';
import { countMatches, listCards } from '../../services/database/shelves';
import { listUpNext } from '../../services/database/upNext';
import { ignore } from '../../services/tasks';

export type ShelfQuery = LibraryQuery & { sort: Sort };

export function useLibraryQuery(): ShelfQuery {
  const { appSettings, library } = useLaunched();
  const {
    shelf,
    librarySort: key,
    sortAscending: ascending,
  } = useStore(appSettings);
  const search = useStore(library, state => state.search);
  const filters = useStore(library, state => state.filters);
  const passingSort = useStore(library, state => state.passingSort);
  return useMemo(
    () => ({
      shelf,
      search,
      filters,
      sort: passingSort ?? { key, ascending },
    }),
    [ascending, filters, key, passingSort, search, shelf],
  );
}

/** What each shelf would show under this search and these filters, in order. */
export function useShelfCounts({ search, filters }: LibraryQuery) {
  return useLiveQuery(
    useCallback(
      (db: Database, now: number) =>
        Promise.all(
          SHELVES.map(async shelf =>
            shownOf(
              shelf,
              await countMatches(
                db,
                { ...WHOLE_LIBRARY, shelf, search, filters },
                now,
              ),
            ),
          ),
        ),
      [filters, search],
    ),
  );
}

async function readLeads(db: Database, now: number) {
  const [[anyComic], [latest], upNext] = await Promise.all([
    listCards(db, WHOLE_LIBRARY, now, 0, 1),
    listCards(db, { ...WHOLE_LIBRARY, shelf: 'reading' }, now, 0, 1),
    listUpNext(db),
  ]);
  return { hasComics: anyComic !== undefined, latest, upNext };
}

export type ShelfLeads = Awaited<ReturnType<typeof readLeads>>;

/** What stands above a shelf, whatever the search and the filters. */
export const useShelfLeads = () => useLiveQuery(readLeads);

const IDLE_MS = 200;
/** Recently Added asks a new question each time, since it goes by the clock. */
const READ_AHEAD = SHELVES.filter(shelf => shelf !== 'recent');

/** While the shelf shown is idle, reads the others. */
export function useShelvesAhead(window: ComicWindow | undefined): void {
  const { db } = useLaunched().services;
  useEffect(() => {
    if (window && !isNarrowed(window.query)) {
      const timer = setTimeout(() => {
        for (const shelf of READ_AHEAD) {
          window.readShelf(db.ahead(), shelf).catch(ignore);
        }
      }, IDLE_MS);
      return () => clearTimeout(timer);
    }
  }, [db, window]);
}
