import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ComicCard } from '../../rules/comic';
import { coverNote } from '../../rules/labels';
import { fractionRead } from '../../rules/progress';
import { makeStyles, RADIUS, SPACE } from '../../theme';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Type } from '../ui/Type';
import { CoverImage } from './CoverImage';

interface Props {
  comic: ComicCard;
  width: number;
  isNew?: boolean;
  children?: ReactNode;
}

/** A cover with its badge, heart and progress bar. */
export function Cover({ comic, width, isNew, children }: Props) {
  const styles = useStyles();
  const note = coverNote(comic, isNew);
  return (
    <CoverImage comic={comic} width={width}>
      <Type
        variant="badge"
        tone="overArtInk"
        maxFontSizeMultiplier={1.3}
        style={[styles.pill, styles.format]}
      >
        {comic.format.toUpperCase()}
      </Type>
      {comic.isFavorite && (
        <View testID="heart" style={styles.heart}>
          <Icon name="heart" size={15} tone="heart" />
        </View>
      )}
      {note && (
        <Type
          variant="badge"
          tone="overArtInk"
          maxFontSizeMultiplier={1.3}
          style={[styles.pill, styles.note, isNew && styles.fresh]}
        >
          {note}
        </Type>
      )}
      <ProgressBar
        fraction={fractionRead(comic)}
        width={width - 2 * SPACE.s}
        tone={comic.status === 'finished' ? 'success' : 'overArtAccent'}
        trackTone="scrim"
        style={styles.foot}
      />
      {children}
    </CoverImage>
  );
}

const useStyles = makeStyles(palette => ({
  pill: {
    position: 'absolute',
    left: SPACE.s,
    maxWidth: '90%',
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.s,
    overflow: 'hidden',
    backgroundColor: palette.overArt,
  },
  format: { top: SPACE.s, letterSpacing: 0.4 },
  note: { bottom: SPACE.xl },
  fresh: { backgroundColor: palette.accent },
  heart: {
    position: 'absolute',
    top: SPACE.s - 2,
    right: SPACE.s - 2,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: palette.overArt,
  },
  foot: { position: 'absolute', left: SPACE.s, bottom: SPACE.s },
}));
