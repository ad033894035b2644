import { showUndo, toastFailure } from '../../components/common/Toasts';
import { useLaunched } from '../../contexts/launched';
import {
  addBookmark,
  type Bookmark,
  removeBookmark,
} from '../../services/database/bookmarks';

export function useBookmarking(comicId: string) {
  const { db, platform } = useLaunched().services;
  return {
    add: (pageIndex: number) =>
      addBookmark(db, {
        id: platform.newId(),
        comicId,
        pageIndex,
        note: null,
        createdAt: platform.now(),
      }).catch(toastFailure('Could not add the bookmark')),
    remove: (bookmark: Bookmark) =>
      removeBookmark(db, bookmark.id).then(
        () => showUndo('Bookmark removed', () => addBookmark(db, bookmark)),
        toastFailure('Could not remove the bookmark'),
      ),
  };
}
