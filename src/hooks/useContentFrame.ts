import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DOCK, SPACE } from '../theme';

const NARROW_BELOW = 600;

/** The room that a screen's content has in the live window. */
export function useContentFrame() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isNarrow = window.width < NARROW_BELOW * window.fontScale;
  const margin = isNarrow ? SPACE.l : SPACE.xxl;
  return {
    isNarrow,
    margin,
    width: window.width - insets.left - insets.right - 2 * margin,
    /** What a list leaves clear for the tab bar. */
    bottom: insets.bottom + DOCK.clearance,
    fontScale: window.fontScale,
  };
}
