import { useCallback, useMemo, useState } from 'react';
import { CoverGrid } from '../../components/card/CoverGrid';
import { BlankArea } from '../../components/common/Blank';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { toastFailure } from '../../components/common/Toasts';
import { ToolButton } from '../../components/ui/Button';
import { SearchField } from '../../components/ui/SearchField';
import { useLaunched } from '../../contexts/launched';
import { useComicWindow } from '../../hooks/useComicWindow';
import { useContentFrame } from '../../hooks/useContentFrame';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { StackScreenProps } from '../../navigations/routes';
import type { ComicCard } from '../../rules/comic';
import {
  collectionQuery,
  isNarrowed,
  WHOLE_LIBRARY,
} from '../../rules/libraryQuery';
import { toggled, without } from '../../rules/lists';
import type { Database } from '../../services/database/database';
import { linkComics, unlinkComics } from '../../services/database/groupings';
import { listIds } from '../../services/database/shelves';
import { createTyping } from '../../stores/typing';
import { SPACE } from '../../theme';

/** The whole library with checkboxes. Comics join in the order they are ticked. */
export function AddComicsScreen({
  route,
  navigation,
}: StackScreenProps<'AddComics'>) {
  const { collectionId } = route.params;
  const { services } = useLaunched();
  const { margin } = useContentFrame();
  const [search, setSearch] = useState('');
  const [typing] = useState(() => createTyping(setSearch));
  const window = useComicWindow(
    useMemo(() => ({ ...WHOLE_LIBRARY, search }), [search]),
  );
  const members = useLiveQuery(
    useCallback(
      (db: Database, now: number) =>
        listIds(db, collectionQuery(collectionId), now),
      [collectionId],
    ),
  );
  const [ticked, setTicked] = useState<string[]>();
  const chosen = ticked ?? members ?? [];
  const toggle = useCallback(
    (comic: ComicCard) =>
      setTicked(ids => toggled(ids ?? members ?? [], comic.id)),
    [members],
  );

  const save = () =>
    services.db
      .write(
        unlinkComics(
          'collection',
          collectionId,
          without(members ?? [], chosen),
        ),
        linkComics('collection', collectionId, chosen),
      )
      .then(
        () => navigation.isFocused() && navigation.goBack(),
        toastFailure('Could not save the collection'),
      );

  function grid() {
    if (!window || !members) {
      return null;
    }
    if (window.count > 0) {
      return (
        <CoverGrid
          window={window}
          selection={new Set(chosen)}
          onPress={toggle}
        />
      );
    }
    return isNarrowed(window.query) ? (
      <BlankArea
        icon="search-outline"
        title="No results"
        message="Try fewer words. What you have ticked is kept."
      />
    ) : (
      <BlankArea
        icon="library-outline"
        title="No comics to add"
        message="Import some in the Library first."
      />
    );
  }

  return (
    <Screen>
      <Header title="Add comics">
        <ToolButton label="Cancel" icon="close" onPress={navigation.goBack} />
        <ToolButton
          label="Done"
          icon="checkmark"
          kind="accent"
          onPress={save}
        />
      </Header>
      <SearchField
        typing={typing}
        style={{ marginHorizontal: margin, marginBottom: SPACE.l }}
      />
      {grid()}
    </Screen>
  );
}
