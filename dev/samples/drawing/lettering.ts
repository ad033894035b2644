import { box, type Pen, type Place } from './pen';

/** Our own capitals, as strokes 10 high, so that titles look alike anywhere. */
const CAPITALS: Record<string, string> = {
  A: 'M0 10V2.5Q0 0 3 0T6 2.5V10M0 6.2H6',
  B: 'M0 4.8H3Q6 4.8 6 7.4T3 10H0V0H3Q5.7 0 5.7 2.4T3 4.8',
  C: 'M6 2.4Q6 0 3 0T0 2.5V7.5Q0 10 3 10T6 7.6',
  D: 'M0 0H3Q6 0 6 2.8V7.2Q6 10 3 10H0Z',
  E: 'M5 0H0V10H5M0 5H4',
  G: 'M6 2Q6 0 3 0T0 2.5V7.5Q0 10 3 10T6 7.5V5.8H4',
  H: 'M0 0V10M6 0V10M0 5H6',
  I: 'M0 0V10',
  K: 'M0 0V10M6 -1L1.8 5L6 11',
  L: 'M0 0V10H5',
  M: 'M0 10V0H.4L4 7L7.6 0H8V10',
  N: 'M0 10V0H.3L5.7 10H6V0',
  O: 'M0 2.5Q0 0 3 0T6 2.5V7.5Q6 10 3 10T0 7.5Z',
  P: 'M0 10V0H3Q6 0 6 2.9T3 5.8H0',
  R: 'M0 10V0H3Q6 0 6 2.6T3 5.2H0M3 5.2Q6 5.2 6 8V10',
  S: 'M6 2Q6 0 3 0T0 2.3C0 5.6 6 4.2 6 7.6Q6 10 3 10T0 8',
  T: 'M0 0H6M3 0V10',
  U: 'M0 0V7.5Q0 10 3 10T6 7.5V0',
  V: 'M0 0L2.8 10H3.2L6 0',
  '!': 'M0 0V5.5M0 9.9V10',
};
const WIDTHS: Record<string, number> = {
  E: 5,
  I: 0,
  L: 5,
  M: 8,
  ' ': 0,
  '!': 0,
};

export interface Display {
  color: string;
  /** Of a stroke, where a capital is 10 high. */
  weight: number;
  stretch?: number;
  slant?: number;
  gap?: number;
  /** The colour of the outline, and of the block behind it. */
  edge?: string;
  depth?: number;
  /** The colour of a thin line along each stroke. */
  inline?: string;
}

/** A title or a sound effect, centred on its place. */
export function display(pen: Pen, words: string, place: Place, style: Display) {
  const { color, weight, edge, inline } = style;
  const { stretch = 1, slant = 0, gap = 0.8, depth = 0 } = style;
  const strokes = new Path2D();
  let x = 0;
  for (const letter of words) {
    strokes.addPath(new Path2D(CAPITALS[letter]), { a: stretch, e: x, f: -5 });
    x += (WIDTHS[letter] ?? 6) * stretch + weight + gap;
  }
  const coat = (paint: string, width: number, shift = 0) =>
    pen.at([shift / 2 - (x - weight - gap) / 2, shift], () =>
      pen.within(box(-9, -5 - width / 2, x + 18, 10 + width), () =>
        pen.line(paint, width, strokes),
      ),
    );
  pen.at(place, () => {
    pen.context.transform(1, 0, -slant, 1, 0, 0);
    Object.assign(pen.context, { lineCap: 'square', lineJoin: 'miter' });
    for (let shift = 0; edge && shift <= depth; shift += 0.125) {
      coat(edge, weight + 1.2, shift);
    }
    coat(color, weight);
    if (inline) {
      coat(inline, weight / 4);
    }
  });
}

/** One line of type, centred on its place. */
export function write(
  pen: Pen,
  words: string,
  place: Place,
  font: string,
  color: string,
  maxWidth = 860,
) {
  pen.at(place, () => {
    Object.assign(pen.context, {
      font,
      fillStyle: color,
      textAlign: 'center',
      textBaseline: 'middle',
    });
    pen.context.fillText(words, 0, 0, maxWidth);
  });
}

/** Breaks words into lines, and gives the width of the longest. */
export function wrap(pen: Pen, words: string, font: string, maxWidth: number) {
  pen.context.font = font;
  const widthOf = (line: string) => pen.context.measureText(line).width;
  const lines: string[] = [];
  for (const word of words.split(' ')) {
    const fits = lines.length && widthOf(`${lines.at(-1)} ${word}`) <= maxWidth;
    lines.push(fits ? `${lines.pop()} ${word}` : word);
  }
  return { lines, width: Math.max(...lines.map(widthOf)) };
}
