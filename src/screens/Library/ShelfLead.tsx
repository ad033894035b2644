import { StyleSheet, View } from 'react-native';
import { isNarrowed, type LibraryQuery } from '../../rules/libraryQuery';
import { SPACE } from '../../theme';
import { ContinueCard } from './ContinueCard';
import type { ShelfActions } from './ShelfList';
import { UpNextStrip } from './UpNextStrip';
import type { ShelfLeads } from './useShelves';

interface Props {
  query: LibraryQuery;
  leads: ShelfLeads;
  actions: ShelfActions;
}

/** The shortcuts of a shelf. They are not on it, so they cannot be selected. */
export function ShelfLead({
  query,
  leads: { latest, upNext },
  actions,
}: Props) {
  const shelf = isNarrowed(query) ? null : query.shelf;
  const isSelecting = !actions.onMenu;
  return (
    <View style={styles.lead}>
      {shelf === 'all' && latest && (
        <ContinueCard comic={latest} {...actions} disabled={isSelecting} />
      )}
      {shelf === 'reading' && upNext.length > 0 && (
        <UpNextStrip comics={upNext} {...actions} disabled={isSelecting} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Never of no height: a list at its top then stays there when this grows.
  lead: { paddingTop: SPACE.xs },
});
