import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentFrame } from '../../hooks/useContentFrame';
import { SPACE, TARGET } from '../../theme';
import { RoundButton } from '../ui/Button';
import { Type } from '../ui/Type';

interface Props {
  title: string;
  onBack?(): void;
  /** The buttons on the right. */
  children?: ReactNode;
}

export function Header({ title, onBack, children }: Props) {
  const { margin } = useContentFrame();
  return (
    <View style={[styles.header, { paddingHorizontal: margin }]}>
      {onBack && (
        <RoundButton label="Back" icon="chevron-back" onPress={onBack} />
      )}
      <Type
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Type>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: TARGET,
    marginTop: SPACE.l,
    marginBottom: SPACE.m,
  },
  title: { flex: 1, letterSpacing: -0.5 },
});
