import type { Size } from './geometry';

/** A band across a page, in its pixels. */
export interface Slice {
  top: number;
  height: number;
}

/** A taller image may be past what a tablet's graphics chip can draw. */
const TALLEST_WHOLE = 8000;
const SLICE_HEIGHT = 2048;

export function slicesOf({ height }: Size): Slice[] {
  const step = height > TALLEST_WHOLE ? SLICE_HEIGHT : height;
  return Array.from({ length: Math.ceil(height / step) }, (_, index) => ({
    top: index * step,
    height: Math.min(step, height - index * step),
  }));
}

/** Such a page is read by its width, so a cap on its long edge would blur it. */
export const isStripShaped = ({ width, height }: Size) => height > 3 * width;

const STRIP_PIXELS = 20_000_000;
const LONGEST_BITMAP = 32_000;

/** The height at which to draw a strip, as near `wantedWidth` wide as memory allows. */
export function stripHeight(
  { width, height }: Size,
  wantedWidth: number,
): number {
  const shape = height / width;
  return Math.round(
    Math.min(
      wantedWidth * shape,
      Math.sqrt(STRIP_PIXELS * shape),
      LONGEST_BITMAP,
    ),
  );
}
