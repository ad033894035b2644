import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  scrollTo,
  useAnimatedStyle,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../../../rules/geometry';
import { NO_PINCH, pinched, settle } from '../../../rules/zoom';
import type { Scroller } from './useStripScroll';
import { TAP_SLOP } from './viewer';

/** Magnifies the strip. Sideways it pans; up and down it still scrolls. */
export function useStripZoom(scroller: Scroller, { width }: Size) {
  const depth = useScrollOffset(scroller);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const pinchStart = useSharedValue(NO_PINCH);
  const [settled, setSettled] = useState({ scale: 1, isPinching: false });

  const gestures = useMemo(() => {
    const scroll = Gesture.Native();
    const pinch = Gesture.Pinch()
      .simultaneousWithExternalGesture(scroll)
      .onStart(fingers => {
        pinchStart.value = {
          zoom: {
            scale: scale.value,
            x: x.value,
            y: -depth.value * scale.value,
          },
          fingers,
        };
        scheduleOnRN(setSettled, { scale: scale.value, isPinching: true });
      })
      .onUpdate(fingers => {
        if (fingers.numberOfPointers > 1) {
          const zoom = pinched(pinchStart.value, fingers, 1);
          scale.value = zoom.scale;
          x.value = settle(zoom.x, width * zoom.scale, width);
          scrollTo(scroller, 0, Math.max(0, -zoom.y / zoom.scale), false);
        }
      })
      .onEnd(() => {
        scheduleOnRN(setSettled, { scale: scale.value, isPinching: false });
      });
    const pan = Gesture.Pan()
      .simultaneousWithExternalGesture(scroll)
      .maxPointers(1)
      .activeOffsetX([-TAP_SLOP, TAP_SLOP])
      .onChange(({ changeX }) => {
        x.value = settle(x.value + changeX, width * scale.value, width);
      });
    return { scroll, drag: Gesture.Simultaneous(pinch, pan) };
  }, [depth, pinchStart, scale, scroller, width, x]);

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: settle(x.value, width * scale.value, width) },
      { scale: scale.value },
    ],
  }));

  return { ...gestures, ...settled, style };
}
