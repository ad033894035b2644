import { StyleSheet, View } from 'react-native';
import { Cells, useCoverColumns } from '../../components/card/ComicList';
import { GhostTile } from '../../components/card/GhostTile';
import { BlankArea, type BlankProps } from '../../components/common/Blank';
import { Button } from '../../components/ui/Button';
import { useLaunched } from '../../contexts/launched';
import { SHELF_NAMES } from '../../rules/labels';
import {
  isNarrowed,
  type LibraryQuery,
  RECENT_DAYS,
  type Shelf,
} from '../../rules/libraryQuery';
import { SPACE } from '../../theme';
import { ShelfLead } from './ShelfLead';
import type { ShelfActions } from './ShelfList';
import type { ShelfLeads } from './useShelves';

const BLANKS: Record<Shelf, BlankProps> = {
  all: {
    icon: 'library-outline',
    title: 'Your library is empty',
    message:
      'Bring in PDF, CBZ and CBR files from this tablet, as many at once as you like.',
  },
  favorites: {
    icon: 'heart-outline',
    title: 'No favorites yet',
    message:
      'Press and hold a cover and choose Favorite, or tap the heart while you read.',
  },
  reading: {
    icon: 'book-outline',
    title: 'Nothing in progress',
    message:
      'Turn past a cover and that comic waits here, at your page, until you finish it.',
  },
  recent: {
    icon: 'sparkles-outline',
    title: 'Nothing new lately',
    message: `Comics that you import stay on this shelf for ${RECENT_DAYS} days.`,
  },
};

interface Props {
  query: LibraryQuery;
  leads: ShelfLeads;
  actions: ShelfActions;
  onImport(): void;
}

export function ShelfBlank({ onImport, ...lead }: Props) {
  const { library } = useLaunched();
  const { query, leads } = lead;
  const { shelf } = query;
  if (isNarrowed(query) && leads.hasComics) {
    const place = shelf === 'all' ? 'your library' : SHELF_NAMES[shelf];
    return (
      <BlankArea
        icon="search-outline"
        title="No results"
        message={`No comic in ${place} matches.`}
      >
        <Button
          label="Clear search and filters"
          kind="accent"
          onPress={library.clearNarrowing}
        />
      </BlankArea>
    );
  }
  return (
    <BlankArea {...BLANKS[shelf]} above={<ShelfLead {...lead} />}>
      {leads.hasComics && (shelf === 'favorites' || shelf === 'reading') ? (
        <Button
          label="Browse all comics"
          kind="accent"
          onPress={() => library.showShelf('all')}
        />
      ) : (
        <Button
          label="Import comics"
          icon="add"
          kind="accent"
          onPress={onImport}
        />
      )}
    </BlankArea>
  );
}

export function ShelfLoading() {
  const { columns, width } = useCoverColumns();
  return (
    <View role="progressbar" aria-label="Loading comics" style={styles.loading}>
      <Cells
        row={{ first: 0, count: columns }}
        ghost={<GhostTile width={width} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { paddingTop: SPACE.xs },
});
