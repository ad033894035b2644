import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { SPACE } from '../../theme';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ItemRow, type ItemRowProps } from './ItemRow';

export interface RowAction {
  label: string;
  icon: IconName;
  kind: 'edged' | 'danger';
  onPress(): void;
}

interface RevealedProps {
  actions: readonly RowAction[];
  progress: SharedValue<number>;
  row: SwipeableMethods;
}

/** Hidden from screen readers, which use the row's own buttons. */
function Revealed({ actions, progress, row }: RevealedProps) {
  // The card over them is translucent, so they show only as it clears them.
  const fade = useAnimatedStyle(() => ({
    opacity: Math.min(progress.value, 1) ** 3,
  }));
  return (
    <Animated.View
      aria-hidden
      testID="swipe-actions"
      style={[styles.actions, fade]}
    >
      {actions.map(action => (
        <Button
          key={action.label}
          {...action}
          tabIndex={-1}
          onPress={() => {
            row.close();
            action.onPress();
          }}
        />
      ))}
    </Animated.View>
  );
}

/** A swipe to the left shows the actions, or runs the only one. */
export function SwipeRow({
  actions,
  onPress,
  ...item
}: ItemRowProps & { actions: readonly RowAction[] }) {
  const isAjar = useRef(false);
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(progress, _, row) => (
        <Revealed actions={actions} progress={progress} row={row} />
      )}
      onSwipeableOpenStartDrag={() => (isAjar.current = true)}
      onSwipeableClose={() => (isAjar.current = false)}
      onSwipeableWillOpen={
        actions.length === 1 ? actions[0]?.onPress : undefined
      }
    >
      <ItemRow {...item} onPress={() => isAjar.current || onPress()} />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: SPACE.m,
    paddingBottom: SPACE.m,
  },
});
