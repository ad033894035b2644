import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  DOCK,
  makeStyles,
  RADIUS,
  SHADOWS,
  SPACE,
  type Tone,
} from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { Type } from '../ui/Type';

/** The capsule that floats at the foot of the screen. */
export function Dock(props: Pick<ViewProps, 'role' | 'children'>) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + DOCK.lift;
  return (
    <View style={[styles.berth, { bottom }]}>
      <View {...props} style={styles.dock} />
    </View>
  );
}

interface ButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function DockButton({ label, icon, tone, ...props }: ButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, props['aria-selected'] && styles.selected]}
    >
      <Icon name={icon} size={22} tone={tone} />
      <Type
        variant="detail"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Type>
    </Touchable>
  );
}

const useStyles = makeStyles(palette => ({
  berth: {
    position: 'absolute',
    left: SPACE.m,
    right: SPACE.m,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  dock: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: DOCK.width,
    height: DOCK.height,
    padding: 6,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.floating,
    boxShadow: SHADOWS.lift,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  selected: { backgroundColor: palette.accent, boxShadow: SHADOWS.glow },
  label: { fontWeight: '600' },
}));
