import { type StyleProp, View, type ViewStyle } from 'react-native';
import { makeStyles, RADIUS } from '../../theme';
import { Icon } from './Icon';

/** The look of a checkbox. Whatever holds it is the control. */
export function Tick({
  isOn,
  style,
}: {
  isOn: boolean;
  style?: StyleProp<ViewStyle>;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isOn && styles.on, style]}>
      {isOn && <Icon name="checkmark" size={18} tone="onAccent" />}
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  ring: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: palette.softInk,
    backgroundColor: palette.surface,
  },
  on: { borderColor: palette.onAccent, backgroundColor: palette.accent },
}));
