import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Type } from '../../components/ui/Type';
import { useContentFrame } from '../../hooks/useContentFrame';
import { SPACE } from '../../theme';

export function ShelfHeading({ children }: { children: ReactNode }) {
  const { margin } = useContentFrame();
  return (
    <Type
      role="heading"
      variant="section"
      style={[styles.heading, { paddingHorizontal: margin }]}
    >
      {children}
    </Type>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACE.m },
});
