import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { View } from 'react-native';
import {
  type ComicItemProps,
  ComicTouchable,
} from '../../components/card/ComicTouchable';
import { Cover } from '../../components/card/Cover';
import { TwoLineTitle } from '../../components/card/CoverTitle';
import { GhostCover } from '../../components/card/GhostTile';
import { TagDots } from '../../components/card/TagDots';
import { RoundButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Tick } from '../../components/ui/Tick';
import { Type } from '../../components/ui/Type';
import {
  pagesLeftLabel,
  seriesLabel,
  spokenLabel,
  standingLabel,
} from '../../rules/labels';
import { fractionRead } from '../../rules/progress';
import { makeStyles, RADIUS, SHADOWS, SPACE, TARGET } from '../../theme';

interface Shape {
  width: number;
  isLatest: boolean;
}

const SIZES = {
  usual: { cover: 104, padding: SPACE.m, title: 'item' },
  large: { cover: 124, padding: SPACE.m, title: 'sheet' },
  largest: { cover: 184, padding: SPACE.xl, title: 'title' },
} as const;
const ROOMY_FROM = 560;

function sizeOf({ width, isLatest }: Shape) {
  const latest = width >= ROOMY_FROM ? SIZES.largest : SIZES.large;
  return isLatest ? latest : SIZES.usual;
}

export function GhostReadingCard(shape: Shape) {
  const { cover, padding } = sizeOf(shape);
  return (
    <Card style={{ width: shape.width, padding }}>
      <GhostCover width={cover} />
    </Card>
  );
}

function WideCard({
  width,
  isLatest,
  lastRead,
  ...props
}: ComicItemProps & Shape & { lastRead: string }) {
  const styles = useStyles();
  const { comic, isChosen, onMenu } = props;
  const size = sizeOf({ width, isLatest });
  const gap = size.padding + SPACE.xs;
  const wordsWidth = width - size.cover - gap - 2 * (size.padding + 1);
  const isLargest = size === SIZES.largest;
  const series = seriesLabel(comic) !== comic.title && seriesLabel(comic);
  const standing = standingLabel(comic);
  const left = pagesLeftLabel(comic);
  const resume = isLargest && isChosen === undefined && 'Resume';
  const facts = (
    <>
      <Type variant="control" tone="softInk">
        {left}
      </Type>
      <Type variant="detail" tone="softInk">
        {lastRead}
      </Type>
    </>
  );
  return (
    <Card style={{ width }}>
      <ComicTouchable
        {...props}
        aria-label={spokenLabel(comic, [
          series,
          standing,
          left,
          lastRead,
          resume,
        ])}
        style={[styles.card, { gap, padding: size.padding }]}
      >
        <View style={styles.words}>
          <TwoLineTitle
            title={comic.title}
            width={wordsWidth - CORNER}
            variant={size.title}
            style={styles.besideCorner}
          />
          {series ? (
            <Type
              variant={isLargest ? 'body' : 'detail'}
              tone="softInk"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.besideCorner}
            >
              {series}
            </Type>
          ) : null}
          <TagDots tags={comic.tags} />
          <Type
            variant={isLargest ? 'sheet' : 'label'}
            tone="accentInk"
            style={styles.standing}
          >
            {standing}
          </Type>
          {isLargest && (
            <ProgressBar
              fraction={fractionRead(comic)}
              width={wordsWidth}
              style={styles.bar}
            />
          )}
          {resume ? (
            <View style={styles.foot}>
              <View style={styles.facts}>{facts}</View>
              <View style={styles.resume}>
                <Icon name="play" size={16} tone="onAccent" />
                <Type variant="label" tone="onAccent">
                  {resume}
                </Type>
              </View>
            </View>
          ) : (
            facts
          )}
        </View>
        <Cover comic={comic} width={size.cover} />
        {isChosen !== undefined && <Tick isOn={isChosen} style={styles.tick} />}
      </ComicTouchable>
      {onMenu && (
        <RoundButton
          label="More actions"
          accessibilityHint={comic.title}
          icon="ellipsis-horizontal"
          kind="bare"
          tone="softInk"
          onPress={() => onMenu(comic)}
          style={styles.more}
        />
      )}
    </Card>
  );
}

/** A comic in progress, with how far and how lately it has been read. */
export const ReadingCard = memo(WideCard, isEqual);

/** What the title leaves free for the button or the tick. */
const CORNER = 32;

const useStyles = makeStyles(palette => ({
  card: { flexDirection: 'row-reverse', flexGrow: 1 },
  words: { flex: 1, gap: 2, paddingVertical: 2 },
  besideCorner: { paddingRight: CORNER },
  standing: { marginTop: 'auto' },
  bar: { marginTop: SPACE.s, marginBottom: SPACE.m },
  foot: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  facts: { flex: 1, gap: 2 },
  resume: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: TARGET,
    paddingHorizontal: SPACE.xxl,
    borderRadius: RADIUS.full,
    backgroundColor: palette.accent,
    boxShadow: SHADOWS.glow,
  },
  tick: { position: 'absolute', top: SPACE.m, right: SPACE.m },
  more: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
}));
