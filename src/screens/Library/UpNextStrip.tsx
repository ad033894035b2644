import { FlatList, StyleSheet, View } from 'react-native';
import { ComicTouchable } from '../../components/card/ComicTouchable';
import { CoverImage } from '../../components/card/CoverImage';
import { TwoLineTitle } from '../../components/card/CoverTitle';
import { showUndo, toastFailure } from '../../components/common/Toasts';
import { RoundButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Type } from '../../components/ui/Type';
import { useLaunched } from '../../contexts/launched';
import { useContentFrame } from '../../hooks/useContentFrame';
import type { ComicCard } from '../../rules/comic';
import { fileLabel } from '../../rules/labels';
import { dismissUpNext, restoreUpNext } from '../../services/database/upNext';
import { SPACE, TARGET } from '../../theme';
import { ShelfHeading } from './ShelfHeading';
import type { ShelfActions } from './ShelfList';

const COVER_WIDTH = 64;
const WORDS_WIDTH = 152;
const ENTRY_WIDTH = COVER_WIDTH + WORDS_WIDTH + TARGET + 3 * SPACE.m;

export function UpNextStrip({
  comics,
  ...actions
}: ShelfActions & { comics: readonly ComicCard[]; disabled: boolean }) {
  const { db } = useLaunched().services;
  const { margin, width } = useContentFrame();

  const dismiss = (comic: ComicCard) =>
    dismissUpNext(db, comic.id).then(
      () =>
        showUndo('Hidden until you finish another in its series', () =>
          restoreUpNext(db, comic.id),
        ),
      toastFailure('Could not dismiss it'),
    );

  return (
    <>
      <ShelfHeading>Up next</ShelfHeading>
      <FlatList
        horizontal
        data={comics}
        initialNumToRender={Math.ceil(width / ENTRY_WIDTH)}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.strip, { paddingHorizontal: margin }]}
        renderItem={({ item: comic }) => (
          <Card style={styles.card}>
            <ComicTouchable
              {...actions}
              testID="up-next-tile"
              comic={comic}
              style={styles.entry}
            >
              <CoverImage comic={comic} width={COVER_WIDTH} />
              <View style={styles.words}>
                <TwoLineTitle
                  title={comic.title}
                  width={WORDS_WIDTH}
                  variant="label"
                />
                <Type variant="detail" tone="softInk">
                  {fileLabel(comic)}
                </Type>
              </View>
            </ComicTouchable>
            <RoundButton
              label={`Dismiss ${comic.title}`}
              icon="close"
              kind="bare"
              tone="softInk"
              disabled={actions.disabled}
              onPress={() => dismiss(comic)}
            />
          </Card>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingBottom: SPACE.xxl },
  card: { flexDirection: 'row', marginRight: SPACE.m },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.m,
    paddingRight: 0,
  },
  words: { width: WORDS_WIDTH, gap: 2 },
});
