import { useMemo, useState } from 'react';
import { CoverGrid } from '../../components/card/CoverGrid';
import { ComicMenu } from '../../components/comic/ComicMenu';
import { BlankArea } from '../../components/common/Blank';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { toastFailure } from '../../components/common/Toasts';
import { Button, ToolButton } from '../../components/ui/Button';
import { useLaunched } from '../../contexts/launched';
import { useComicWindow } from '../../hooks/useComicWindow';
import { useOpenReader } from '../../hooks/useOpenReader';
import { useSheet } from '../../hooks/useSheet';
import type { StackScreenProps } from '../../navigations/routes';
import type { ComicCard } from '../../rules/comic';
import { collectionQuery } from '../../rules/libraryQuery';
import { unlinkComics } from '../../services/database/groupings';
import { ReorderList } from './ReorderList';

export function CollectionScreen({
  route,
  navigation,
}: StackScreenProps<'Collection'>) {
  const { id, name } = route.params;
  const { db } = useLaunched().services;
  const window = useComicWindow(useMemo(() => collectionQuery(id), [id]));
  const [isReordering, setIsReordering] = useState(false);
  const menu = useSheet<ComicCard>();
  const openReader = useOpenReader();
  const addComics = () =>
    navigation.navigate('AddComics', { collectionId: id });
  const takeOut = (comic: ComicCard) =>
    db
      .write(unlinkComics('collection', id, [comic.id]))
      .catch(toastFailure('Could not remove it'));

  if (isReordering) {
    return (
      <Screen>
        <Header title={name}>
          <Button
            label="Done"
            kind="accent"
            onPress={() => setIsReordering(false)}
          />
        </Header>
        <ReorderList collectionId={id} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={name} onBack={navigation.goBack}>
        {window && window.count > 1 && (
          <ToolButton
            label="Reorder"
            icon="swap-vertical"
            onPress={() => setIsReordering(true)}
          />
        )}
        <ToolButton
          label="Add comics"
          icon="add"
          kind="accent"
          onPress={addComics}
        />
      </Header>
      {window?.count === 0 ? (
        <BlankArea
          icon="albums-outline"
          title="This collection is empty"
          message="A comic can be in any number of collections."
        >
          <Button label="Choose comics" kind="accent" onPress={addComics} />
        </BlankArea>
      ) : (
        window && (
          <CoverGrid window={window} onPress={openReader} onMenu={menu.open} />
        )
      )}
      {menu.subject && (
        <ComicMenu {...menu.control} comic={menu.subject} onTakeOut={takeOut} />
      )}
    </Screen>
  );
}
