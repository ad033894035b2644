import type { Statement } from '../../platform/sql';
import type { Comic, ComicDetails } from '../../rules/comic';
import { keysOf } from '../../rules/sortKeys';
import { requireComic } from './comics';
import type { Database } from './database';
import { updateRows } from './statements';

export type ComicEdits = Partial<ComicDetails & Pick<Comic, 'isFavorite'>>;

/** Writes only the edited fields and the keys made from them, never progress. */
export async function editComic(
  db: Database,
  id: string,
  edits: ComicEdits,
  now: number,
  alongWith: readonly Statement[] = [],
): Promise<void> {
  const keys = keysOf({ ...(await requireComic(db, id)), ...edits });
  await db.write(
    updateRows('Comic', [id], { ...edits, ...keys, updatedAt: now }),
    ...alongWith,
  );
}
