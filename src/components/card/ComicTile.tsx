import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { coverNote, spokenLabel } from '../../rules/labels';
import { SPACE } from '../../theme';
import { Tick } from '../ui/Tick';
import { type ComicItemProps, ComicTouchable } from './ComicTouchable';
import { Cover } from './Cover';
import { CoverTitle } from './CoverTitle';

function Tile({
  width,
  isNew,
  ...props
}: ComicItemProps & { isNew?: boolean }) {
  const { comic, isChosen } = props;
  return (
    <ComicTouchable
      {...props}
      aria-label={spokenLabel(comic, [
        comic.format.toUpperCase(),
        coverNote(comic, isNew),
      ])}
      style={[styles.tile, { width }]}
    >
      <CoverTitle title={comic.title} tags={comic.tags} width={width} />
      <Cover comic={comic} width={width} isNew={isNew}>
        {isChosen !== undefined && <Tick isOn={isChosen} style={styles.tick} />}
      </Cover>
    </ComicTouchable>
  );
}

/** Each load gives new objects, so a tile compares its comic by value. */
export const ComicTile = memo(Tile, isEqual);

const styles = StyleSheet.create({
  // The title is read first, and drawn under the cover.
  tile: { flexDirection: 'column-reverse' },
  tick: { position: 'absolute', right: SPACE.s, bottom: SPACE.xl },
});
