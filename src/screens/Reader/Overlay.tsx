import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button, RoundButton } from '../../components/ui/Button';
import { FadeIn } from '../../components/ui/FadeIn';
import { Type } from '../../components/ui/Type';
import { useContentFrame } from '../../hooks/useContentFrame';
import type { ReaderStore } from '../../stores/reader';
import { makeStyles, SPACE } from '../../theme';
import { FavoriteToggle } from './FavoriteToggle';
import { PageSlider } from './PageSlider';
import { useBookmarking } from './useBookmarking';
import type { ComicMarks } from './useComicMarks';

interface Props {
  reader: ReaderStore;
  marks: ComicMarks;
  isMirrored: boolean;
  onBookmarks(): void;
  onSettings(): void;
}

/** Each page on screen has its own toggle, on its own side. */
function BookmarkToggles({ reader, marks, isMirrored }: Props) {
  const spread = useStore(reader, state => state.spread);
  const bookmarking = useBookmarking(reader.comic.id);
  const Toggle = spread.length > 1 ? Button : RoundButton;
  return (isMirrored ? [...spread].reverse() : spread).map(page => {
    const bookmark = marks.bookmarks.find(each => each.pageIndex === page);
    return (
      <Toggle
        key={page}
        label={`${page + 1}`}
        aria-label={`${bookmark ? 'Remove bookmark from' : 'Bookmark'} page ${
          page + 1
        }`}
        icon={bookmark ? 'bookmark' : 'bookmark-outline'}
        kind={bookmark ? 'accent' : 'overArt'}
        onPress={() =>
          bookmark ? bookmarking.remove(bookmark) : bookmarking.add(page)
        }
      />
    );
  });
}

export function Overlay(props: Props) {
  const { reader, marks, isMirrored, onBookmarks, onSettings } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { isNarrow } = useContentFrame();
  const sides = { paddingLeft: left + SPACE.l, paddingRight: right + SPACE.l };
  return (
    <>
      <FadeIn
        style={[styles.bar, styles.top, sides, { paddingTop: top + SPACE.m }]}
      >
        <View style={[styles.naming, isNarrow && styles.ownLine]}>
          <RoundButton
            testID="reader-close"
            label="Close comic"
            icon="close"
            kind="overArt"
            onPress={() => navigation.goBack()}
          />
          <Type
            role="heading"
            variant="item"
            tone="overArtInk"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.title}
          >
            {reader.comic.title}
          </Type>
        </View>
        <FavoriteToggle
          comicId={reader.comic.id}
          isFavorite={marks.isFavorite}
          kind="overArt"
        />
        <BookmarkToggles {...props} />
        <RoundButton
          label="Bookmarks"
          icon="list"
          kind="overArt"
          onPress={() => onBookmarks()}
        />
        <RoundButton
          testID="reader-settings"
          label="Reader settings"
          icon="options-outline"
          kind="overArt"
          onPress={() => onSettings()}
        />
      </FadeIn>
      <FadeIn
        style={[
          styles.bar,
          styles.bottom,
          sides,
          { paddingBottom: bottom + SPACE.s },
        ]}
      >
        <PageSlider reader={reader} isMirrored={isMirrored} />
      </FadeIn>
    </>
  );
}

const useStyles = makeStyles(palette => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: palette.overArtBar,
  },
  top: {
    top: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.s,
    paddingBottom: SPACE.m,
  },
  bottom: { bottom: 0, paddingTop: SPACE.s },
  naming: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
  },
  ownLine: { flexBasis: '100%' },
  title: { flex: 1 },
}));
