import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Size } from '../../../rules/geometry';
import {
  fitSpread,
  type FittedSpread,
  USUAL_PAGE,
} from '../../../rules/pageLayout';
import type { Spread } from '../../../rules/spreads';
import { startingZoom } from '../../../rules/zoom';
import type { ReaderStore, Slotted } from '../../../stores/reader';
import { SPACE } from '../../../theme';
import { Page } from './Page';
import { SpokenControls } from './SpokenControls';
import { type HeldZoom, usePagedGestures } from './usePagedGestures';
import { useIsAtRest, useTap, type ViewerProps } from './viewer';

interface SpreadProps extends Slotted {
  reader: ReaderStore;
  fitted: FittedSpread;
  screen: Size;
  stride: number;
  held: HeldZoom;
  isOnScreen: boolean;
  restingScale: number;
}

function SpreadView({
  reader,
  slot,
  spread,
  fitted,
  screen,
  stride,
  held,
  ...rest
}: SpreadProps) {
  const { width, height, pageWidths } = fitted;
  const { x, y } = startingZoom(fitted, screen, stride < 0);
  const zoom = useAnimatedStyle(() => {
    const isHeld = held.slot.value === slot;
    return {
      transform: [
        { translateX: isHeld ? held.x.value - x : 0 },
        { translateY: isHeld ? held.y.value - y : 0 },
        { scale: isHeld ? held.scale.value : 1 },
      ],
    };
  });
  return (
    <View style={[styles.slot, screen, { left: slot * stride }]}>
      <Animated.View
        style={[
          styles.spread,
          stride < 0 && styles.mirrored,
          { left: x, top: y, width, height },
          zoom,
        ]}
      >
        {spread.map((page, side) => (
          <Page
            key={page}
            {...rest}
            reader={reader}
            index={page}
            width={pageWidths[side] ?? 0}
            height={height}
          />
        ))}
      </Animated.View>
    </View>
  );
}

/**
 * The spreads around the one on screen stay mounted on a track, so that a turn
 * only moves the track: nothing is extracted or decoded on the way.
 */
export const PagedViewer = memo((props: ViewerProps) => {
  const { reader, screen, direction, fit, onToggleOverlay } = props;
  const slot = useStore(reader, state => state.slot);
  const shown = useStore(reader, state => state.spread);
  const mounted = useStore(reader, state => state.mounted);
  const sizes = useStore(reader.pages, state => state.sizes);
  const fitOf = (spread: Spread) =>
    fitSpread(
      spread.map(page => sizes.get(page) ?? USUAL_PAGE),
      fit,
      screen,
    );
  /** From one slot to the next, which is leftward in right to left. */
  const stride = (screen.width + SPACE.l) * (direction === 'rtl' ? -1 : 1);

  const { drag, track, held, scale } = usePagedGestures(
    reader,
    slot,
    fitOf(shown),
    screen,
    stride,
  );
  const tap = useTap(props, reader.turn);
  const gesture = useMemo(() => Gesture.Race(drag, tap), [drag, tap]);
  const isAtRest = useIsAtRest(slot);
  const shift = useAnimatedStyle(() => ({
    transform: [{ translateX: -track.value * stride }],
  }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, shift]}>
            {[...mounted]
              .sort((a, b) => a.slot - b.slot)
              .map(each => (
                <SpreadView
                  key={each.spread.join()}
                  {...each}
                  reader={reader}
                  fitted={fitOf(each.spread)}
                  screen={screen}
                  stride={stride}
                  held={held}
                  isOnScreen={each.slot === slot}
                  restingScale={isAtRest && each.slot === slot ? scale : 0}
                />
              ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <SpokenControls onTurn={reader.turn} onToggleOverlay={onToggleOverlay} />
    </>
  );
});

const styles = StyleSheet.create({
  // A 3D transform makes it a layer, which can be drawn before it is in view.
  slot: {
    position: 'absolute',
    overflow: 'hidden',
    transform: [{ rotateX: '0deg' }],
  },
  spread: {
    position: 'absolute',
    flexDirection: 'row',
    transformOrigin: 'top left',
  },
  mirrored: { flexDirection: 'row-reverse' },
});
