import { memo, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { clamp } from '../../../rules/geometry';
import { layOutStrip, pagesBetween } from '../../../rules/strip';
import { Page } from './Page';
import { SpokenControls } from './SpokenControls';
import { useStripScroll } from './useStripScroll';
import { useStripZoom } from './useStripZoom';
import { useIsAtRest, useTap, type ViewerProps } from './viewer';

/** One continuous strip, of which only the part near the screen is mounted. */
export const VerticalViewer = memo((props: ViewerProps) => {
  const { reader, screen, onToggleOverlay } = props;
  const sizes = useStore(reader.pages, state => state.sizes);
  const strip = useMemo(
    () => layOutStrip(reader.comic.pageCount, sizes, screen.width),
    [reader, screen.width, sizes],
  );
  const hasBegun = useStore(
    reader.pages,
    state => state.sizes.size + state.loaded.size > 0,
  );
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const zoom = useStripZoom(scroller, screen);
  /** How much of the strip fits on the screen at this magnification. */
  const sight = screen.height / zoom.scale;
  const { roughDepth, turn, handlers } = useStripScroll(
    reader,
    scroller,
    strip,
    sight,
  );
  const tap = useTap(props, turn);
  const gesture = useMemo(() => Gesture.Race(zoom.drag, tap), [tap, zoom.drag]);
  const isAtRest = useIsAtRest(roughDepth);

  const from = roughDepth - screen.height;
  const to = roughDepth + 3 * screen.height;
  const onScreen = useMemo(
    () => pagesBetween(strip, roughDepth, roughDepth + 1.5 * sight),
    [roughDepth, sight, strip],
  );
  const mounted = useMemo(
    () => pagesBetween(strip, from, to),
    [from, strip, to],
  );
  useLayoutEffect(
    () => reader.pages.want([...new Set([...onScreen, ...mounted])]),
    [mounted, onScreen, reader],
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={screen}>
          <Animated.View style={[styles.lens, screen, zoom.style]}>
            <GestureDetector gesture={zoom.scroll} touchAction="pan-y">
              <Animated.ScrollView
                {...handlers}
                ref={scroller}
                testID="strip"
                tabIndex={0}
                scrollEventThrottle={16}
                scrollEnabled={hasBegun && !zoom.isPinching}
                scrollsToTop={false}
                showsVerticalScrollIndicator={false}
                contentInsetAdjustmentBehavior="never"
              >
                <View style={{ height: strip.height + screen.height - sight }}>
                  {mounted.map(page => {
                    const { top = 0, height = 0 } = strip.bands[page] ?? {};
                    return (
                      <View key={page} style={[styles.band, { top }]}>
                        <Page
                          reader={reader}
                          index={page}
                          width={screen.width}
                          height={height}
                          from={clamp(from - top, 0, height)}
                          to={clamp(to - top, 0, height)}
                          isOnScreen={onScreen.includes(page)}
                          restingScale={isAtRest ? zoom.scale : 0}
                        />
                      </View>
                    );
                  })}
                </View>
              </Animated.ScrollView>
            </GestureDetector>
          </Animated.View>
        </View>
      </GestureDetector>
      <SpokenControls onTurn={turn} onToggleOverlay={onToggleOverlay} />
    </>
  );
});

const styles = StyleSheet.create({
  lens: { transformOrigin: 'top left' },
  band: { position: 'absolute' },
});
