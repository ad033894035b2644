import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { DOCK, makeStyles, RADIUS, SPACE } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { Type } from '../ui/Type';

export interface BlankProps {
  icon: IconName;
  title: string;
  message: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

/** Stands where there is nothing to show. */
export function Blank({ icon, title, message, children }: BlankProps) {
  const styles = useStyles();
  return (
    <View style={styles.blank}>
      <View style={styles.disc}>
        <Icon name={icon} size={44} />
      </View>
      <Type role="heading" variant="section" style={styles.words}>
        {title}
      </Type>
      <Type tone="softInk" style={styles.words}>
        {message}
      </Type>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** A blank in the middle of what is left of a screen. */
export function BlankArea({
  above,
  ...blank
}: BlankProps & { above?: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().area}
    >
      {above}
      <Blank {...blank} />
    </ScrollView>
  );
}

const DISC = 110;

const useStyles = makeStyles(palette => ({
  area: { flexGrow: 1, paddingBottom: DOCK.clearance },
  blank: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    padding: SPACE.xxl,
  },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.m,
    borderRadius: RADIUS.full,
    backgroundColor: palette.backing,
  },
  words: { maxWidth: 400, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.m,
    marginTop: SPACE.m,
  },
}));
