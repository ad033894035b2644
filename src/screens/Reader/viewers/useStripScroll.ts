import { useCallback, useLayoutEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Progress } from '../../../rules/comic';
import { clamp } from '../../../rules/geometry';
import type { Step } from '../../../rules/spreads';
import { depthOf, placeAt, type Strip } from '../../../rules/strip';
import type { ReaderStore } from '../../../stores/reader';

export type Scroller = AnimatedRef<Animated.ScrollView>;

/** A scroll view rounds its position, so less than this is not a move. */
const ROUNDING = 1.5;
/** A tap leaves a little of what was on screen in view. */
const TAP_SHARE = 0.85;

/**
 * Ties the scroll position to the reader's place. The place is the truth: when
 * a size arrives or the window changes, the scroll position moves to keep it.
 */
export function useStripScroll(
  reader: ReaderStore,
  scroller: Scroller,
  strip: Strip,
  sight: number,
) {
  const bottom = Math.max(0, strip.height - sight);
  const lastPage = strip.bands.length - 1;
  const depthAt = useCallback(
    ({ currentPage, pageOffset }: Progress) =>
      Math.min(depthOf(strip, currentPage, pageOffset), bottom),
    [bottom, strip],
  );
  const depthNow = useCallback(
    () => depthAt(reader.getState().progress),
    [depthAt, reader],
  );
  const roughDepth = useStore(
    reader,
    ({ progress }) => (Math.floor((2 * depthAt(progress)) / sight) * sight) / 2,
  );
  const slot = useStore(reader, state => state.slot);
  /** Until the last page has loaded, the bottom of the strip is only a guess. */
  const isEndKnown = useStore(
    reader.pages,
    state => state.sizes.has(lastPage) || state.loaded.has(lastPage),
  );
  const scroll = useRef({
    depth: 0,
    slot,
    awaitsEnd: false,
    draggedFrom: 0,
  }).current;

  const arrive = useCallback(
    (depth: number) => {
      const { page, offset } = placeAt(strip, depth);
      const atBottom = depth >= bottom - ROUNDING;
      scroll.awaitsEnd = atBottom && !isEndKnown;
      reader.scrolledTo(
        atBottom && isEndKnown
          ? {
              page: lastPage,
              offset: page === lastPage ? offset : 0,
              atEnd: true,
            }
          : { page, offset, atEnd: false },
      );
    },
    [bottom, isEndKnown, lastPage, reader, scroll, strip],
  );

  const align = useCallback(() => {
    scroll.depth = depthNow();
    scroller.current?.scrollTo({ y: scroll.depth, animated: false });
  }, [depthNow, scroll, scroller]);

  useLayoutEffect(() => {
    if (Math.abs(depthNow() - scroll.depth) >= ROUNDING) {
      align();
    }
    if (slot !== scroll.slot) {
      scroll.slot = slot;
      scroll.awaitsEnd = reader.getState().beforeJump !== null;
    }
    if (scroll.awaitsEnd && isEndKnown) {
      scroll.awaitsEnd = false;
      if (depthNow() >= bottom - ROUNDING) {
        arrive(bottom);
      }
    }
  }, [align, arrive, bottom, depthNow, isEndKnown, reader, scroll, slot]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const depth = clamp(nativeEvent.contentOffset.y, 0, bottom);
    if (Math.abs(depth - scroll.depth) >= ROUNDING) {
      scroll.depth = depth;
      arrive(depth);
    }
  }

  const turn = useCallback(
    (step: Step) => {
      if (step > 0 && isEndKnown && depthNow() >= bottom - ROUNDING) {
        reader.finish();
      } else if (bottom > 0) {
        arrive(clamp(depthNow() + step * sight * TAP_SHARE, 0, bottom));
        align();
      }
    },
    [align, arrive, bottom, depthNow, isEndKnown, reader, sight],
  );

  /** Pulling on from the bottom is a turn forward. */
  const dragHandlers = {
    onScrollBeginDrag() {
      scroll.draggedFrom = scroll.depth;
    },
    onScrollEndDrag() {
      if (Math.min(scroll.draggedFrom, scroll.depth) >= bottom - ROUNDING) {
        turn(1);
      }
    },
  };

  return { roughDepth, onScroll, turn, dragHandlers };
}
