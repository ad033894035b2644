import type { Statement } from '../../platform/sql';
import { without } from '../../rules/lists';
import { InvalidInput, validName } from '../../rules/validation';
import type { Database } from './database';
import { IN_LIST } from './statements';

/** What collections and tags share: a unique name, and links to comics. */
export type Grouping = 'collection' | 'tag';

const TABLES = {
  collection: {
    table: 'Collection',
    links: 'CollectionItem',
    column: 'collectionId',
  },
  tag: { table: 'Tag', links: 'ComicTag', column: 'tagId' },
};

/** The name columns for the group `id`. Throws if another group has the name. */
export async function uniqueName(
  db: Database,
  grouping: Grouping,
  id: string,
  typed: string,
) {
  const name = validName(typed);
  const nameKey = name.toLowerCase();
  const [other] = await db.read<{ name: string }>(
    `SELECT name FROM ${TABLES[grouping].table} WHERE nameKey = ? AND id <> ?`,
    [nameKey, id],
  );
  if (other) {
    throw new InvalidInput(
      `There is already a ${grouping} named “${other.name}”.`,
    );
  }
  return { name, nameKey };
}

/** Its links go with it, and its comics stay. */
export function deleteGroup(
  db: Database,
  grouping: Grouping,
  id: string,
): Promise<void> {
  return db.write({
    sql: `DELETE FROM ${TABLES[grouping].table} WHERE id = ?`,
    params: [id],
  });
}

export async function groupIdsOf(
  db: Database,
  grouping: Grouping,
  comicId: string,
): Promise<string[]> {
  const { links, column } = TABLES[grouping];
  const rows = await db.read<{ id: string }>(
    `SELECT ${column} AS id FROM ${links} WHERE comicId = ?`,
    [comicId],
  );
  return rows.map(row => row.id);
}

/** In a collection they go at the end. A comic already linked stays as it is. */
export function linkComics(
  grouping: Grouping,
  id: string,
  comicIds: readonly string[],
): Statement {
  const sql = {
    collection: `INSERT OR IGNORE INTO CollectionItem (collectionId, comicId, position)
      SELECT ?1, value, key + (
        SELECT coalesce(max(position) + 1, 0) FROM CollectionItem WHERE collectionId = ?1
      ) FROM json_each(?2)`,
    tag: 'INSERT OR IGNORE INTO ComicTag (tagId, comicId) SELECT ?1, value FROM json_each(?2)',
  }[grouping];
  return { sql, params: [id, JSON.stringify(comicIds)] };
}

export function unlinkComics(
  grouping: Grouping,
  id: string,
  comicIds: readonly string[],
): Statement {
  const { links, column } = TABLES[grouping];
  return {
    sql: `DELETE FROM ${links} WHERE ${column} = ? AND comicId ${IN_LIST}`,
    params: [id, JSON.stringify(comicIds)],
  };
}

/** Takes one comic from the groups that it was in to those that it is now in. */
export function relinkComic(
  grouping: Grouping,
  comicId: string,
  before: readonly string[],
  after: readonly string[],
): Statement[] {
  return [
    ...without(before, after).map(id => unlinkComics(grouping, id, [comicId])),
    ...without(after, before).map(id => linkComics(grouping, id, [comicId])),
  ];
}
