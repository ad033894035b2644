import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  Fragment,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';
import type { ComicWindow } from '../../hooks/useComicWindow';
import { useContentFrame } from '../../hooks/useContentFrame';
import { useIsDrawn } from '../../hooks/useHasSettled';
import type { ComicCard } from '../../rules/comic';
import { columnsIn, type ListRow } from '../../rules/listRows';
import { COVER, SPACE } from '../../theme';

/** The cover grid's columns in the live window. */
export function useCoverColumns() {
  const { width } = useContentFrame();
  return columnsIn(
    width,
    Math.min(COVER.leastWidth, (width - COVER.gap) / 2),
    COVER.gap,
  );
}

interface CellsProps {
  window?: ComicWindow;
  row: Pick<ListRow, 'first' | 'count'>;
  /** Stands in for a comic that has not loaded. */
  ghost: ReactNode;
  children?(comic: ComicCard): ReactNode;
}

/** The comics of one row, side by side. */
export function Cells({ window, row, ghost, children }: CellsProps) {
  const { margin } = useContentFrame();
  return (
    <View style={[styles.cells, { paddingHorizontal: margin }]}>
      {Array.from({ length: row.count }, (_, column) => {
        const comic = window?.comicAt(row.first + column);
        return (
          <Fragment key={column}>{comic ? children?.(comic) : ghost}</Fragment>
        );
      })}
    </View>
  );
}

interface Props {
  window: ComicWindow;
  rows: readonly ListRow[];
  renderRow(row: ListRow): ReactElement | null;
}

const kindOf = (row: ListRow) => row.kind;

function PlacedList({ window, rows, renderRow }: Props) {
  const { bottom } = useContentFrame();
  const list = useRef<FlashListRef<ListRow>>(null);
  const [opening] = useState(() => {
    const { row: kept, offset = 0 } = window.place;
    const index = rows.findIndex(
      row =>
        row.kind === kept?.kind &&
        kept.first < row.first + Math.max(row.count, 1),
    );
    return { index: Math.max(index, 0), offset: index < 0 ? 0 : offset };
  });
  // FlashList guesses the height of rows that it has not measured, and loses a
  // far opening place when the guess changes. So the rest follow once it has.
  const [hasMeasured, setHasMeasured] = useState(false);
  const firstRows = rows.slice(0, Math.max(opening.index + 1, 5));

  const isDrawn = useIsDrawn(window.place);
  const renderItem = useCallback(
    ({ item }: { item: ListRow }) => renderRow(item),
    [renderRow],
  );

  // A row's key moves with its comics, and FlashList scrolls to keep it in view.
  const { columns } = useCoverColumns();
  const shift = Math.round(window.shift / columns) * columns;
  const keyOf = (row: ListRow) =>
    row.kind + (row.kind === 'covers' ? row.first - shift : row.first);

  function onScroll({ contentOffset }: NativeScrollEvent) {
    const index = list.current?.getFirstVisibleIndex() ?? 0;
    const top = list.current?.getLayout(index)?.y ?? 0;
    window.onScrolled(
      contentOffset.y > 0 ? rows[index] : undefined,
      contentOffset.y - top,
    );
  }

  return (
    <FlashList
      {...(opening.index + opening.offset > 0 && {
        initialScrollIndex: opening.index,
        initialScrollIndexParams: { viewOffset: opening.offset },
      })}
      onCommitLayoutEffect={() => hasMeasured || setHasMeasured(true)}
      drawDistance={isDrawn ? undefined : 0}
      ref={list}
      testID="comic-list"
      data={hasMeasured ? rows : firstRows}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderItem}
      onScroll={event => onScroll(event.nativeEvent)}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottom }}
    />
  );
}

/** A virtualized list that opens where its query was last scrolled to. */
export function ComicList(props: Props) {
  const { columns } = useCoverColumns();
  const { place } = props.window;
  const [shown, setShown] = useState({ place, mounting: 0 });
  if (shown.place !== place) {
    // From the top of one query to the top of the next, the cells are reused.
    const mustMove = Boolean(shown.place.row ?? place.row);
    setShown({ place, mounting: shown.mounting + Number(mustMove) });
  }
  return <PlacedList key={`${columns} ${shown.mounting}`} {...props} />;
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: COVER.gap, paddingBottom: SPACE.l },
});
