import type { Tag } from '../../rules/comic';
import { inNaturalOrder } from '../../rules/naturalOrder';
import { foldText } from '../../rules/searchText';
import type { Database } from './database';
import { uniqueName } from './groupings';

export interface TagSummary extends Tag {
  count: number;
}

export async function listTags(db: Database): Promise<TagSummary[]> {
  const tags = await db.read<TagSummary>(
    'SELECT id, name, color, (SELECT count(*) FROM ComicTag WHERE tagId = Tag.id) AS count FROM Tag',
  );
  return inNaturalOrder(tags, tag => foldText(tag.name));
}

/** Changes the tag with this id, or creates it. */
export async function saveTag(db: Database, tag: Tag): Promise<void> {
  const { name, nameKey } = await uniqueName(db, 'tag', tag.id, tag.name);
  await db.write({
    sql: `INSERT INTO Tag (id, name, nameKey, color) VALUES (?, ?, ?, ?)
      ON CONFLICT (id) DO UPDATE
      SET name = excluded.name, nameKey = excluded.nameKey, color = excluded.color`,
    params: [tag.id, name, nameKey, tag.color],
  });
}
