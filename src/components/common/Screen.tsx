import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme';

/** The ground of every screen but the Reader, clear of the system's bars. */
export function Screen({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width, height) * 0.8;
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.ground}>
        <View
          style={[
            styles.upper,
            circle,
            { top: -size * 0.4, right: -size * 0.3 },
          ]}
        />
        <View
          style={[
            styles.lower,
            circle,
            { bottom: -size * 0.3, left: -size * 0.4 },
          ]}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.screen },
  ground: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    opacity: 0.45,
    pointerEvents: 'none',
  },
  upper: { position: 'absolute', backgroundColor: palette.upperCircle },
  lower: { position: 'absolute', backgroundColor: palette.lowerCircle },
}));
