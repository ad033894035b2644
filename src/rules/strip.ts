import { clamp, type Size } from './geometry';
import { USUAL_PAGE } from './pageLayout';

/** A page's place in vertical scroll, in points. */
export interface Band {
  top: number;
  height: number;
}

export interface Strip {
  bands: Band[];
  height: number;
}

/** Stacks the pages at one width, on whole points so that no seam shows. */
export function layOutStrip(
  pageCount: number,
  sizes: ReadonlyMap<number, Size>,
  width: number,
): Strip {
  // Most comics keep one shape, so a size that arrives seldom moves anything.
  const [guess = USUAL_PAGE] = sizes.values();
  const bands: Band[] = [];
  let top = 0;
  for (let page = 0; page < pageCount; page += 1) {
    const size = sizes.get(page) ?? guess;
    const height = Math.max(1, Math.round((width * size.height) / size.width));
    bands.push({ top, height });
    top += height;
  }
  return { bands, height: top };
}

/** The page at a depth in the strip, and how far down it that is (0 to 1). */
export function placeAt(
  { bands }: Strip,
  depth: number,
): { page: number; offset: number } {
  const found = bands.findIndex(band => depth < band.top + band.height);
  const page = found < 0 ? bands.length - 1 : found;
  const { top = 0, height = 1 } = bands[page] ?? {};
  return { page, offset: clamp((depth - top) / height, 0, 1) };
}

export function depthOf(
  { bands }: Strip,
  page: number,
  offset: number,
): number {
  const { top = 0, height = 0 } = bands[page] ?? {};
  return top + offset * height;
}

export function pagesBetween(strip: Strip, from: number, to: number): number[] {
  const first = placeAt(strip, from).page;
  return Array.from(
    { length: placeAt(strip, to).page - first + 1 },
    (_, index) => first + index,
  );
}
