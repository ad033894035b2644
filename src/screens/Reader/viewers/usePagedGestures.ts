import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../../../rules/geometry';
import { stepOfSwipe } from '../../../rules/pageLayout';
import {
  confine,
  isSwipe,
  NO_PINCH,
  pinched,
  startingZoom,
  type Zoom,
} from '../../../rules/zoom';
import type { ReaderStore } from '../../../stores/reader';
import { TAP_SLOP } from './viewer';

/** The zoom of the one spread that fingers have moved. Any other is at rest. */
export type HeldZoom = Record<keyof Zoom, SharedValue<number>> & {
  slot: SharedValue<number | null>;
};

const GLIDE = { duration: 180, easing: Easing.out(Easing.cubic) };

function useHeldZoom(): HeldZoom {
  const slot = useSharedValue<number | null>(null);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  return useMemo(() => ({ slot, scale, x, y }), [scale, slot, x, y]);
}

/** Swipe, pinch and pan. They follow the fingers on the UI thread. */
export function usePagedGestures(
  reader: ReaderStore,
  slot: number,
  { width, height }: Size,
  screen: Size,
  stride: number,
) {
  /** The slot at the screen's edge. It is a fraction during a swipe. */
  const track = useSharedValue(slot);
  const held = useHeldZoom();
  const doing = useSharedValue<'undecided' | 'swipe' | 'pan' | 'pinch'>(
    'undecided',
  );
  const pinchStart = useSharedValue(NO_PINCH);
  const [scale, setScale] = useState(1);
  const wasSwiped = useRef(false);

  useLayoutEffect(() => {
    if (wasSwiped.current) {
      track.value = withTiming(slot, GLIDE, () => {
        if (held.slot.value !== slot) {
          held.slot.value = null;
        }
      });
    } else {
      track.value = slot;
      held.slot.value = null;
    }
    wasSwiped.current = false;
    setScale(1);
  }, [held, slot, track, width, height, screen, stride]);

  const drag = useMemo(() => {
    const content = { width, height };

    function zoomNow(): Zoom {
      'worklet';
      return held.slot.value === slot
        ? { scale: held.scale.value, x: held.x.value, y: held.y.value }
        : startingZoom(content, screen, stride < 0);
    }

    function hold(wish: Zoom) {
      'worklet';
      const zoom = confine(wish, content, screen);
      held.scale.value = zoom.scale;
      held.x.value = zoom.x;
      held.y.value = zoom.y;
      held.slot.value = slot;
    }

    function coast(
      position: SharedValue<number>,
      velocity: number,
      length: number,
      room: number,
    ) {
      'worklet';
      const zoomed = length * held.scale.value;
      if (zoomed > room) {
        position.value = withDecay({ velocity, clamp: [room - zoomed, 0] });
      }
    }

    function release(moved: number, speed: number) {
      const step = stepOfSwipe(moved, speed);
      wasSwiped.current =
        step !== null &&
        reader.getState().mounted.some(each => each.slot === slot + step);
      if (!wasSwiped.current) {
        track.value = withTiming(slot, GLIDE);
      }
      if (step) {
        reader.turn(step);
      }
    }

    const pan = Gesture.Pan()
      .minDistance(TAP_SLOP)
      .averageTouches(true)
      .onBegin(() => {
        doing.value = 'undecided';
      })
      .onChange(
        ({
          changeX,
          changeY,
          translationX,
          translationY,
          numberOfPointers,
        }) => {
          const zoom = zoomNow();
          if (
            doing.value === 'undecided' &&
            Math.hypot(translationX, translationY) > 2
          ) {
            const swipes =
              numberOfPointers === 1 &&
              isSwipe(
                zoom,
                { x: translationX, y: translationY },
                content,
                screen,
              );
            doing.value = swipes ? 'swipe' : 'pan';
          }
          if (doing.value === 'swipe') {
            track.value -= changeX / stride;
          } else if (doing.value === 'pan') {
            hold({
              scale: zoom.scale,
              x: zoom.x + changeX,
              y: zoom.y + changeY,
            });
          }
        },
      )
      .onEnd(({ translationX, velocityX, velocityY }, isComplete) => {
        if (doing.value === 'swipe') {
          const forward = isComplete ? -1 / stride : 0;
          scheduleOnRN(release, translationX * forward, velocityX * forward);
        } else if (doing.value === 'pan' && held.slot.value === slot) {
          coast(held.x, velocityX, width, screen.width);
          coast(held.y, velocityY, height, screen.height);
        }
      });

    const pinch = Gesture.Pinch()
      .onStart(fingers => {
        doing.value = 'pinch';
        track.value = slot;
        pinchStart.value = { zoom: zoomNow(), fingers };
      })
      .onUpdate(fingers => {
        if (fingers.numberOfPointers > 1) {
          hold(pinched(pinchStart.value, fingers, screen.width / width));
        }
      })
      .onEnd(() => {
        doing.value = 'pan';
        scheduleOnRN(setScale, zoomNow().scale);
      });

    return Gesture.Simultaneous(pinch, pan);
  }, [
    doing,
    height,
    held,
    pinchStart,
    reader,
    screen,
    slot,
    stride,
    track,
    width,
  ]);

  return { drag, track, held, scale };
}
