import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useHasSettled } from '../../../hooks/useHasSettled';
import type { Direction } from '../../../rules/comic';
import type { Size } from '../../../rules/geometry';
import { stepOfTap } from '../../../rules/pageLayout';
import type { ReaderSettings } from '../../../rules/settings';
import type { Step } from '../../../rules/spreads';
import type { ReaderStore } from '../../../stores/reader';

export interface ViewerProps {
  reader: ReaderStore;
  screen: Size;
  direction: Direction;
  fit: ReaderSettings['fit'];
  hasTapZones: boolean;
  onToggleOverlay(): void;
}

/** A finger that moves further than this is dragging, not tapping. */
export const TAP_SLOP = 12;

/** There is no double tap, so a tap acts the moment that the finger lifts. */
export function useTap(
  { screen, direction, hasTapZones, onToggleOverlay }: ViewerProps,
  turn: (step: Step) => void,
) {
  return useMemo(
    () =>
      Gesture.Tap()
        .maxDistance(TAP_SLOP)
        .runOnJS(true)
        .onStart(({ x }) => {
          const step = hasTapZones
            ? stepOfTap(x / screen.width, direction)
            : null;
          if (step) {
            turn(step);
          } else {
            onToggleOverlay();
          }
        }),
    [direction, hasTapZones, onToggleOverlay, screen.width, turn],
  );
}

const REST_MS = 350;

/** Whether a position has held still for a moment. */
export function useIsAtRest(position: number): boolean {
  return useHasSettled(position, REST_MS);
}
