import { StyleSheet, View } from 'react-native';
import { CoverImage } from '../../components/card/CoverImage';
import { Card } from '../../components/ui/Card';
import { Type } from '../../components/ui/Type';
import { useContentFrame } from '../../hooks/useContentFrame';
import type { Comic } from '../../rules/comic';
import { dateLabel } from '../../rules/labels';
import { formatBytes, formatCount } from '../../rules/text';
import { SPACE } from '../../theme';

/** The cover, and what cannot be edited. */
export function FileFacts({ comic }: { comic: Comic }) {
  const { isNarrow } = useContentFrame();
  const facts = {
    Format: comic.format.toUpperCase(),
    Pages: formatCount(comic.pageCount),
    'File size': formatBytes(comic.fileSizeBytes),
    Added: dateLabel(comic.addedAt),
  };
  return (
    <View style={[styles.facts, isNarrow ? styles.beside : styles.column]}>
      <CoverImage comic={comic} width={isNarrow ? COLUMN / 2 : COLUMN} />
      <Card style={[styles.card, isNarrow && styles.rest]}>
        {Object.entries(facts).map(([name, value]) => (
          <View key={name} accessible style={styles.fact}>
            <Type variant="control" tone="softInk">
              {name}
            </Type>
            <Type variant="control">{value}</Type>
          </View>
        ))}
      </Card>
    </View>
  );
}

const COLUMN = 232;

const styles = StyleSheet.create({
  facts: { gap: SPACE.l, paddingTop: SPACE.s },
  column: { width: COLUMN },
  beside: { flexDirection: 'row' },
  card: { justifyContent: 'space-between', gap: SPACE.m, padding: SPACE.l },
  rest: { flex: 1 },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
});
