import { useMemo } from 'react';
import { useStore } from 'zustand';
import { ComicMenu } from '../../components/comic/ComicMenu';
import { Screen } from '../../components/common/Screen';
import { useLaunched } from '../../contexts/launched';
import { useComicWindow } from '../../hooks/useComicWindow';
import { useOpenReader } from '../../hooks/useOpenReader';
import { useSheet } from '../../hooks/useSheet';
import type { ComicCard } from '../../rules/comic';
import { ImportSheet } from './ImportSheet';
import { LibraryControls } from './LibraryControls';
import { LibraryHeader } from './LibraryHeader';
import { SelectionBar, SelectionHeader } from './Selection';
import { ShelfBlank, ShelfLoading } from './ShelfBlank';
import { type ShelfActions, ShelfList } from './ShelfList';
import { Standby } from './Standby';
import { useImporting } from './useImporting';
import {
  useLibraryQuery,
  useShelfCounts,
  useShelfLeads,
  useShelvesAhead,
} from './useShelves';

export function LibraryScreen() {
  const { library } = useLaunched();
  const query = useLibraryQuery();
  const window = useComicWindow(query);
  const leads = useShelfLeads();
  const counts = useShelfCounts(query);
  useShelvesAhead(window);
  const selection = useStore(library, state => state.selection);
  const importing = useImporting();
  const menu = useSheet<ComicCard>();
  const openReader = useOpenReader();

  const isSelecting = selection !== null;
  const actions = useMemo(
    (): ShelfActions =>
      isSelecting
        ? { onPress: comic => library.toggleSelected(comic.id) }
        : { onPress: openReader, onMenu: menu.open },
    [isSelecting, library, menu.open, openReader],
  );

  function shelf() {
    if (!window || !leads) {
      return <ShelfLoading />;
    }
    return window.count > 0 ? (
      <ShelfList
        window={window}
        leads={leads}
        selection={selection}
        actions={actions}
      />
    ) : (
      <ShelfBlank
        query={window.query}
        leads={leads}
        actions={actions}
        onImport={importing.pick}
      />
    );
  }

  return (
    <Screen>
      {selection ? (
        <SelectionHeader
          query={query}
          selected={selection.size}
          shown={window?.count ?? 0}
        />
      ) : (
        <LibraryHeader
          canSelect={Boolean(window?.count)}
          onImport={importing.pick}
          onShowImports={importing.show}
        />
      )}
      <LibraryControls query={query} counts={counts} />
      {shelf()}
      {leads?.latest && <Standby comicId={leads.latest.id} />}
      {selection && <SelectionBar selection={selection} />}
      <ImportSheet {...importing.sheet} onImport={importing.pick} />
      {menu.subject && <ComicMenu {...menu.control} comic={menu.subject} />}
    </Screen>
  );
}
