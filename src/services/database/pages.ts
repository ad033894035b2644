import type { EntryRef } from '../../platform/archive';
import type { Statement } from '../../platform/sql';
import type { Size } from '../../rules/geometry';
import type { Database } from './database';

export function insertPages(
  comicId: string,
  entries: readonly EntryRef[],
): Statement {
  return {
    sql: `INSERT INTO Page (comicId, "index", entryIndex, entryName)
      SELECT ?, key, value ->> 0, value ->> 1 FROM json_each(?)`,
    params: [
      comicId,
      JSON.stringify(entries.map(({ index, name }) => [index, name])),
    ],
  };
}

/** The archive entry of each page, in reading order. A PDF has none. */
export function listPageEntries(
  db: Database,
  comicId: string,
): Promise<EntryRef[]> {
  return db.read(
    `SELECT entryIndex AS "index", entryName AS name FROM Page
      WHERE comicId = ? ORDER BY Page."index"`,
    [comicId],
  );
}

export async function listPageSizes(
  db: Database,
  comicId: string,
): Promise<Map<number, Size>> {
  const rows = await db.read<Size & { pageIndex: number }>(
    'SELECT pageIndex, width, height FROM PageSize WHERE comicId = ?',
    [comicId],
  );
  return new Map(rows.map(({ pageIndex, ...size }) => [pageIndex, size]));
}

/** `path` is relative to the page cache. */
export function recordExtraction(
  comicId: string,
  index: number,
  path: string,
  size: Size,
): Statement[] {
  return [
    {
      sql: 'UPDATE Page SET extractedPath = ? WHERE comicId = ? AND "index" = ?',
      params: [path, comicId, index],
    },
    {
      sql: 'INSERT OR REPLACE INTO PageSize VALUES (?, ?, ?, ?)',
      params: [comicId, index, size.width, size.height],
    },
  ];
}
