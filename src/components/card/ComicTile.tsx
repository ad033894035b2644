import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { spokenLabel } from '../../rules/labels';
import { SPACE } from '../../theme';
import { Tick } from '../ui/Tick';
import { type ComicItemProps, ComicTouchable } from './ComicTouchable';
import { Cover } from './Cover';
import { CoverTitle } from './CoverTitle';
import { TagDots } from './TagDots';

function Tile({
  width,
  isNew,
  ...props
}: ComicItemProps & { isNew?: boolean }) {
  const { comic, isChosen } = props;
  return (
    <ComicTouchable
      {...props}
      aria-label={spokenLabel(comic) + (isNew ? ', New' : '')}
      style={{ width }}
    >
      <Cover comic={comic} width={width} isNew={isNew}>
        {isChosen !== undefined && <Tick isOn={isChosen} style={styles.tick} />}
      </Cover>
      <CoverTitle title={comic.title} width={width} />
      <TagDots tags={comic.tags} />
    </ComicTouchable>
  );
}

/** Each load gives new objects, so a tile compares its comic by value. */
export const ComicTile = memo(Tile, isEqual);

const styles = StyleSheet.create({
  tick: { position: 'absolute', right: SPACE.s, bottom: SPACE.xl },
});
