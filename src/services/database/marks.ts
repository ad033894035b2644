import { UNREAD } from '../../rules/progress';
import type { Database } from './database';
import { type Columns, IN_LIST, updateRows } from './statements';

export type Mark = 'read' | 'unread' | 'setAside' | 'favorite' | 'unfavorite';

export interface Marked {
  /** How many comics changed. */
  count: number;
  /** Puts back exactly what the mark replaced. */
  undo(): Promise<void>;
}

/** The comics that each mark would change, and what it sets. */
const marksAt = (now: number): Record<Mark, [string, Columns]> => ({
  read: [
    "status <> 'finished'",
    { status: 'finished', finishedAt: now, isSetAside: false },
  ],
  unread: ["status <> 'unread' OR lastReadAt IS NOT NULL", { ...UNREAD }],
  setAside: ["status = 'reading'", { status: 'unread', isSetAside: true }],
  favorite: ['NOT isFavorite', { isFavorite: true }],
  unfavorite: ['isFavorite', { isFavorite: false }],
});

/** Marks any number of comics in one transaction. */
export async function markComics(
  db: Database,
  ids: readonly string[],
  mark: Mark,
  now: number,
): Promise<Marked> {
  const [wouldChange, values] = marksAt(now)[mark];
  const columns = { ...values, updatedAt: now };
  const names = Object.keys(columns);
  const before = await db.read<{ id: string }>(
    `SELECT id, ${names.join()} FROM Comic WHERE id ${IN_LIST} AND (${wouldChange})`,
    [JSON.stringify(ids)],
  );
  await db.write(
    updateRows(
      'Comic',
      before.map(row => row.id),
      columns,
    ),
  );

  const restored = names.map(name => `${name} = saved.value ->> '${name}'`);
  return {
    count: before.length,
    undo: () =>
      db.write({
        sql: `UPDATE Comic SET ${restored.join()}
          FROM json_each(?) AS saved WHERE Comic.id = saved.value ->> 'id'`,
        params: [JSON.stringify(before)],
      }),
  };
}
