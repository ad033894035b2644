import { useCallback, useMemo, useState } from 'react';
import type { ComicCard } from '../rules/comic';
import {
  isNarrowed,
  type LibraryQuery,
  type Shelf,
  shownOf,
  sortOf,
} from '../rules/libraryQuery';
import type { ListRow } from '../rules/listRows';
import type { Database } from '../services/database/database';
import { countMatches, listCards } from '../services/database/shelves';
import { useReloadableQuery } from './useLiveQuery';

/** How far a list has been scrolled. The list keeps it up to date. */
interface ScrollPlace {
  queryKey: string;
  /** The first row in view, unless the list is at its top. */
  row?: ListRow;
  offset?: number;
  /** That row's first comic, and the window in which it was seen. */
  anchor?: { id?: string; matches: number; shift: number };
}

/** A query's count, and the few of its comics that are near the screen. */
export interface ComicWindow {
  query: LibraryQuery;
  now: number;
  /** Before the shelf's cap. */
  matches: number;
  count: number;
  /** How many places imports and deletes have moved the comics in view. */
  shift: number;
  place: ScrollPlace;
  comicAt(index: number): ComicCard | undefined;
  onScrolled(row: ListRow | undefined, offset: number): void;
  /** Asks what a switch to `shelf` would ask, where that shelf was left. */
  readShelf(db: Database, shelf: Shelf): Promise<unknown>;
}

const STEP = 36;
export const MAX_LOADED = 4 * STEP;

const startFor = (row?: ListRow) =>
  Math.max(0, Math.floor((row?.first ?? 0) / STEP) - 1) * STEP;

type Places = Map<string, ScrollPlace>;

const nameOf = (query: LibraryQuery) => `${query.shelf} ${isNarrowed(query)}`;

/** A shelf keeps its place through a search, but not through a new sort. */
function placeOf(places: Places, query: LibraryQuery): ScrollPlace {
  const queryKey = JSON.stringify({ ...query, sort: sortOf(query) });
  const kept = places.get(nameOf(query));
  return kept?.queryKey === queryKey ? kept : { queryKey };
}

function readWindow(
  db: Database,
  query: LibraryQuery,
  now: number,
  start: number,
  counting = countMatches(db, query, now),
) {
  return Promise.all([
    counting,
    listCards(db, query, now, start, start + MAX_LOADED),
  ]);
}

/** It answers for the last query until this one's comics have arrived. */
export function useComicWindow(query: LibraryQuery): ComicWindow | undefined {
  const [places] = useState<Places>(() => new Map());

  const read = useCallback(
    async (db: Database, now: number) => {
      const place = placeOf(places, query);
      places.set(nameOf(query), place);

      const counting = countMatches(db, query, now);
      if (place.row && place.row.first >= (await counting)) {
        place.row = undefined;
      }
      const start = startFor(place.row);
      const [matches, cards] = await readWindow(
        db,
        query,
        now,
        start,
        counting,
      );
      const { anchor, row } = place;
      const found = cards.findIndex(card => card.id === anchor?.id);
      const moved =
        row && found >= 0 && matches !== anchor?.matches
          ? start + found - row.first
          : 0;
      const shift = (anchor?.shift ?? 0) + moved;
      return { query, now, matches, shift, place, start, cards };
    },
    [places, query],
  );
  const [loaded, reload] = useReloadableQuery(read);

  return useMemo(
    () =>
      loaded && {
        ...loaded,
        count: shownOf(loaded.query.shelf, loaded.matches),
        comicAt: index => loaded.cards[index - loaded.start],
        onScrolled(row, offset) {
          const hasMoved = startFor(row) !== startFor(loaded.place.row);
          const { matches, shift } = loaded;
          const id = row && loaded.cards[row.first - loaded.start]?.id;
          Object.assign(loaded.place, {
            row,
            offset,
            anchor: { id, matches, shift },
          });
          if (hasMoved) {
            reload();
          }
        },
        readShelf(db, shelf) {
          const other = { ...loaded.query, shelf };
          const start = startFor(placeOf(places, other).row);
          return readWindow(db, other, loaded.now, start);
        },
      },
    [loaded, places, reload],
  );
}
