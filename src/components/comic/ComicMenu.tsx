import { useNavigation } from '@react-navigation/native';
import { useLaunched } from '../../contexts/launched';
import { useMarking } from '../../hooks/useMarking';
import { useSheet } from '../../hooks/useSheet';
import type { ComicCard } from '../../rules/comic';
import { summaryLabel } from '../../rules/labels';
import { isStarted } from '../../rules/progress';
import type { Grouping } from '../../services/database/groupings';
import type { Mark } from '../../services/database/marks';
import { Sheet, type SheetControl } from '../common/Sheet';
import { ComicGroupsSheet } from '../groups/ComicGroupsSheet';
import { Row } from '../ui/Row';
import { DeleteComicSheet } from './DeleteComicSheet';

interface Props extends SheetControl {
  comic: ComicCard;
  /** Given inside a collection, to take the comic out of it. */
  onTakeOut?(comic: ComicCard): void;
}

/** The long-press menu. It offers only what would change something. */
export function ComicMenu({ comic, onTakeOut, ...control }: Props) {
  const navigation = useNavigation();
  const { sheetTurns } = useLaunched();
  const grouping = useSheet<Grouping>();
  const markComics = useMarking();
  const deleting = useSheet();
  const then = (action: () => void) => () => {
    control.onClose();
    action();
  };
  const mark = (as: Mark) => then(() => markComics([comic.id], as));

  return (
    <>
      <Sheet {...control} title={comic.title} subtitle={summaryLabel(comic)}>
        {comic.isFavorite ? (
          <Row
            icon="heart-dislike-outline"
            label="Remove favorite"
            onPress={mark('unfavorite')}
          />
        ) : (
          <Row
            icon="heart-outline"
            label="Favorite"
            onPress={mark('favorite')}
          />
        )}
        <Row
          icon="albums-outline"
          label="Add to collection"
          onPress={then(() => grouping.open('collection'))}
        />
        {onTakeOut && (
          <Row
            icon="remove-circle-outline"
            label="Remove from collection"
            onPress={then(() => onTakeOut(comic))}
          />
        )}
        <Row
          icon="pricetags-outline"
          label="Tags"
          onPress={then(() => grouping.open('tag'))}
        />
        <Row
          icon="create-outline"
          label="Edit info"
          onPress={then(() =>
            sheetTurns
              .whenFree()
              .then(() =>
                navigation.navigate('ComicInfo', { comicId: comic.id }),
              ),
          )}
        />
        {comic.status === 'reading' && (
          <Row
            icon="pause-outline"
            label="Set aside"
            onPress={mark('setAside')}
          />
        )}
        {comic.status !== 'finished' && (
          <Row
            icon="checkmark-done-outline"
            label="Mark read"
            onPress={mark('read')}
          />
        )}
        {(isStarted(comic) || comic.lastReadAt !== null) && (
          <Row
            icon="refresh-outline"
            label="Mark unread"
            onPress={mark('unread')}
          />
        )}
        <Row
          icon="trash-outline"
          label="Delete"
          isDestructive
          onPress={then(deleting.open)}
        />
      </Sheet>
      {grouping.subject && (
        <ComicGroupsSheet
          {...grouping.control}
          grouping={grouping.subject}
          comic={comic}
        />
      )}
      <DeleteComicSheet {...deleting.control} comic={comic} />
    </>
  );
}
