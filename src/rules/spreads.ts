import type { Size } from './geometry';

/** One page, or two in reading order. */
export type Spread = readonly [number] | readonly [number, number];

/** Forward or back through the comic, whichever way it is read. */
export type Step = 1 | -1;

export interface Pairing {
  pageCount: number;
  isDouble: boolean;
  /** A page of unknown size counts as upright. */
  sizes: ReadonlyMap<number, Size>;
}

export const lastOf = (spread: Spread) => spread[1] ?? spread[0];

/** The cover and each wide page stand alone. */
export function standsAlone(
  page: number,
  { pageCount, isDouble, sizes }: Pairing,
): boolean {
  const size = sizes.get(page);
  return (
    !isDouble ||
    page <= 0 ||
    page >= pageCount ||
    (size !== undefined && size.width > size.height)
  );
}

/** Pairing starts again after each page that stands alone. */
export function spreadAt(page: number, pairing: Pairing): Spread {
  if (standsAlone(page, pairing)) {
    return [page];
  }
  let start = page;
  while (!standsAlone(start - 1, pairing)) {
    start -= 1;
  }
  if ((page - start) % 2 === 1) {
    return [page - 1, page];
  }
  return standsAlone(page + 1, pairing) ? [page] : [page, page + 1];
}

/**
 * Where a turn leads, or null past either end. A wide page found late changes
 * the pairing around the spread on screen; the turn still skips no page and
 * repeats none.
 */
export function spreadBeside(
  spread: Spread,
  step: Step,
  pairing: Pairing,
): Spread | null {
  const page = step > 0 ? lastOf(spread) + 1 : spread[0] - 1;
  if (page < 0 || page >= pairing.pageCount) {
    return null;
  }
  const beside = spreadAt(page, pairing);
  return beside.some(other => spread.includes(other)) ? [page] : beside;
}

export function spreadLabel(
  [first, second]: Spread,
  pageCount: number,
): string {
  return second === undefined
    ? `Page ${first + 1} of ${pageCount}`
    : `Pages ${first + 1}–${second + 1} of ${pageCount}`;
}
