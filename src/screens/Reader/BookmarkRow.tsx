import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { coverBox } from '../../components/card/CoverImage';
import { SwipeRow } from '../../components/common/SwipeRow';
import { RoundButton } from '../../components/ui/Button';
import { useLaunched } from '../../contexts/launched';
import type { PagedFile } from '../../services/comicFile';
import { thumbnailUri } from '../../services/covers';
import type { Bookmark } from '../../services/database/bookmarks';
import { ignore } from '../../services/tasks';
import { usePalette } from '../../theme';
import { useBookmarking } from './useBookmarking';

export const BOOKMARK_ROW_HEIGHT = 122;
const THUMBNAIL = coverBox(56);

interface Props {
  comic: PagedFile;
  bookmark: Bookmark;
  onPress(): void;
  onNote(): void;
}

export function BookmarkRow({ comic, bookmark, onPress, onNote }: Props) {
  const { services } = useLaunched();
  const { backing } = usePalette();
  const { remove } = useBookmarking(comic.id);
  const [uri, setUri] = useState<string>();
  const number = bookmark.pageIndex + 1;

  useEffect(() => {
    thumbnailUri(services, comic, bookmark.pageIndex).then(setUri, ignore);
  }, [bookmark.pageIndex, comic, services]);

  return (
    <SwipeRow
      testID="bookmark-row"
      picture={
        <Image
          source={uri}
          accessibilityLabel=""
          cachePolicy="memory"
          style={[THUMBNAIL, { backgroundColor: backing }]}
        />
      }
      title={`Page ${number}`}
      subtitle={bookmark.note}
      onPress={onPress}
      actions={[
        {
          label: 'Delete',
          icon: 'trash-outline',
          kind: 'danger',
          onPress: () => remove(bookmark),
        },
      ]}
    >
      <RoundButton
        label={`${bookmark.note ? 'Edit' : 'Add'} note for page ${number}`}
        icon="create-outline"
        kind="bare"
        onPress={onNote}
      />
      <RoundButton
        label={`Delete bookmark on page ${number}`}
        icon="trash-outline"
        kind="bare"
        tone="danger"
        onPress={() => remove(bookmark)}
      />
    </SwipeRow>
  );
}
