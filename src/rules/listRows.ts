import { clamp } from './geometry';

/** One line of a list of comics. It shows `count` of them from place `first`. */
export interface ListRow {
  kind: 'lead' | 'heading' | 'covers' | 'latest' | 'cards' | 'note';
  first: number;
  count: number;
  heading?: string;
}

/** Lines of `columns` comics, from place `start` up to `end`. */
export function rowsOf(
  kind: ListRow['kind'],
  columns: number,
  start: number,
  end: number,
): ListRow[] {
  const rows: ListRow[] = [];
  for (let first = start; first < end; first += columns) {
    rows.push({ kind, first, count: Math.min(columns, end - first) });
  }
  return rows;
}

/** Lines of covers, with a heading over each run of comics that share one. */
export function rowsUnderHeadings(
  headings: readonly string[],
  columns: number,
): ListRow[] {
  const starts = [...headings.keys()].filter(
    place => headings[place] !== headings[place - 1],
  );
  return starts.flatMap((first, run): ListRow[] => [
    { kind: 'heading', first, count: 0, heading: headings[first] },
    ...rowsOf('covers', columns, first, starts[run + 1] ?? headings.length),
  ]);
}

/** As many columns as fit, and the width that fills the room with them. */
export function columnsIn(room: number, leastWidth: number, gap: number) {
  const columns = Math.max(1, Math.floor((room + gap) / (leastWidth + gap)));
  return { columns, width: Math.floor((room + gap) / columns - gap) };
}

/** Of `count` items, those in view from `first` on, and `spare` on each side. */
export function rangeInView(
  count: number,
  view: { first: number; fitting: number; spare: number },
): [start: number, end: number] {
  const first = clamp(view.first, 0, Math.max(0, count - view.fitting));
  return [
    Math.max(0, first - view.spare),
    Math.min(count, first + view.fitting + view.spare),
  ];
}
