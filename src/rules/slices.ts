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
