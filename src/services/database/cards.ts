import type { SqlValue } from '../../platform/sql';
import { CARD_FIELDS, type ComicCard, type Tag } from '../../rules/comic';
import type { Database } from './database';
import type { Stored } from './statements';

type CardRow = Stored<Omit<ComicCard, 'tags'>> & { tags: string };

const CARD_COLUMNS = `${CARD_FIELDS.map(field => `Comic.${field}`).join()}, (
  SELECT json_group_array(json_object('id', Tag.id, 'name', name, 'color', color) ORDER BY nameKey)
  FROM ComicTag JOIN Tag ON Tag.id = tagId WHERE comicId = Comic.id
) AS tags`;

/** `source` is a query from its FROM on, with the Comic table unaliased. */
export async function readCards(
  db: Database,
  source: string,
  params?: readonly SqlValue[],
): Promise<ComicCard[]> {
  const rows = await db.read<CardRow>(
    `SELECT ${CARD_COLUMNS} ${source}`,
    params,
  );
  return rows.map(row => ({
    ...row,
    isFavorite: row.isFavorite === 1,
    isSetAside: row.isSetAside === 1,
    tags: JSON.parse(row.tags) as Tag[],
  }));
}
