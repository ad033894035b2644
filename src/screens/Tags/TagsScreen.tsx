import { useNavigation } from '@react-navigation/native';
import { Dot } from '../../components/card/TagDots';
import { GroupList } from '../../components/groups/GroupList';
import { useLaunched } from '../../contexts/launched';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { listTags, type TagSummary } from '../../services/database/tags';

const dotOf = (tag: TagSummary) => <Dot color={tag.color} size={36} />;

export function TagsScreen() {
  const { library } = useLaunched();
  const navigation = useNavigation();
  return (
    <GroupList
      grouping="tag"
      title="Tags"
      editLabel="Edit"
      blank={{
        icon: 'pricetags-outline',
        title: 'No tags yet',
        message: 'A tag shows as a colored dot under each cover that has it.',
      }}
      groups={useLiveQuery(listTags)}
      pictureOf={dotOf}
      onOpen={tag => {
        library.showTag(tag.id);
        navigation.navigate('Home', { screen: 'Library' });
      }}
    />
  );
}
