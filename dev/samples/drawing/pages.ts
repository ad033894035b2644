import type { Issue, Series } from '../series/series';
import { INK } from './figure';
import { write } from './lettering';
import { caption, drawPanel } from './panel';
import { box, createPen, HEIGHT, type Pen, WIDTH } from './pen';

const MARGIN = 44;
const GUTTER = 18;
const STAGE = box(0, 0, WIDTH, HEIGHT);

/** Rows of panels, as `height:width,width`, in twelfths of the page. */
const LAYOUTS = [
  '4:12 4:6,6 4:12',
  '7:12 5:5,7',
  '4:7,5 4:12 4:5,7',
  '5:12 7:12',
  '8:6,6 4:12',
  '4:12 4:12 4:12',
  '5:6,6 7:12',
  '4:5,7 4:7,5 4:12',
];
const ONE_PANEL = '12:12';

type Frame = [x: number, y: number, width: number, height: number];

/** A layout's panels in reading order. */
function framesOf(layout: string, isManga = false): Frame[] {
  const across = (WIDTH - 2 * MARGIN + GUTTER) / 12;
  const down = (HEIGHT - 2.5 * MARGIN + GUTTER) / 12;
  const frames: Frame[] = [];
  let y = MARGIN;
  for (const row of layout.split(' ')) {
    const [tall = 0, ...spans] = row.split(/[:,]/).map(Number);
    let x = MARGIN;
    for (const span of spans) {
      const width = span * across - GUTTER;
      frames.push([
        isManga ? WIDTH - x - width : x,
        y,
        width,
        tall * down - GUTTER,
      ]);
      x += span * across;
    }
    y += tall * down;
  }
  return frames;
}

function framed(pen: Pen, frame: Frame, draw: () => void) {
  pen.within(box(...frame), () => pen.at([frame[0], frame[1]], draw));
  pen.line(INK, 5, box(...frame));
}

function drawCover(pen: Pen, series: Series, issue: Issue) {
  const { accent, issues, isManga, publisher, year } = series;
  issue.setting(pen);
  issue.action(pen);
  series.masthead(pen, issue.story);

  const small = 'bold 21px sans-serif';
  const kind = issues.length === 1 ? 'ONE-SHOT' : isManga ? 'VOLUME' : 'ISSUE';
  const number = `${issues.indexOf(issue) + 1}`;
  pen.at([890, 1180], () => {
    pen.line(accent, 5, box(-70, 0, 140, 196));
    pen.fill(INK, box(-70, 0, 140, 196));
    pen.fill(accent, box(-64, 38, 128, 94));
    write(pen, kind, [0, 21], small, accent, 124);
    write(pen, number, [0, 91], 'bold 88px sans-serif', INK);
    write(pen, `${year}`, [0, 153], small, accent);
    write(pen, publisher, [0, 178], 'bold 15px sans-serif', '#fff', 124);
  });
}

/** Draws an issue, cover first. Each canvas is good until the next is asked for. */
export function* drawPages(series: Series, issue: Issue) {
  const pen = createPen();
  drawCover(pen, series, issue);
  yield pen.context.canvas;

  const backdrop = createPen();
  issue.setting(backdrop);
  const beats = [issue.summary, ...series.script.trim().split(/\n\s*/)];
  const firstLayout = series.issues.indexOf(issue) * 2 + series.year;
  for (let page = 2; beats.length > 0; page++) {
    if (page === 6 && series.centrefold) {
      const wide = createPen(2 * WIDTH);
      for (const side of [1, -1]) {
        wide.at([WIDTH, 0, side], () =>
          wide.within(STAGE, () => issue.setting(wide)),
        );
      }
      series.centrefold(wide);
      yield wide.context.canvas;
      continue;
    }
    const fitting = LAYOUTS.map(layout =>
      framesOf(layout, series.isManga),
    ).filter(frames => frames.length <= beats.length);
    const frames =
      fitting[(firstLayout + page) % fitting.length] ?? framesOf(ONE_PANEL);
    pen.fill(series.paper, STAGE);
    for (const frame of frames) {
      framed(pen, frame, () =>
        drawPanel(pen, series, backdrop.context.canvas, beats.shift() ?? '', [
          frame[2],
          frame[3],
        ]),
      );
    }
    write(pen, `${page}`, [WIDTH / 2, HEIGHT - 32], 'bold 22px serif', INK);
    yield pen.context.canvas;
  }

  const next = series.issues[series.issues.indexOf(issue) + 1];
  (next ?? issue).setting(pen);
  (next ?? issue).action(pen);
  pen.at([20, 20, 2], () =>
    caption(
      pen,
      next ? `Next: ${next.story}` : 'The end',
      series.accent,
      WIDTH / 2,
    ),
  );
  yield pen.context.canvas;
}
