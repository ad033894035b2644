import type { Statement } from '../../platform/sql';
import type { Comic, Progress } from '../../rules/comic';
import { keysOf } from '../../rules/sortKeys';
import type { Database } from './database';
import { insertRow, type Stored, updateRows } from './statements';

export async function findComic(
  db: Database,
  by: 'id' | 'contentHash',
  value: string,
): Promise<Comic | undefined> {
  const [row] = await db.read<Stored<Comic>>(
    `SELECT * FROM Comic WHERE ${by} = ?`,
    [value],
  );
  return (
    row && {
      ...row,
      isFavorite: row.isFavorite === 1,
      isSetAside: row.isSetAside === 1,
      isSolid: row.isSolid === 1,
    }
  );
}

export async function requireComic(db: Database, id: string): Promise<Comic> {
  const comic = await findComic(db, 'id', id);
  if (!comic) {
    throw new Error('This comic is no longer in the library.');
  }
  return comic;
}

export function insertComic(comic: Comic): Statement {
  return insertRow('Comic', { ...comic, ...keysOf(comic) });
}

export function updateProgress(
  id: string,
  progress: Progress,
  now: number,
): Statement {
  return updateRows('Comic', [id], { ...progress, updatedAt: now });
}

/** Pages, sizes, bookmarks and links go with it, by their foreign keys. */
export function deleteComic(id: string): Statement {
  return { sql: 'DELETE FROM Comic WHERE id = ?', params: [id] };
}

export async function measureLibrary(db: Database) {
  const [totals] = await db.read<{ count: number; bytes: number }>(
    'SELECT count(*) AS count, total(fileSizeBytes) AS bytes FROM Comic',
  );
  return totals;
}
