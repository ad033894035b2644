import type { SqlValue } from '../../platform/sql';
import { CARD_FIELDS, type ComicCard } from '../../rules/comic';
import type { Database } from './database';
import type { Stored } from './statements';

const FIELDS = CARD_FIELDS.map(field => `'${field}', Comic.${field}`).join();

// One text value crosses from SQLite far sooner than fifteen columns do.
const CARD = `json_object(${FIELDS}, 'tags', json((
  SELECT json_group_array(json_object('id', Tag.id, 'name', name, 'color', color) ORDER BY nameKey)
  FROM ComicTag JOIN Tag ON Tag.id = tagId WHERE comicId = Comic.id
)))`;

/** `source` is a query from its FROM on, with the Comic table unaliased. */
export async function readCards(
  db: Database,
  source: string,
  params?: readonly SqlValue[],
): Promise<ComicCard[]> {
  const rows = await db.read<{ json: string }>(
    `SELECT ${CARD} AS json ${source}`,
    params,
  );
  return rows.map(({ json }) => {
    const card = JSON.parse(json) as Stored<ComicCard>;
    return {
      ...card,
      isFavorite: card.isFavorite === 1,
      isSetAside: card.isSetAside === 1,
    };
  });
}
