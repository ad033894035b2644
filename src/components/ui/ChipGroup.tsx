import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { Chip } from './Chip';
import { Type } from './Type';

interface GroupProps {
  label: string;
  hint?: string;
}

/** A label over chips that wrap. */
export function ChipGroup({
  label,
  hint,
  role = 'group',
  children,
}: GroupProps & { role?: 'group' | 'radiogroup'; children: ReactNode }) {
  return (
    <View style={styles.group}>
      <Type variant="label">{label}</Type>
      <View role={role} aria-label={label} style={styles.chips}>
        {children}
      </View>
      {hint ? (
        <Type variant="detail" tone="softInk">
          {hint}
        </Type>
      ) : null}
    </View>
  );
}

interface ChoiceProps<Value> extends GroupProps {
  options: readonly (readonly [value: Value, name: string])[];
  value: Value;
  onChange(value: Value): void;
}

/** One choice among a few. */
export function RadioChips<Value>({
  options,
  value,
  onChange,
  ...props
}: ChoiceProps<Value>) {
  return (
    <ChipGroup {...props} role="radiogroup">
      {options.map(([option, name]) => (
        <Chip
          key={name}
          role="radio"
          label={name}
          isChosen={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.s, paddingVertical: SPACE.s },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
});
