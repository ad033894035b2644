import { createContext, type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasSettled } from '../../hooks/useHasSettled';
import { TARGET, usePalette } from '../../theme';

const LastTouch = createContext({ pageX: 0, pageY: 0 });

/** Notes where each touch begins, for the shields under it. */
export function TouchWatcher({ children }: { children: ReactNode }) {
  const [touch] = useState({ pageX: -TARGET, pageY: -TARGET });
  return (
    <View
      style={styles.watcher}
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) => {
        Object.assign(touch, { pageX, pageY });
        return false;
      }}
    >
      <LastTouch value={touch}>{children}</LastTouch>
    </View>
  );
}

const DOUBLE_TAP_MS = 300;

/**
 * Covers the spot whose tap brought up a new surface, until tapping there has
 * paused. So one tap too many cannot press whatever has appeared under it.
 */
export function TapShield({ pause = DOUBLE_TAP_MS }: { pause?: number }) {
  const touch = useContext(LastTouch);
  const { unseen } = usePalette();
  const [spot] = useState({
    left: touch.pageX - TARGET / 2,
    top: touch.pageY - TARGET / 2,
  });
  const [taps, setTaps] = useState(0);
  const hasPaused = useHasSettled(taps, pause);
  return (
    !hasPaused && (
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={() => setTaps(taps + 1)}
        style={[styles.shield, spot, { backgroundColor: unseen }]}
      />
    )
  );
}

const styles = StyleSheet.create({
  watcher: { flex: 1 },
  shield: { position: 'absolute', width: TARGET, height: TARGET },
});
