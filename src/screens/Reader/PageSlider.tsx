import Slider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/ui/Button';
import { Type } from '../../components/ui/Type';
import { spreadLabel } from '../../rules/spreads';
import type { ReaderStore } from '../../stores/reader';
import { SPACE, TARGET, usePalette } from '../../theme';

/** Dragging previews the number, and letting go jumps. */
export function PageSlider({
  reader,
  isMirrored,
}: {
  reader: ReaderStore;
  isMirrored: boolean;
}) {
  const palette = usePalette();
  const { pageCount } = reader.comic;
  const spread = useStore(reader, state => state.spread);
  const page = useStore(reader, state => state.progress.currentPage);
  const beforeJump = useStore(reader, state => state.beforeJump);
  const [dragged, setDragged] = useState<number | null>(null);
  const label = spreadLabel(dragged === null ? spread : [dragged], pageCount);
  const isHeld = useRef(false);

  function moveTo(target: number) {
    if (isHeld.current) {
      setDragged(target);
    } else if (target !== page) {
      // A screen reader moves the slider without ever holding it.
      reader.jump(target);
    }
  }

  return (
    <>
      <View style={styles.line}>
        <Type testID="page-label" variant="label" tone="overArtInk">
          {label}
        </Type>
        {beforeJump && (
          <Button
            label={`Back to page ${beforeJump.currentPage + 1}`}
            icon="arrow-undo-outline"
            kind="overArt"
            onPress={reader.undoJump}
          />
        )}
      </View>
      {pageCount > 1 && (
        <Slider
          testID="page-slider"
          aria-label="Page"
          aria-valuemin={1}
          aria-valuemax={pageCount}
          aria-valuenow={page + 1}
          aria-valuetext={label}
          minimumValue={1}
          maximumValue={pageCount}
          step={1}
          value={page + 1}
          inverted={isMirrored}
          tapToSeek
          onSlidingStart={() => (isHeld.current = true)}
          onValueChange={number => moveTo(number - 1)}
          onSlidingComplete={number => {
            isHeld.current = false;
            setDragged(null);
            reader.jump(number - 1);
          }}
          minimumTrackTintColor={palette.overArtAccent}
          maximumTrackTintColor={palette.overArtTrack}
          thumbTintColor={palette.overArtInk}
          style={styles.slider}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TARGET,
    paddingLeft: SPACE.xs,
  },
  slider: { height: TARGET },
});
