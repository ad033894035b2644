import type { Direction } from './comic';
import type { Size } from './geometry';
import type { ReaderSettings } from './settings';
import type { Step } from './spreads';

export type Mode = 'single' | 'double' | 'vertical';

/** Stands in for a page whose size is not yet known. */
export const USUAL_PAGE: Size = { width: 2, height: 3 };

export function modeOf(
  direction: Direction,
  layout: ReaderSettings['layout'],
  screen: Size,
): Mode {
  if (direction === 'vertical') {
    return 'vertical';
  }
  if (layout === 'auto') {
    return screen.width > screen.height ? 'double' : 'single';
  }
  return layout;
}

export interface FittedSpread extends Size {
  /** Whole points, so that two pages meet without a seam. */
  pageWidths: number[];
}

/** Brings the pages of a spread to one height, and fits them to the screen. */
export function fitSpread(
  pages: readonly Size[],
  fit: ReaderSettings['fit'],
  screen: Size,
): FittedSpread {
  const shapes = pages.map(page => page.width / page.height);
  const shape = shapes.reduce((sum, each) => sum + each);
  const atFullWidth = screen.width / shape;
  const height = {
    width: atFullWidth,
    height: screen.height,
    screen: Math.min(atFullWidth, screen.height),
  }[fit];
  const width = Math.max(pages.length, Math.round(shape * height));
  const second = Math.round((shapes[1] ?? 0) * height);
  return {
    width,
    height: Math.max(1, Math.round(height)),
    pageWidths: [width - second, second].slice(0, pages.length),
  };
}

const EDGE_SHARE = 0.3;

/** The turn that a tap makes, from its place across the screen (0 to 1). */
export function stepOfTap(across: number, direction: Direction): Step | null {
  if (across > EDGE_SHARE && across < 1 - EDGE_SHARE) {
    return null;
  }
  return across > 0.5 === (direction !== 'rtl') ? 1 : -1;
}

const SWIPE_SHARE = 0.15;
const FLICK_SECONDS = 0.25;

/** The turn that a swipe makes. Both measures are in screens, forward. */
export function stepOfSwipe(moved: number, perSecond: number): Step | null {
  const reach = moved + perSecond * FLICK_SECONDS;
  if (Math.abs(reach) < SWIPE_SHARE || reach * moved <= 0) {
    return null;
  }
  return reach > 0 ? 1 : -1;
}
