import type { Services } from '.';
import { type Mark, markComics, type Marked } from './database/marks';

/** A place still waiting to be saved goes first, or it would undo the mark. */
export async function applyMark(
  { db, progress, platform }: Services,
  ids: readonly string[],
  mark: Mark,
): Promise<Marked> {
  await progress.flush();
  return markComics(db, ids, mark, platform.now());
}
