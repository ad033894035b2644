import type { Series } from '../series/series';
import { figure, INK } from './figure';
import { display, wrap, write } from './lettering';
import { speedLines } from './scenery';
import { around, box, HEIGHT, many, oval, type Pen, WIDTH } from './pen';

const SPEECH = 'bold 22px sans-serif';
const NARRATION = 'italic 25px serif';
const LEADING = 30;

function writeLines(
  pen: Pen,
  lines: string[],
  x: number,
  top: number,
  font: string,
) {
  lines.forEach((line, row) =>
    write(pen, line, [x, top + (row + 0.55) * LEADING], font, INK),
  );
}

export function caption(pen: Pen, words: string, color: string, room: number) {
  const { lines, width } = wrap(
    pen,
    words,
    NARRATION,
    Math.min(room - 80, 560),
  );
  const plate = box(0, 0, width + 36, lines.length * LEADING + 24);
  pen.at([18, 18], () => {
    pen.fill(color, plate);
    pen.line(INK, 3, plate);
    writeLines(pen, lines, width / 2 + 18, 12, NARRATION);
  });
}

/** Sits at the top of a panel, with its tail toward the speaker. */
function balloon(pen: Pen, words: string, room: number, speakerX: number) {
  const { lines, width } = wrap(
    pen,
    words.toUpperCase(),
    SPEECH,
    Math.min(room * 0.66, 340),
  );
  const height = lines.length * LEADING;
  const [across, down] = [width * 0.62 + 20, height * 0.62 + 18];
  const [x, y] = [room / 2, down + 16];
  const tip = `${x + (speakerX - x) * 0.6} ${y + down + 40}`;
  const shapes = [oval(x, y, across, down), `M${x - 40} ${y}h80L${tip}Z`];
  shapes.forEach(shape => pen.line(INK, 7, shape));
  shapes.forEach(shape => pen.fill('#fff', shape));
  writeLines(pen, lines, x, y - height / 2, SPEECH);
}

/** Draws one line of a script, with the panel's top left at the origin. */
export function drawPanel(
  pen: Pen,
  { cast, accent, traveller }: Series,
  backdrop: OffscreenCanvas,
  beat: string,
  [width, height]: [number, number],
) {
  const zoom = Math.max(width / WIDTH, height / HEIGHT) * pen.between(1, 1.25);
  const left = (width - WIDTH * zoom) * pen.between(0, 1);
  const top = (height - HEIGHT * zoom) * pen.between(0.4, 0.85);
  pen.context.drawImage(backdrop, left, top, WIDTH * zoom, HEIGHT * zoom);

  const [, name = '', mark, words = ''] =
    /^([a-z]+)([:!]) (.+)/.exec(beat) ?? [];
  const actor = cast[name];
  const facing = Object.keys(cast).indexOf(name) % 2 ? -1 : 1;
  const size = Math.min(width, height) / 520;
  if (!actor) {
    figure(pen, traveller, [
      width * 0.64,
      height * 0.72,
      size * 0.4,
      pen.between(0, 14),
    ]);
    caption(pen, beat, accent, width);
  } else if (mark === ':') {
    // A plain ground behind one side of a talk keeps a page from being all scenery.
    if (facing < 0 && width < WIDTH / 2) {
      pen.fill(accent, box(0, 0, width, height));
      pen.at([width / 2, height * 0.6, 0.5], () =>
        speedLines(pen, '#14121f55', 0, 0),
      );
    }
    const x = width / 2 - facing * Math.max(10, (width - 480) / 2);
    const y = Math.max(height * 0.56, width > 700 ? 0 : 290);
    figure(pen, actor, [
      x,
      y,
      facing * size * pen.between(0.85, 1.15),
      pen.between(-6, 6),
    ]);
    balloon(pen, words, width, x);
  } else {
    const spikes = many(
      26,
      point =>
        ` ${around(0, 0, point % 2 ? 190 : pen.between(280, 420), point / 26)}`,
    );
    figure(pen, `ink #fff M${spikes}Z`, [width / 2, height / 2, size]);
    figure(pen, actor, [
      width / 2,
      height / 2 - size * 70,
      size * 0.7,
      facing * 18,
    ]);
    const scale = Math.min(width / words.length / 11.5, height / 62);
    display(pen, words, [width / 2, height / 2 + size * 130, scale, -8], {
      color: accent,
      weight: 2.8,
      slant: 0.2,
      edge: INK,
      depth: 1,
    });
  }
}
