import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ComicTouchable } from '../../components/card/ComicTouchable';
import { CoverImage } from '../../components/card/CoverImage';
import { Blank } from '../../components/common/Blank';
import { TapShield } from '../../components/common/TapShield';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FadeIn } from '../../components/ui/FadeIn';
import { Icon } from '../../components/ui/Icon';
import { Type } from '../../components/ui/Type';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useOpenReader } from '../../hooks/useOpenReader';
import type { Direction } from '../../rules/comic';
import { spokenLabel, summaryLabel } from '../../rules/labels';
import { stepOfTap } from '../../rules/pageLayout';
import type { Database } from '../../services/database/database';
import { findNextIssue } from '../../services/database/upNext';
import type { ReaderStore } from '../../stores/reader';
import { makeStyles, RADIUS, SPACE, TARGET } from '../../theme';
import { FavoriteToggle } from './FavoriteToggle';

/** Someone flipping through taps at least this often. */
const FLIPPING_MS = 700;

interface Props {
  reader: ReaderStore;
  direction: Direction;
  isFavorite: boolean;
}

/** What lies past the last page. Nothing on it happens by itself. */
export function EndCard({ reader, direction, isFavorite }: Props) {
  const { width } = useWindowDimensions();
  const styles = useStyles();
  const navigation = useNavigation();
  const openReader = useOpenReader();
  const { id, title } = reader.comic;
  const found = useLiveQuery(
    useCallback(
      async (db: Database) => ({ next: await findNextIssue(db, id) }),
      [id],
    ),
  );
  const next = found?.next;

  const swipeBack = Gesture.Pan()
    .activeOffsetX(direction === 'rtl' ? -TARGET : TARGET)
    .runOnJS(true)
    .onStart(reader.leaveEnd);

  /** Tapping on past the end must not make the card come and go. */
  function tapOutside(x: number) {
    if (!x || stepOfTap(x / width, direction) !== 1) {
      reader.leaveEnd();
    }
  }

  return (
    <FadeIn style={styles.scrim}>
      <ScrollView contentContainerStyle={styles.room}>
        <GestureDetector gesture={swipeBack}>
          <Pressable
            role="button"
            aria-label="Back to the last page"
            onPress={event => tapOutside(event.nativeEvent.pageX)}
            style={StyleSheet.absoluteFill}
          />
        </GestureDetector>
        {found && (
          <View testID="end-card" style={styles.card}>
            <Blank icon="checkmark-done" title="Finished" message={title}>
              <FavoriteToggle
                comicId={id}
                isFavorite={isFavorite}
                kind="edged"
              />
              <Button
                label="Read again"
                icon="refresh-outline"
                onPress={reader.readAgain}
              />
              <Button
                label="Close"
                icon="close"
                onPress={() => navigation.goBack()}
              />
            </Blank>
            {next && (
              <ComicTouchable
                testID="next-issue"
                aria-label={`Next issue: ${spokenLabel(next, [])}`}
                comic={next}
                onPress={openReader}
              >
                <Card style={styles.next}>
                  <CoverImage comic={next} width={64} />
                  <View style={styles.words}>
                    <Type variant="control" tone="accentInk">
                      Next issue
                    </Type>
                    <Type variant="item" numberOfLines={2}>
                      {next.title}
                    </Type>
                    <Type variant="detail" tone="softInk">
                      {summaryLabel(next)}
                    </Type>
                  </View>
                  <Icon name="chevron-forward" />
                </Card>
              </ComicTouchable>
            )}
          </View>
        )}
      </ScrollView>
      <TapShield pause={FLIPPING_MS} />
    </FadeIn>
  );
}

const useStyles = makeStyles(palette => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.overArt },
  room: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.l,
  },
  card: {
    width: '100%',
    maxWidth: 460,
    padding: SPACE.l,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  next: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.l,
    padding: SPACE.m,
  },
  words: { flex: 1, gap: SPACE.xs },
}));
