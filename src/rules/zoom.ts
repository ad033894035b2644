import { clamp, type Size } from './geometry';

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` place the content's top left corner on the screen. */
export interface Zoom extends Point {
  scale: number;
}

const MAX_SCALE = 6;

/** Centres what fits, and lets what does not fit leave no gap. */
export function settle(position: number, length: number, room: number): number {
  'worklet';
  return length <= room
    ? (room - length) / 2
    : clamp(position, room - length, 0);
}

export function confine(
  { scale, x, y }: Zoom,
  content: Size,
  screen: Size,
): Zoom {
  'worklet';
  return {
    scale,
    x: settle(x, content.width * scale, screen.width),
    y: settle(y, content.height * scale, screen.height),
  };
}

/** Unmagnified, at the corner where reading starts. */
export function startingZoom(
  content: Size,
  screen: Size,
  isMirrored: boolean,
): Zoom {
  'worklet';
  return confine(
    { scale: 1, x: isMirrored ? -content.width : 0, y: 0 },
    content,
    screen,
  );
}

/** How far apart two fingers are, against some start, and their midpoint. */
interface Fingers {
  scale: number;
  focalX: number;
  focalY: number;
}

export const NO_PINCH: { zoom: Zoom; fingers: Fingers } = {
  zoom: { scale: 1, x: 0, y: 0 },
  fingers: { scale: 1, focalX: 0, focalY: 0 },
};

/**
 * Magnifies so that what was between the fingers at the start still is. A
 * narrow strip may always grow to the width of the screen.
 */
export function pinched(
  { zoom, fingers: start }: typeof NO_PINCH,
  fingers: Fingers,
  scaleAtFullWidth: number,
): Zoom {
  'worklet';
  const scale = clamp(
    (zoom.scale * fingers.scale) / start.scale,
    1,
    Math.max(MAX_SCALE, scaleAtFullWidth),
  );
  const growth = scale / zoom.scale;
  return {
    scale,
    x: fingers.focalX - (start.focalX - zoom.x) * growth,
    y: fingers.focalY - (start.focalY - zoom.y) * growth,
  };
}

/** A drag turns the page only if it is sideways and has nothing to pan. */
export function isSwipe(
  zoom: Zoom,
  drag: Point,
  content: Size,
  screen: Size,
): boolean {
  'worklet';
  const panned = settle(
    zoom.x + Math.sign(drag.x),
    content.width,
    screen.width,
  );
  return (
    zoom.scale === 1 &&
    Math.abs(drag.x) > Math.abs(drag.y) &&
    Math.abs(panned - zoom.x) < 0.5
  );
}
