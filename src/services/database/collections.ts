import type { Database } from './database';
import { uniqueName } from './groupings';

export interface CollectionSummary {
  id: string;
  name: string;
  count: number;
  /** Of its first comic. */
  coverId: string | null;
  coverPath: string | null;
}

export function listCollections(db: Database): Promise<CollectionSummary[]> {
  return db.read(`
    SELECT Collection.id, name, Comic.id AS coverId, coverPath,
      (SELECT count(*) FROM CollectionItem WHERE collectionId = Collection.id) AS count
    FROM Collection LEFT JOIN Comic ON Comic.id = (
      SELECT comicId FROM CollectionItem WHERE collectionId = Collection.id
      ORDER BY position LIMIT 1
    )
    ORDER BY sortOrder`);
}

/** Renames the collection `id`, or creates it at the end of the list. */
export async function saveCollection(
  db: Database,
  id: string,
  typed: string,
  now: number,
): Promise<void> {
  const { name, nameKey } = await uniqueName(db, 'collection', id, typed);
  await db.write({
    sql: `INSERT INTO Collection (id, name, nameKey, createdAt, sortOrder)
      VALUES (?, ?, ?, ?, (SELECT coalesce(max(sortOrder) + 1, 0) FROM Collection))
      ON CONFLICT (id) DO UPDATE SET name = excluded.name, nameKey = excluded.nameKey`,
    params: [id, name, nameKey, now],
  });
}

export function reorderCollection(
  db: Database,
  id: string,
  comicIds: readonly string[],
): Promise<void> {
  return db.write({
    sql: `UPDATE CollectionItem SET position = placed.key FROM json_each(?) AS placed
      WHERE collectionId = ? AND comicId = placed.value`,
    params: [JSON.stringify(comicIds), id],
  });
}
