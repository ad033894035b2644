import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { CoverImage } from '../../components/card/CoverImage';
import { toastFailure } from '../../components/common/Toasts';
import { RoundButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Type } from '../../components/ui/Type';
import { useLaunched } from '../../contexts/launched';
import { useContentFrame } from '../../hooks/useContentFrame';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ComicCard } from '../../rules/comic';
import { collectionQuery } from '../../rules/libraryQuery';
import { moved } from '../../rules/lists';
import { reorderCollection } from '../../services/database/collections';
import type { Database } from '../../services/database/database';
import { listCards } from '../../services/database/shelves';
import { SPACE, usePalette } from '../../theme';

/** A collection as one column to drag. Each move is saved as it is made. */
export function ReorderList({ collectionId }: { collectionId: string }) {
  const { services } = useLaunched();
  const { margin, bottom } = useContentFrame();
  const { surface, focusEdge } = usePalette();
  const stored = useLiveQuery(
    useCallback(
      (db: Database, now: number) =>
        listCards(db, collectionQuery(collectionId), now),
      [collectionId],
    ),
  );
  // A dropped row must stay put while its order is being written.
  const [arranged, setArranged] = useState<ComicCard[]>();
  const comics = arranged ?? stored ?? [];

  function move(from: number, to: number) {
    const order = moved(comics, from, to);
    setArranged(order);
    reorderCollection(
      services.db,
      collectionId,
      order.map(comic => comic.id),
    ).catch(error => {
      setArranged(undefined);
      toastFailure('Could not save the order')(error);
    });
  }

  function renderRow({
    item: comic,
    drag,
    isActive,
  }: RenderItemParams<ComicCard>) {
    const index = comics.indexOf(comic);
    return (
      <Card
        testID="reorder-row"
        style={[
          styles.row,
          isActive && { backgroundColor: surface, borderColor: focusEdge },
        ]}
      >
        <CoverImage comic={comic} width={44} />
        <Type variant="item" numberOfLines={2} style={styles.title}>
          {comic.title}
        </Type>
        <RoundButton
          label={`Move ${comic.title} up`}
          icon="arrow-up"
          kind="bare"
          disabled={index === 0}
          onPress={() => move(index, index - 1)}
        />
        <RoundButton
          label={`Move ${comic.title} down`}
          icon="arrow-down"
          kind="bare"
          disabled={index === comics.length - 1}
          onPress={() => move(index, index + 1)}
        />
        <RoundButton
          label={`Drag ${comic.title}`}
          icon="reorder-three"
          onPressIn={drag}
        />
      </Card>
    );
  }

  return (
    <DraggableFlatList
      data={comics}
      extraData={comics}
      keyExtractor={comic => comic.id}
      renderItem={renderRow}
      onDragEnd={({ from, to }) => move(from, to)}
      containerStyle={styles.list}
      contentContainerStyle={{
        paddingHorizontal: margin,
        paddingBottom: bottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACE.s,
    padding: SPACE.m,
  },
  title: { flex: 1, marginLeft: SPACE.m },
});
