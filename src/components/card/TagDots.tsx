import { StyleSheet, View } from 'react-native';
import type { Tag } from '../../rules/comic';
import { PALETTES, RADIUS, SPACE } from '../../theme';

const DOT = 10;
export const TAG_DOTS_HEIGHT = DOT + SPACE.xs;

interface DotProps {
  color: string;
  size?: number;
  /** Keeps the dot clear on a chip of its own colour. */
  isRinged?: boolean;
  testID?: string;
}

export function Dot({ color, size = DOT, isRinged, testID }: DotProps) {
  return (
    <View
      testID={testID}
      style={[
        styles.dot,
        isRinged && styles.ring,
        { width: size, height: size, backgroundColor: color },
      ]}
    />
  );
}

/** As many as fit on one line. */
export function TagDots({ tags }: { tags: readonly Tag[] }) {
  return (
    tags.length > 0 && (
      <View style={styles.line}>
        {tags.map(tag => (
          <Dot key={tag.id} testID="tag-dot" color={tag.color} />
        ))}
      </View>
    )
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
  ring: { borderWidth: 2, borderColor: PALETTES.light.onAccent },
  dot: { borderRadius: RADIUS.full },
});
