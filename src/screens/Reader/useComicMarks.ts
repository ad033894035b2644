import { useCallback } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { Comic } from '../../rules/comic';
import {
  type Bookmark,
  listBookmarks,
} from '../../services/database/bookmarks';
import { findComic } from '../../services/database/comics';
import type { Database } from '../../services/database/database';

export interface ComicMarks
  extends Pick<Comic, 'isFavorite' | 'directionOverride'> {
  bookmarks: Bookmark[];
}

const marksOf = (
  { isFavorite, directionOverride }: Comic,
  bookmarks: Bookmark[],
) => ({ isFavorite, directionOverride, bookmarks });

/** What can change about an open comic, apart from the reader's place. */
export function useComicMarks(opened: Comic): ComicMarks {
  const read = useCallback(
    async (db: Database) =>
      marksOf(
        (await findComic(db, 'id', opened.id)) ?? opened,
        await listBookmarks(db, opened.id),
      ),
    [opened],
  );
  return useLiveQuery(read) ?? marksOf(opened, []);
}
