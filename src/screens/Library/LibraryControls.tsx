import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SortSheet } from '../../components/comic/SortSheet';
import { ToolButton } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { SearchField } from '../../components/ui/SearchField';
import { useLaunched } from '../../contexts/launched';
import { useContentFrame } from '../../hooks/useContentFrame';
import { useSheet } from '../../hooks/useSheet';
import { SHELF_NAMES, SORT_NAMES, sortLabel } from '../../rules/labels';
import {
  FIXED_SORTS,
  type Shelf,
  SHELVES,
  sortOf,
} from '../../rules/libraryQuery';
import { SPACE } from '../../theme';
import { FilterControl } from './FilterControl';
import type { ShelfQuery } from './useShelves';

const ONE_LINE_FROM = 1080;

const ShelfChip = memo(
  ({
    shelf,
    ...props
  }: {
    shelf: Shelf;
    count?: number;
    isChosen: boolean;
  }) => {
    const { library } = useLaunched();
    return (
      <Chip
        {...props}
        testID={`shelf-${shelf}`}
        role="tab"
        label={SHELF_NAMES[shelf]}
        onPress={() => library.showShelf(shelf)}
      />
    );
  },
);

function Controls({ query, counts }: { query: ShelfQuery; counts?: number[] }) {
  const { library } = useLaunched();
  const { width, margin, fontScale } = useContentFrame();
  const sorting = useSheet();
  const sort = sortOf(query);
  const isOneLine = width >= ONE_LINE_FROM * fontScale;
  return (
    <View style={isOneLine && styles.oneLine}>
      <View
        style={[
          styles.tools,
          { paddingHorizontal: margin },
          isOneLine && styles.toolsBeside,
        ]}
      >
        <SearchField
          testID="search-field"
          typing={library.typing}
          style={styles.search}
        />
        <ToolButton
          label={SORT_NAMES[sort.key]}
          aria-label={`Sort: ${sortLabel(sort)}`}
          icon={sort.ascending ? 'arrow-up' : 'arrow-down'}
          disabled={query.shelf in FIXED_SORTS}
          onPress={() => sorting.open()}
        />
        <FilterControl filters={query.filters} />
      </View>
      <View
        role="tablist"
        aria-label="Shelves"
        style={[styles.chips, { paddingHorizontal: margin }]}
      >
        {SHELVES.map((shelf, index) => (
          <ShelfChip
            key={shelf}
            shelf={shelf}
            count={counts?.[index]}
            isChosen={shelf === query.shelf}
          />
        ))}
      </View>
      <SortSheet {...sorting.control} title="Sort" sort={sort} />
    </View>
  );
}

/** The shelf chips, the search field, and the sort and filter buttons. */
export const LibraryControls = memo(Controls);

const styles = StyleSheet.create({
  oneLine: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    marginTop: -SPACE.m,
  },
  tools: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  toolsBeside: { flex: 1, paddingLeft: 0 },
  search: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.s,
    paddingVertical: SPACE.m,
  },
});
