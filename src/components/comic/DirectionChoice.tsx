import type { Direction } from '../../rules/comic';
import { RadioChips } from '../ui/ChipGroup';

export const DIRECTION_OPTIONS = [
  ['ltr', 'Left to right'],
  ['rtl', 'Right to left'],
  ['vertical', 'Vertical'],
] as const;

const OVERRIDE_OPTIONS = [
  [null, 'Same as all comics'],
  ...DIRECTION_OPTIONS,
] as const;

interface Props {
  value: Direction | null;
  onChange(value: Direction | null): void;
}

export function DirectionOverrideChoice(props: Props) {
  return (
    <RadioChips
      {...props}
      label="Direction for this comic"
      hint={
        props.value
          ? 'This comic ignores the direction for all comics.'
          : undefined
      }
      options={OVERRIDE_OPTIONS}
    />
  );
}
