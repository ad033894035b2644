import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type ComicItemProps,
  ComicTouchable,
} from '../../components/card/ComicTouchable';
import { CoverImage } from '../../components/card/CoverImage';
import { TwoLineTitle } from '../../components/card/CoverTitle';
import { showUndo, toastFailure } from '../../components/common/Toasts';
import { RoundButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Type } from '../../components/ui/Type';
import { useLaunched } from '../../contexts/launched';
import { fileLabel } from '../../rules/labels';
import { dismissUpNext, restoreUpNext } from '../../services/database/upNext';
import { SPACE, TARGET } from '../../theme';

const COVER_WIDTH = 64;
const WORDS_WIDTH = 152;
const EDGES = 2;
const CARD_WIDTH = COVER_WIDTH + WORDS_WIDTH + TARGET + 2 * SPACE.m + EDGES;
/** With the gap that follows it. */
export const ENTRY_WIDTH = CARD_WIDTH + SPACE.m;

function Entry(props: Omit<ComicItemProps, 'width'> & { disabled: boolean }) {
  const { db } = useLaunched().services;
  const { comic, disabled } = props;

  const dismiss = () =>
    dismissUpNext(db, comic.id).then(
      () =>
        showUndo('Hidden until you finish another in its series', () =>
          restoreUpNext(db, comic.id),
        ),
      toastFailure('Could not dismiss it'),
    );

  return (
    <Card style={styles.card}>
      <ComicTouchable {...props} testID="up-next-tile" style={styles.entry}>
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
        disabled={disabled}
        onPress={dismiss}
      />
    </Card>
  );
}

export const UpNextEntry = memo(Entry, isEqual);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', width: CARD_WIDTH, marginRight: SPACE.m },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.m,
    paddingRight: 0,
  },
  words: { width: WORDS_WIDTH, gap: 2 },
});
