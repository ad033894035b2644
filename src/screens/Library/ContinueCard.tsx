import { View } from 'react-native';
import {
  type ComicItemProps,
  ComicTouchable,
} from '../../components/card/ComicTouchable';
import { CoverImage } from '../../components/card/CoverImage';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Type } from '../../components/ui/Type';
import { useContentFrame } from '../../hooks/useContentFrame';
import { pagesLeftLabel, standingLabel } from '../../rules/labels';
import { fractionRead } from '../../rules/progress';
import { makeStyles, RADIUS, SPACE, TARGET } from '../../theme';

const COVER_WIDTH = 56;

/** The latest comic in progress, one tap away on All. */
export function ContinueCard(
  props: Omit<ComicItemProps, 'width'> & { disabled: boolean },
) {
  const styles = useStyles();
  const { margin, width } = useContentFrame();
  const { comic } = props;
  const place = `${standingLabel(comic)} · ${pagesLeftLabel(comic)}`;
  const wordsWidth =
    width - COVER_WIDTH - TARGET - 2 * (SPACE.m + SPACE.l) - SPACE.s;
  return (
    <ComicTouchable
      {...props}
      testID="continue-reading"
      aria-label={`Continue reading ${comic.title}, ${place}`}
      style={[styles.place, { marginHorizontal: margin }]}
    >
      <Card style={styles.card}>
        <CoverImage comic={comic} width={COVER_WIDTH} />
        <View style={[styles.words, { width: wordsWidth }]}>
          <Type variant="control" tone="accentInk">
            Continue reading
          </Type>
          <Type variant="item" numberOfLines={1} ellipsizeMode="middle">
            {comic.title}
          </Type>
          <ProgressBar fraction={fractionRead(comic)} width={wordsWidth} />
          <Type variant="detail" tone="softInk" numberOfLines={1}>
            {place}
          </Type>
        </View>
        <View style={styles.go}>
          <Icon name="play" tone="onAccent" />
        </View>
      </Card>
    </ComicTouchable>
  );
}

const useStyles = makeStyles(palette => ({
  place: { marginBottom: SPACE.xl },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.l,
    padding: SPACE.m,
  },
  words: { gap: SPACE.xs + 1 },
  go: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: RADIUS.full,
    backgroundColor: palette.accent,
  },
}));
