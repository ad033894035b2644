import { FlatList } from 'react-native';
import { Blank } from '../../components/common/Blank';
import { Sheet, type SheetControl } from '../../components/common/Sheet';
import { TextSheet } from '../../components/common/TextSheet';
import { useLaunched } from '../../contexts/launched';
import { useSheet } from '../../hooks/useSheet';
import {
  type Bookmark,
  setBookmarkNote,
} from '../../services/database/bookmarks';
import type { ReaderStore } from '../../stores/reader';
import { BOOKMARK_ROW_HEIGHT, BookmarkRow } from './BookmarkRow';

interface Props extends SheetControl {
  reader: ReaderStore;
  bookmarks: readonly Bookmark[];
}

export function BookmarksSheet({ reader, bookmarks, isOpen, onClose }: Props) {
  const { db } = useLaunched().services;
  const noting = useSheet<Bookmark>();
  const noted = noting.subject;
  const isEmpty = bookmarks.length === 0;
  return (
    <>
      <Sheet
        isOpen={isOpen && !noting.control.isOpen}
        onClose={onClose}
        title="Bookmarks"
        listHeight={
          isEmpty
            ? undefined
            : Math.max(bookmarks.length, 2) * BOOKMARK_ROW_HEIGHT
        }
      >
        {isEmpty ? (
          <Blank
            icon="bookmark-outline"
            title="No bookmarks yet"
            message="Tap the bookmark at the top of a page to find it here."
          />
        ) : (
          <FlatList
            data={bookmarks}
            windowSize={3}
            renderItem={({ item }) => (
              <BookmarkRow
                comic={reader.comic}
                bookmark={item}
                onNote={() => noting.open(item)}
                onPress={() => {
                  onClose();
                  reader.jump(item.pageIndex);
                }}
              />
            )}
          />
        )}
      </Sheet>
      {noted && (
        <TextSheet
          {...noting.control}
          title={`Page ${noted.pageIndex + 1}`}
          label="Note"
          initial={noted.note ?? ''}
          action="Save"
          onSubmit={typed => setBookmarkNote(db, noted.id, typed)}
        />
      )}
    </>
  );
}
