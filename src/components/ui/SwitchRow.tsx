import { View } from 'react-native';
import { makeStyles, RADIUS } from '../../theme';
import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'icon' | 'label' | 'subtitle'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so it is one large target with one label. */
export function SwitchRow({ value: isOn, onChange, ...props }: Props) {
  const styles = useStyles();
  return (
    <Row
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(palette => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.full,
    backgroundColor: palette.softInk,
  },
  on: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.full,
    backgroundColor: palette.onAccent,
  },
}));
