import type { Pen, Place } from './pen';

export const INK = '#14121f';
const OUTLINE = 6;

/**
 * Draws a figure, whose origin is its face. Each line of one is a layer, as
 * `<style> <colour> <path>`. The style is `ink` (filled and outlined), `flat`
 * (filled), `line:8` (a stroke that wide) or `limb:40` (an outlined stroke).
 * A `*` after the style repeats the layer in mirror image.
 */
export function figure(pen: Pen, layers: string, place: Place) {
  const layer = /(ink|flat|line|limb):?(\d*)(\*?) (#\w+) (.+)/g;
  pen.at(place, () => {
    for (const match of layers.matchAll(layer)) {
      const [, style, weight, isMirrored, color = '', shape = ''] = match;
      for (const side of isMirrored ? [1, -1] : [1]) {
        pen.at([0, 0, side], () => {
          if (style === 'ink' || style === 'limb') {
            pen.line(INK, Number(weight) + 2 * OUTLINE, shape);
          }
          if (weight) {
            pen.line(color, Number(weight), shape);
          } else {
            pen.fill(color, shape);
          }
        });
      }
    }
  });
}
