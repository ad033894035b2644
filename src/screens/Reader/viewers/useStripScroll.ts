import { useCallback, useLayoutEffect, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Progress } from '../../../rules/comic';
import { clamp } from '../../../rules/geometry';
import type { Step } from '../../../rules/spreads';
import { depthOf, placeAt, type Strip } from '../../../rules/strip';
import type { ReaderStore } from '../../../stores/reader';

export type Scroller = AnimatedRef<Animated.ScrollView>;

interface Scrolling {
  depth: number;
  slot: number;
  /** The view has been sent to `depth`, and may not have got there. */
  isAligning?: boolean;
  /** It reached the bottom while that was only a guess. */
  awaitsEnd?: boolean;
  /** How far down a page of unknown size it stands. */
  pointsIntoGuess?: number;
  draggedFrom?: number;
  /** How far down the screen a lone finger landed. */
  touchedAt?: number;
}

/** A scroll view rounds its position, so less than this is not a move. */
const ROUNDING = 1.5;
/** A tap leaves a little of what was on screen in view. */
const TAP_SHARE = 0.85;
const LEAST_PULL = 48;

const differ = (a: number, b: number) => Math.abs(a - b) >= ROUNDING;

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
  const isEndKnown = useStore(
    reader.pages,
    state => state.sizes.has(lastPage) || state.loaded.has(lastPage),
  );
  const [scroll] = useState<Scrolling>({ depth: 0, slot });

  const arrive = useCallback(
    (depth: number, endsJump = false) => {
      const { page, offset } = placeAt(strip, depth);
      const atEnd = !differ(depth, bottom);
      scroll.awaitsEnd = atEnd && !isEndKnown;
      scroll.pointsIntoGuess = reader.pages.getState().sizes.has(page)
        ? undefined
        : depth - depthOf(strip, page, 0);
      reader.scrolledTo(
        atEnd && isEndKnown
          ? { page: lastPage, offset: page === lastPage ? offset : 0, atEnd }
          : { page, offset, atEnd: false },
        endsJump,
      );
    },
    [bottom, isEndKnown, lastPage, reader, scroll, strip],
  );

  const align = useCallback(() => {
    scroll.depth = depthNow();
    scroller.current?.scrollTo({ y: scroll.depth, animated: false });
  }, [depthNow, scroll, scroller]);

  useLayoutEffect(() => {
    const { progress, beforeJump } = reader.getState();
    if (slot !== scroll.slot) {
      Object.assign(scroll, {
        slot,
        awaitsEnd: beforeJump !== null,
        pointsIntoGuess: undefined,
      });
    }
    if (scroll.pointsIntoGuess) {
      // A share of the guess would be far down a page that proves to be a strip.
      arrive(
        Math.min(
          depthOf(strip, progress.currentPage, 0) + scroll.pointsIntoGuess,
          depthNow(),
        ),
      );
    }
    if (differ(depthNow(), scroll.depth)) {
      scroll.isAligning = true;
      align();
    }
    if (scroll.awaitsEnd && isEndKnown) {
      scroll.awaitsEnd = false;
      if (!differ(depthNow(), bottom)) {
        arrive(bottom, true);
      }
    }
  }, [
    align,
    arrive,
    bottom,
    depthNow,
    isEndKnown,
    reader,
    scroll,
    slot,
    strip,
  ]);

  const turn = useCallback(
    (step: Step) => {
      if (step > 0 && isEndKnown && !differ(depthNow(), bottom)) {
        reader.finish();
      } else if (bottom > 0) {
        arrive(clamp(depthNow() + step * sight * TAP_SHARE, 0, bottom));
        align();
      }
    },
    [align, arrive, bottom, depthNow, isEndKnown, reader, sight],
  );

  /** Pulling on from the bottom is a turn forward. */
  function endDrag() {
    if (!differ(Math.min(scroll.draggedFrom ?? 0, scroll.depth), bottom)) {
      turn(1);
    }
  }

  const handlers = {
    onScroll({
      nativeEvent: { contentOffset, contentSize, layoutMeasurement },
    }) {
      // Android scrolls before it resizes the content, and so stops short.
      if (
        scroll.isAligning &&
        differ(contentSize.height - layoutMeasurement.height, bottom)
      ) {
        align();
        return;
      }
      scroll.isAligning = false;
      const depth = clamp(contentOffset.y, 0, bottom);
      if (differ(depth, scroll.depth)) {
        scroll.depth = depth;
        arrive(depth);
      }
    },
    onContentSizeChange: () => scroll.isAligning && align(),
    onScrollBeginDrag() {
      scroll.isAligning = false;
      scroll.draggedFrom = scroll.depth;
    },
    onScrollEndDrag: endDrag,
    // A scroll view with nowhere to go may report no drag, and only its touches.
    onTouchStart({ nativeEvent: { touches } }) {
      scroll.draggedFrom = scroll.depth;
      scroll.touchedAt = touches.length === 1 ? touches[0]?.pageY : undefined;
    },
    onTouchEnd({ nativeEvent: { changedTouches } }) {
      const { touchedAt = 0 } = scroll;
      if (touchedAt - (changedTouches[0]?.pageY ?? touchedAt) > LEAST_PULL) {
        endDrag();
      }
    },
  } satisfies ScrollViewProps;

  return { roughDepth, turn, handlers };
}
