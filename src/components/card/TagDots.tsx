import { StyleSheet, View } from 'react-native';
import type { Tag } from '../../rules/comic';
import { RADIUS, SPACE } from '../../theme';

const DOT = 10;

export function Dot({
  color,
  size = DOT,
  testID,
}: {
  color: string;
  size?: number;
  testID?: string;
}) {
  return (
    <View
      testID={testID}
      style={[
        styles.dot,
        { width: size, height: size, backgroundColor: color },
      ]}
    />
  );
}

/** One line of a fixed height, with or without tags. */
export function TagDots({ tags }: { tags: readonly Tag[] }) {
  return (
    <View style={styles.line}>
      {tags.map(tag => (
        <Dot key={tag.id} testID="tag-dot" color={tag.color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    height: DOT,
    marginTop: SPACE.xs,
    overflow: 'hidden',
  },
  dot: { borderRadius: RADIUS.full },
});
