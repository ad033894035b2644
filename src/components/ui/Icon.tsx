import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { type Tone, usePalette } from '../../theme';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 20, tone = 'accentInk' }: Props) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />
  );
}
