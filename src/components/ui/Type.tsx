import { StyleSheet, Text, type TextProps } from 'react-native';
import { type Tone, TYPE, usePalette } from '../../theme';

export interface TypeProps extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
}

export function Type({
  variant = 'body',
  tone = 'ink',
  style,
  ...props
}: TypeProps) {
  const color = usePalette()[tone];
  return <Text {...props} style={[styles[variant], { color }, style]} />;
}

const styles = StyleSheet.create(TYPE);
