import { useMemo } from 'react';
import type { ComicWindow } from '../../hooks/useComicWindow';
import { type ListRow, rowsOf } from '../../rules/listRows';
import { isStarted } from '../../rules/progress';
import { Cells, ComicList, useCoverColumns } from './ComicList';
import { ComicTile } from './ComicTile';
import type { ComicItemProps } from './ComicTouchable';
import { GhostTile } from './GhostTile';

interface Props extends Pick<ComicItemProps, 'onPress' | 'onMenu'> {
  window: ComicWindow;
  selection?: ReadonlySet<string> | null;
}

export function CoverRow({
  window,
  row,
  selection,
  ...actions
}: Props & { row: ListRow }) {
  const { width } = useCoverColumns();
  const marksNew = window.query.shelf === 'recent';
  return (
    <Cells window={window} row={row} ghost={<GhostTile width={width} />}>
      {comic => (
        <ComicTile
          {...actions}
          comic={comic}
          width={width}
          isChosen={selection?.has(comic.id)}
          isNew={marksNew && !isStarted(comic)}
        />
      )}
    </Cells>
  );
}

/** A list of covers and nothing else. */
export function CoverGrid(props: Props) {
  const { columns } = useCoverColumns();
  const { count } = props.window;
  const rows = useMemo(
    () => rowsOf('covers', columns, 0, count),
    [columns, count],
  );
  return (
    <ComicList
      window={props.window}
      rows={rows}
      renderRow={row => <CoverRow {...props} row={row} />}
    />
  );
}
