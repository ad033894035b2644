import { useNavigation } from '@react-navigation/native';
import { CoverImage } from '../../components/card/CoverImage';
import { GroupList } from '../../components/groups/GroupList';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import {
  type CollectionSummary,
  listCollections,
} from '../../services/database/collections';

const firstCoverOf = ({ coverId: id, coverPath }: CollectionSummary) => (
  <CoverImage comic={id && coverPath ? { id, coverPath } : null} width={56} />
);

export function CollectionsScreen() {
  const navigation = useNavigation();
  return (
    <GroupList
      grouping="collection"
      title="Collections"
      editLabel="Rename"
      blank={{
        icon: 'albums-outline',
        title: 'No collections yet',
        message:
          'Group comics by story, author or anything else, in the order you choose.',
      }}
      groups={useLiveQuery(listCollections)}
      pictureOf={firstCoverOf}
      onOpen={({ id, name }) => navigation.navigate('Collection', { id, name })}
    />
  );
}
