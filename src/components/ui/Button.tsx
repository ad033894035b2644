import { useContentFrame } from '../../hooks/useContentFrame';
import {
  makeStyles,
  RADIUS,
  SHADOWS,
  SPACE,
  TARGET,
  type Tone,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Type } from './Type';

const INKS = {
  accent: 'onAccent',
  edged: 'accentInk',
  bare: 'accentInk',
  danger: 'danger',
  overArt: 'overArtInk',
} satisfies Record<string, Tone>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  kind?: keyof typeof INKS;
}

/** A capsule with a label. */
export function Button({
  label,
  icon,
  kind = 'edged',
  style,
  ...props
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.shape, styles.capsule, styles[kind], style]}
    >
      {icon && <Icon name={icon} size={18} tone={INKS[kind]} />}
      <Type
        variant="label"
        tone={INKS[kind]}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Type>
    </Touchable>
  );
}

/** A round icon. Its label is for screen readers. */
export function RoundButton({
  label,
  icon,
  kind = 'edged',
  tone = INKS[kind],
  style,
  ...props
}: Props & { icon: IconName; tone?: Tone }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.shape, styles.round, styles[kind], style]}
    >
      <Icon name={icon} size={21} tone={tone} />
    </Touchable>
  );
}

/** A capsule in a toolbar, which keeps only its icon in a narrow window. */
export function ToolButton(props: Props & { icon: IconName }) {
  return useContentFrame().isNarrow ? (
    <RoundButton {...props} />
  ) : (
    <Button {...props} />
  );
}

const useStyles = makeStyles(palette => ({
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  capsule: { gap: SPACE.s, paddingHorizontal: SPACE.l + 2, maxWidth: '100%' },
  round: { width: TARGET, height: TARGET },
  label: { flexShrink: 1 },
  accent: { backgroundColor: palette.accent, boxShadow: SHADOWS.glow },
  edged: {
    backgroundColor: palette.veil,
    borderWidth: 1,
    borderColor: palette.edge,
  },
  bare: {},
  danger: { backgroundColor: palette.dangerBacking },
  overArt: { backgroundColor: palette.overArtButton },
}));
