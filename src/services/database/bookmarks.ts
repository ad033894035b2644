import { validNote } from '../../rules/validation';
import type { Database } from './database';
import { insertRow, updateRows } from './statements';

export type Bookmark = {
  id: string;
  comicId: string;
  pageIndex: number;
  note: string | null;
  createdAt: number;
};

export function listBookmarks(
  db: Database,
  comicId: string,
): Promise<Bookmark[]> {
  return db.read(
    'SELECT * FROM Bookmark WHERE comicId = ? ORDER BY pageIndex',
    [comicId],
  );
}

/** A page that has a bookmark keeps it, and takes the note if it has none. */
export function addBookmark(db: Database, bookmark: Bookmark): Promise<void> {
  const { sql, params } = insertRow('Bookmark', bookmark);
  return db.write({
    sql: `${sql} ON CONFLICT DO UPDATE SET note = coalesce(note, excluded.note)`,
    params,
  });
}

export async function setBookmarkNote(
  db: Database,
  id: string,
  typed: string,
): Promise<void> {
  await db.write(updateRows('Bookmark', [id], { note: validNote(typed) }));
}

export function removeBookmark(db: Database, id: string): Promise<void> {
  return db.write({ sql: 'DELETE FROM Bookmark WHERE id = ?', params: [id] });
}
