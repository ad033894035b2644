import type { Comic } from '../rules/comic';
import {
  editedDetails,
  type TypedDetails,
  typedDetailsOf,
} from '../rules/comicForm';
import { requireComic } from './database/comics';
import type { Database } from './database/database';
import { editComic } from './database/edits';
import { groupIdsOf, relinkComic } from './database/groupings';

/** Everything on the Comic info screen that Save writes and Cancel discards. */
export interface InfoValues
  extends TypedDetails,
    Pick<Comic, 'isFavorite' | 'directionOverride'> {
  tag: string[];
  collection: string[];
}

export async function readInfo(
  db: Database,
  id: string,
): Promise<{ comic: Comic; values: InfoValues }> {
  const [comic, tag, collection] = await Promise.all([
    requireComic(db, id),
    groupIdsOf(db, 'tag', id),
    groupIdsOf(db, 'collection', id),
  ]);
  const { isFavorite, directionOverride } = comic;
  return {
    comic,
    values: {
      ...typedDetailsOf(comic),
      isFavorite,
      directionOverride,
      tag,
      collection,
    },
  };
}

/** Writes what has changed, in one transaction. */
export async function saveInfo(
  db: Database,
  id: string,
  before: InfoValues,
  after: InfoValues,
  now: number,
): Promise<void> {
  const { isFavorite, directionOverride } = after;
  const edits = {
    ...editedDetails(before, after, now),
    ...(isFavorite !== before.isFavorite && { isFavorite }),
    ...(directionOverride !== before.directionOverride && {
      directionOverride,
    }),
  };
  await editComic(db, id, edits, now, [
    ...relinkComic('tag', id, before.tag, after.tag),
    ...relinkComic('collection', id, before.collection, after.collection),
  ]);
}
