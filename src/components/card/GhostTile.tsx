import { View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { usePalette } from '../../theme';
import { coverBox } from './CoverImage';
import { CoverTitle } from './CoverTitle';

const PULSE: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function GhostCover({ width }: { width: number }) {
  return (
    <Animated.View
      style={[
        coverBox(width),
        PULSE,
        { backgroundColor: usePalette().backing },
      ]}
    />
  );
}

/** Holds a tile's exact room until its comic has loaded. */
export function GhostTile({ width }: { width: number }) {
  return (
    <View>
      <GhostCover width={width} />
      <CoverTitle title="" tags={[]} width={width} />
    </View>
  );
}
