import { StyleSheet, Text, type TextProps } from 'react-native';
import { makeStyles, type Tone, TYPE } from '../../theme';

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
  return <Text {...props} style={[styles[variant], useInks()[tone], style]} />;
}

const styles = StyleSheet.create(TYPE);
const useInks = makeStyles(palette =>
  Object.fromEntries(
    Object.entries(palette).map(([tone, color]) => [tone, { color }]),
  ),
);
