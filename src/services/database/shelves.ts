import type { SqlValue } from '../../platform/sql';
import type { ComicCard } from '../../rules/comic';
import {
  type LibraryQuery,
  recentSince,
  type Shelf,
  shownOf,
  type SortKey,
  sortOf,
} from '../../rules/libraryQuery';
import { foldText } from '../../rules/searchText';
import { readCards } from './cards';
import type { Database } from './database';
import { IN_LIST } from './statements';

type Clause = [sql: string, ...params: SqlValue[]];

const anyOf = (sql: string, values: readonly string[]): Clause[] =>
  values.length > 0 ? [[sql, JSON.stringify(values)]] : [];

const given = (sql: string, value: SqlValue): Clause[] =>
  value ? [[sql, value]] : [];

const allOf = (clauses: Clause[]): Clause[] =>
  clauses.length > 0
    ? [
        [
          clauses.map(([sql]) => sql).join(' AND '),
          ...clauses.flatMap(([, ...params]) => params),
        ],
      ]
    : [];

/**
 * Answers a condition from its own narrow index. The plus keeps SQLite walking
 * the index of the sort, so it reads only the rows that it returns.
 */
const apart = ([sql, ...params]: Clause): Clause => [
  `+importOrder IN (SELECT importOrder FROM Comic WHERE ${sql})`,
  ...params,
];

/** Which comics match: the one definition behind each count and each grid. */
function whereOf(
  { shelf, search, filters }: LibraryQuery,
  now: number,
  isSorted: boolean,
): Clause {
  const byIndex = [
    given(
      'id IN (SELECT comicId FROM CollectionItem WHERE collectionId = ?)',
      filters.collectionId,
    ),
    anyOf(
      `id IN (SELECT comicId FROM ComicTag WHERE tagId ${IN_LIST})`,
      filters.tagIds,
    ),
    given('instr(searchText, ?) > 0', foldText(search)),
    allOf([
      ...given(
        'isFavorite = ?',
        Number(shelf === 'favorites' || filters.favoritesOnly),
      ),
      ...anyOf(`format ${IN_LIST}`, filters.formats),
      ...anyOf(`status ${IN_LIST}`, filters.statuses),
    ]),
  ].flat();
  const inOwnOrder: Partial<Record<Shelf, Clause[]>> = {
    reading: [["status = 'reading'"]],
    recent: [['addedAt >= ?', recentSince(now)]],
  };
  const [[conditions, ...params] = ['']] = allOf([
    ...(inOwnOrder[shelf] ?? []),
    // With no sort to walk, the first condition's index is the one to walk.
    ...byIndex.map((clause, place) =>
      isSorted || place > 0 ? apart(clause) : clause,
    ),
  ]);
  return [conditions && `WHERE ${conditions}`, ...params];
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
  const sort = sortOf(query);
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
  const [where, ...whereParams] = whereOf(query, now, true);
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
  const [where, ...params] = whereOf(query, now, false);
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
