import type { ReactNode } from 'react';
import { formatCount } from '../../rules/text';
import { makeStyles, RADIUS, SHADOWS, SPACE } from '../../theme';
import { Touchable, type TouchableProps } from './Touchable';
import { Type } from './Type';

interface Props extends Omit<TouchableProps, 'children' | 'role'> {
  role: 'tab' | 'radio' | 'checkbox';
  label: string;
  isChosen: boolean;
  /** An icon or a dot before the label. */
  leading?: ReactNode;
  count?: number;
}

export function Chip({
  label,
  isChosen,
  leading,
  count,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const state =
    props.role === 'tab'
      ? { 'aria-selected': isChosen }
      : { 'aria-checked': isChosen };
  return (
    <Touchable
      aria-label={
        count === undefined ? label : `${label}, ${formatCount(count)}`
      }
      {...state}
      {...props}
      style={[styles.chip, isChosen && styles.chosen, style]}
    >
      {leading}
      <Type
        variant="control"
        tone={isChosen ? 'onAccent' : 'ink'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Type>
      {count !== undefined && (
        <Type
          variant="control"
          tone={isChosen ? 'onAccent' : 'softInk'}
          style={styles.count}
        >
          {formatCount(count)}
        </Type>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(palette => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    maxWidth: '100%',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.chip,
  },
  chosen: {
    backgroundColor: palette.accent,
    borderColor: palette.accent,
    boxShadow: SHADOWS.glow,
  },
  label: { flexShrink: 1 },
  count: { fontWeight: '400', fontVariant: ['tabular-nums'] },
}));
