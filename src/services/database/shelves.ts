import type { SqlValue } from '../../platform/sql';
import type { ComicCard } from '../../rules/comic';
import {
  FIXED_SORTS,
  type LibraryQuery,
  recentSince,
  type Shelf,
  shownOf,
  type SortKey,
} from '../../rules/libraryQuery';
import { foldText } from '../../rules/searchText';
import { readCards } from './cards';
import type { Database } from './database';
import { IN_LIST } from './statements';

type Clause = [sql: string, ...params: SqlValue[]];

/**
 * Answers a condition from its own narrow index. The plus keeps SQLite walking
 * the index of the sort, so it reads only the rows that it returns.
 */
const among = (condition: string) =>
  `+importOrder IN (SELECT importOrder FROM Comic WHERE ${condition})`;

const anyOf = (sql: string, values: readonly string[]): Clause[] =>
  values.length > 0 ? [[sql, JSON.stringify(values)]] : [];

const given = (sql: string, value: string | null): Clause[] =>
  value ? [[sql, value]] : [];

/** Which comics match: the one definition behind each count and each grid. */
function whereOf(
  { shelf, search, filters }: LibraryQuery,
  now: number,
): Clause {
  const favorites: Clause[] = [[among('isFavorite = 1')]];
  const onShelf: Record<Shelf, Clause[]> = {
    all: [],
    favorites,
    reading: [["status = 'reading'"]],
    recent: [['addedAt >= ?', recentSince(now)]],
  };
  const clauses = [
    ...onShelf[shelf],
    ...given(among('instr(searchText, ?) > 0'), foldText(search)),
    ...(filters.favoritesOnly ? favorites : []),
    ...anyOf(among(`format ${IN_LIST}`), filters.formats),
    ...anyOf(among(`status ${IN_LIST}`), filters.statuses),
    ...anyOf(
      among(`id IN (SELECT comicId FROM ComicTag WHERE tagId ${IN_LIST})`),
      filters.tagIds,
    ),
    ...given(
      among(
        'id IN (SELECT comicId FROM CollectionItem WHERE collectionId = ?)',
      ),
      filters.collectionId,
    ),
  ];
  const conditions = clauses.map(([sql]) => sql).join(' AND ');
  return [
    conditions && `WHERE ${conditions}`,
    ...clauses.flatMap(([, ...params]) => params),
  ];
}

/** Ascending, then descending. Each has an index, and puts empty values last. */
const ORDERS: Record<SortKey, [string, string]> = {
  title: ['titleKey', 'titleKey DESC'],
  addedAt: ['addedAt', 'addedAt DESC'],
  lastReadAt: ['lastReadAt NULLS LAST', 'lastReadAt DESC'],
  series: [
    'seriesKey NULLS LAST, placeInSeries',
    'seriesKey DESC, volume DESC, issueKey DESC, titleKey DESC',
  ],
  year: ['year NULLS LAST', 'year DESC'],
  size: ['fileSizeBytes', 'fileSizeBytes DESC'],
};

function orderOf(query: LibraryQuery): Clause {
  const sort = FIXED_SORTS[query.shelf] ?? query.sort;
  if (sort === 'manual') {
    return [
      '(SELECT position FROM CollectionItem WHERE collectionId = ? AND comicId = Comic.id)',
      query.filters.collectionId,
    ];
  }
  const [up, down] = ORDERS[sort.key];
  return [sort.ascending ? `${up}, importOrder` : `${down}, importOrder DESC`];
}

function rangeOf(
  query: LibraryQuery,
  now: number,
  start: number,
  end: number,
): Clause {
  const [where, ...whereParams] = whereOf(query, now);
  const [order, ...orderParams] = orderOf(query);
  return [
    `FROM Comic ${where} ORDER BY ${order} LIMIT ? OFFSET ?`,
    ...whereParams,
    ...orderParams,
    Math.max(0, shownOf(query.shelf, end) - start),
    start,
  ];
}

/** How many comics match, before any cap. */
export async function countMatches(
  db: Database,
  query: LibraryQuery,
  now: number,
): Promise<number> {
  const [where, ...params] = whereOf(query, now);
  const [row] = await db.read<{ matches: number }>(
    `SELECT count(*) AS matches FROM Comic ${where}`,
    params,
  );
  return row?.matches ?? 0;
}

const EVERY_ROW = 2 ** 31 - 1;

/** The comics shown from place `start` up to, but not including, `end`. */
export function listCards(
  db: Database,
  query: LibraryQuery,
  now: number,
  start = 0,
  end = EVERY_ROW,
): Promise<ComicCard[]> {
  const [source, ...params] = rangeOf(query, now, start, end);
  return readCards(db, source, params);
}

/** The id of every comic shown, in order. */
export async function listIds(
  db: Database,
  query: LibraryQuery,
  now: number,
): Promise<string[]> {
  const [source, ...params] = rangeOf(query, now, 0, EVERY_ROW);
  const rows = await db.read<{ id: string }>(`SELECT id ${source}`, params);
  return rows.map(row => row.id);
}
