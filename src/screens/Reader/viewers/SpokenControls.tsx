import { Pressable, StyleSheet, View } from 'react-native';
import type { Step } from '../../../rules/spreads';
import { TARGET } from '../../../theme';

interface Props {
  onTurn(step: Step): void;
  onToggleOverlay(): void;
}

/** The tap zones for a screen reader or a keyboard. Fingers pass through. */
export function SpokenControls({ onTurn, onToggleOverlay }: Props) {
  const actions = {
    'Previous page': () => onTurn(-1),
    'Show or hide controls': onToggleOverlay,
    'Next page': () => onTurn(1),
  };
  return (
    <View style={styles.zones}>
      {Object.entries(actions).map(([label, act]) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          onPress={act}
          onAccessibilityTap={act}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={act}
          style={styles.zone}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  zones: {
    position: 'absolute',
    top: '25%',
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  zone: { flex: 1, height: 2 * TARGET, pointerEvents: 'none' },
});
