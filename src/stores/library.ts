import { createStore } from 'zustand';
import {
  type Filters,
  NO_FILTERS,
  type Shelf,
  type Sort,
} from '../rules/libraryQuery';
import { without } from '../rules/lists';
import type { AppSettings } from '../rules/settings';
import { ignore } from '../services/tasks';
import type { SettingsStore } from './settings';
import { createTyping } from './typing';

export interface LibraryState {
  search: string;
  filters: Filters;
  /** Stands in for the saved sort until another shelf or sort is chosen. */
  passingSort: Sort | null;
  /** The chosen comics' ids, or null when the reader is not selecting. */
  selection: ReadonlySet<string> | null;
}

/** How the Library is being looked at. The comics come from the database. */
export function createLibraryStore(settings: SettingsStore<AppSettings>) {
  const store = createStore<LibraryState>(() => ({
    search: '',
    filters: NO_FILTERS,
    passingSort: null,
    selection: null,
  }));
  const typing = createTyping(search => changeShown({ search }));

  /** A selection holds only comics that are shown, so it starts again. */
  function changeShown(changes: Partial<LibraryState>) {
    store.setState(({ selection }) => ({
      ...changes,
      selection: selection && new Set(),
    }));
  }

  function showShelf(shelf: Shelf, passingSort: Sort | null = null) {
    if (shelf === settings.getState().shelf) {
      return;
    }
    changeShown({ passingSort });
    settings.change({ shelf }).catch(ignore);
  }

  function clearNarrowing() {
    typing.type('');
    changeShown({ filters: NO_FILTERS });
  }

  return {
    ...store,
    showShelf,
    clearNarrowing,
    typing,
    filter: (filters: Filters) => changeShown({ filters }),
    showTag(tagId: string) {
      clearNarrowing();
      changeShown({ filters: { ...NO_FILTERS, tagIds: [tagId] } });
      showShelf('all');
    },
    /** For a tag or a collection that has been deleted. */
    dropFromFilters(id: string) {
      const { tagIds, collectionId, ...others } = store.getState().filters;
      changeShown({
        filters: {
          ...others,
          tagIds: without(tagIds, [id]),
          collectionId: collectionId === id ? null : collectionId,
        },
      });
    },
    sortBy({ key, ascending }: Sort) {
      store.setState({ passingSort: null });
      return settings.change({ librarySort: key, sortAscending: ascending });
    },
    select: (ids: Iterable<string> | null) =>
      store.setState({ selection: ids && new Set(ids) }),
    toggleSelected(id: string) {
      const selection = new Set(store.getState().selection);
      if (!selection.delete(id)) {
        selection.add(id);
      }
      store.setState({ selection });
    },
  };
}
