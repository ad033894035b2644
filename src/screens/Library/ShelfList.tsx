import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Cells,
  ComicList,
  useCoverColumns,
} from '../../components/card/ComicList';
import type { ComicItemProps } from '../../components/card/ComicTouchable';
import { CoverRow } from '../../components/card/CoverGrid';
import type { ComicWindow } from '../../hooks/useComicWindow';
import { useContentFrame } from '../../hooks/useContentFrame';
import { dayLabel, lastReadLabel } from '../../rules/labels';
import {
  columnsIn,
  type ListRow,
  rowsOf,
  rowsUnderHeadings,
} from '../../rules/listRows';
import { COVER, SPACE } from '../../theme';
import { CapNote } from './CapNote';
import { GhostReadingCard, ReadingCard } from './ReadingCard';
import { ShelfHeading } from './ShelfHeading';
import { ShelfLead } from './ShelfLead';
import type { ShelfLeads } from './useShelves';

export type ShelfActions = Pick<ComicItemProps, 'onPress' | 'onMenu'>;

interface Props {
  window: ComicWindow;
  leads: ShelfLeads;
  selection: ReadonlySet<string> | null;
  actions: ShelfActions;
}

const LEAD: ListRow = { kind: 'lead', first: 0, count: 0 };
const LEAST_CARD_WIDTH = 360;

function readingRows(count: number, columns: number): ListRow[] {
  const others: ListRow[] = [
    { kind: 'heading', first: 1, count: 0, heading: 'Also in progress' },
  ];
  return [
    ...rowsOf('latest', 1, 0, 1),
    { ...LEAD, first: 1 },
    ...(count > 1 ? others : []),
    ...rowsOf('cards', columns, 1, count),
  ];
}

function recentRows(
  { count, comicAt, now }: ComicWindow,
  columns: number,
): ListRow[] {
  const days = Array.from({ length: count }, (_, index) =>
    dayLabel(comicAt(index)?.addedAt ?? now, now),
  );
  return [{ ...LEAD, kind: 'note' }, ...rowsUnderHeadings(days, columns)];
}

function Shelf({ window, leads, selection, actions }: Props) {
  const frame = useContentFrame();
  const covers = useCoverColumns();
  const cards = columnsIn(
    frame.width,
    LEAST_CARD_WIDTH * frame.fontScale,
    COVER.gap,
  );
  const { query, count, now } = window;
  const { shelf } = query;
  const recent = shelf === 'recent' ? window : null;

  const rows = useMemo(() => {
    if (recent) {
      return recentRows(recent, covers.columns);
    }
    return shelf === 'reading'
      ? readingRows(count, cards.columns)
      : [LEAD, ...rowsOf('covers', covers.columns, 0, count)];
  }, [cards.columns, count, covers.columns, recent, shelf]);

  function renderRow(row: ListRow) {
    switch (row.kind) {
      case 'lead':
        return <ShelfLead query={query} leads={leads} actions={actions} />;
      case 'note':
        return (
          <View style={styles.first}>
            {window.matches > count && (
              <CapNote shown={count} matches={window.matches} />
            )}
          </View>
        );
      case 'heading':
        return <ShelfHeading>{row.heading}</ShelfHeading>;
      case 'covers':
        return (
          <CoverRow
            {...actions}
            window={window}
            row={row}
            selection={selection}
          />
        );
      default: {
        const isLatest = row.kind === 'latest';
        const card = { isLatest, width: isLatest ? frame.width : cards.width };
        return (
          <View style={styles.first}>
            <Cells
              window={window}
              row={row}
              ghost={<GhostReadingCard {...card} />}
            >
              {comic => (
                <ReadingCard
                  {...actions}
                  comic={comic}
                  isChosen={selection?.has(comic.id)}
                  {...card}
                  lastRead={lastReadLabel(comic.lastReadAt ?? now, now)}
                />
              )}
            </Cells>
          </View>
        );
      }
    }
  }

  return <ComicList window={window} rows={rows} renderRow={renderRow} />;
}

export const ShelfList = memo(Shelf);

const styles = StyleSheet.create({
  first: { paddingTop: SPACE.xs },
});
