import type { Statement } from '../../platform/sql';
import type { Database } from './database';

/** Records that this id's files belong to no comic, until it is cleared. */
export function recordPending(comicId: string): Statement {
  return {
    sql: 'INSERT OR IGNORE INTO PendingFile VALUES (?)',
    params: [comicId],
  };
}

export function clearPending(comicId: string): Statement {
  return {
    sql: 'DELETE FROM PendingFile WHERE comicId = ?',
    params: [comicId],
  };
}

export async function listPending(db: Database): Promise<string[]> {
  const rows = await db.read<{ comicId: string }>(
    'SELECT comicId FROM PendingFile',
  );
  return rows.map(row => row.comicId);
}
