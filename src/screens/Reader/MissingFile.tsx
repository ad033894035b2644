import { useNavigation } from '@react-navigation/native';
import { DeleteComicSheet } from '../../components/comic/DeleteComicSheet';
import { BlankArea } from '../../components/common/Blank';
import { Screen } from '../../components/common/Screen';
import { Button } from '../../components/ui/Button';
import { useSheet } from '../../hooks/useSheet';
import type { Comic } from '../../rules/comic';

export function MissingFile({ comic }: { comic: Comic }) {
  const navigation = useNavigation();
  const deleting = useSheet();
  return (
    <Screen>
      <BlankArea
        icon="document-outline"
        title="This comic’s file is missing"
        message={`Import “${comic.originalFileName}” again to get it back with your place and bookmarks.`}
      >
        <Button label="Close" onPress={() => navigation.goBack()} />
        <Button
          label="Remove from library"
          kind="danger"
          onPress={() => deleting.open()}
        />
      </BlankArea>
      <DeleteComicSheet
        {...deleting.control}
        comic={comic}
        onDeleted={() => navigation.goBack()}
      />
    </Screen>
  );
}
