import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Type } from '../../components/ui/Type';
import { useLaunched } from '../../contexts/launched';
import { useContentFrame } from '../../hooks/useContentFrame';
import { NEWEST_FIRST } from '../../rules/libraryQuery';
import { formatCount } from '../../rules/text';
import { SPACE } from '../../theme';

/** Says that Recently Added is capped, and leads to the rest. */
export function CapNote({
  shown,
  matches,
}: {
  shown: number;
  matches: number;
}) {
  const { library } = useLaunched();
  const { margin } = useContentFrame();
  return (
    <Card style={[styles.note, { marginHorizontal: margin }]}>
      <Type variant="control">{`Newest ${shown} of ${formatCount(
        matches,
      )}`}</Type>
      <Button
        label="See all by date added"
        kind="bare"
        onPress={() => library.showShelf('all', NEWEST_FIRST)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACE.l,
    paddingLeft: SPACE.l,
  },
});
