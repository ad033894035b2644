import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { messageOf } from '../../rules/faults';
import { DOCK, makeStyles, RADIUS, SHADOWS, SPACE, TARGET } from '../../theme';
import { Button } from '../ui/Button';
import { Type } from '../ui/Type';

interface Action {
  label: string;
  onPress(): void;
}

const SHOWN_MS = 6000;

export function showToast(text: string, action?: Action): void {
  Toast.show({ type: 'capsule', text1: text, props: { action } });
  AccessibilityInfo.announceForAccessibility(text);
}

/** For a `catch`: says what could not be done, and why. */
export function toastFailure(what: string): (error: unknown) => void {
  return error => showToast(`${what}. ${messageOf(error)}`);
}

export function showUndo(text: string, undo: () => Promise<void>): void {
  showToast(text, {
    label: 'Undo',
    onPress: () => undo().catch(toastFailure('Could not undo')),
  });
}

export const hideToast = () => Toast.hide();

function Capsule({ text, action }: { text?: string; action?: Action }) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.capsule}>
      <Type
        variant="control"
        tone="overArtInk"
        numberOfLines={3}
        style={styles.text}
      >
        {text}
      </Type>
      {action && (
        <Button
          label={action.label}
          kind="overArt"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const KINDS = {
  capsule: ({
    isVisible,
    text1,
    props,
  }: ToastConfigParams<{ action?: Action }>) =>
    isVisible && <Capsule text={text1} action={props.action} />,
};

/** Where toasts appear. The one mounted last is used, so a sheet has its own. */
export function Toasts() {
  const bottomOffset =
    useSafeAreaInsets().bottom + DOCK.lift + DOCK.height + SPACE.m;
  return (
    <Toast
      config={KINDS}
      position="bottom"
      bottomOffset={bottomOffset}
      visibilityTime={SHOWN_MS}
      type="capsule"
    />
  );
}

const useStyles = makeStyles(palette => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET + SPACE.s,
    maxWidth: '92%',
    padding: SPACE.xs,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.toast,
    boxShadow: SHADOWS.glow,
  },
  text: { flexShrink: 1, maxWidth: DOCK.width, paddingHorizontal: SPACE.l },
}));
