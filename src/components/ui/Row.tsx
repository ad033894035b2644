import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FIELD_HEIGHT, makeStyles, RADIUS, SPACE } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Type } from './Type';

export interface RowProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  subtitle?: string;
  isDestructive?: boolean;
  /** A value, a tick or a switch. */
  trailing?: ReactNode;
}

/** A line of a menu or of settings. Without `onPress` it only informs. */
export function Row({
  icon,
  label,
  subtitle,
  isDestructive,
  trailing,
  ...props
}: RowProps) {
  const styles = useStyles();
  const content = (
    <>
      <View style={[styles.tile, isDestructive && styles.destructive]}>
        <Icon name={icon} tone={isDestructive ? 'danger' : 'accentInk'} />
      </View>
      <View style={styles.words}>
        <Type variant="item" tone={isDestructive ? 'danger' : 'ink'}>
          {label}
        </Type>
        {subtitle ? (
          <Type variant="detail" tone="softInk">
            {subtitle}
          </Type>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return props.onPress ? (
    <Touchable
      aria-label={subtitle ? `${label}, ${subtitle}` : label}
      {...props}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View testID={props.testID} style={styles.row}>
      {content}
    </View>
  );
}

const TILE = 40;

const useStyles = makeStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: FIELD_HEIGHT,
    paddingVertical: SPACE.s,
  },
  tile: {
    width: TILE,
    height: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.m,
    backgroundColor: palette.backing,
  },
  destructive: { backgroundColor: palette.dangerBacking },
  words: { flex: 1, gap: 2 },
}));
