import type { ViewProps } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

const FADE: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 150,
};

export function FadeIn({ style, ...props }: ViewProps) {
  return <Animated.View {...props} style={[style, FADE]} />;
}
