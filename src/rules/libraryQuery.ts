import { subHours } from 'date-fns/subHours';
import type { Format, Status } from './comic';
import { foldText } from './searchText';

export const SHELVES = ['all', 'favorites', 'reading', 'recent'] as const;
export type Shelf = (typeof SHELVES)[number];

export const SORT_KEYS = [
  'title',
  'addedAt',
  'lastReadAt',
  'series',
  'year',
  'size',
] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface Sort {
  key: SortKey;
  ascending: boolean;
}

export interface Filters {
  formats: readonly Format[];
  /** A comic needs any one of them. */
  tagIds: readonly string[];
  collectionId: string | null;
  statuses: readonly Status[];
  favoritesOnly: boolean;
}

export const NO_FILTERS: Filters = {
  formats: [],
  tagIds: [],
  collectionId: null,
  statuses: [],
  favoritesOnly: false,
};

export interface LibraryQuery {
  shelf: Shelf;
  search: string;
  filters: Filters;
  /** "manual" is the order of the collection in the filters. */
  sort: Sort | 'manual';
}

export const WHOLE_LIBRARY: LibraryQuery = {
  shelf: 'all',
  search: '',
  filters: NO_FILTERS,
  sort: { key: 'title', ascending: true },
};

export function collectionQuery(collectionId: string): LibraryQuery {
  return {
    ...WHOLE_LIBRARY,
    filters: { ...NO_FILTERS, collectionId },
    sort: 'manual',
  };
}

export const NEWEST_FIRST: Sort = { key: 'addedAt', ascending: false };

export const RECENT_DAYS = 30;
const RECENT_CAP = 50;

/** The shelves that ignore the saved sort. */
export const FIXED_SORTS: Partial<Record<Shelf, Sort>> = {
  reading: { key: 'lastReadAt', ascending: false },
  recent: NEWEST_FIRST,
};

/** The order that a query's shelf is really in. */
export const sortOf = <Chosen>(query: { shelf: Shelf; sort: Chosen }) =>
  FIXED_SORTS[query.shelf] ?? query.sort;

/** Counted in hours, so the window keeps its length when the clocks change. */
export function recentSince(now: number): number {
  return subHours(now, RECENT_DAYS * 24).getTime();
}

/** How many of the comics that match a shelf it shows. */
export function shownOf(shelf: Shelf, matches: number): number {
  return shelf === 'recent' ? Math.min(matches, RECENT_CAP) : matches;
}

export function countFilters(filters: Filters): number {
  return [
    filters.formats.length,
    filters.tagIds.length,
    filters.collectionId,
    filters.statuses.length,
    filters.favoritesOnly,
  ].filter(Boolean).length;
}

export function isNarrowed({
  search,
  filters,
}: Pick<LibraryQuery, 'search' | 'filters'>): boolean {
  return foldText(search) !== '' || countFilters(filters) > 0;
}
