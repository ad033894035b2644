import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { TextBox, type TextBoxProps } from './TextBox';
import { Type } from './Type';

interface Props extends TextBoxProps {
  label: string;
  error?: string | null;
}

/** A form's text input, with its label above and its error below. */
export function Field({ label, error, style, ...props }: Props) {
  return (
    <View style={[styles.field, style]}>
      <Type variant="label">{label}</Type>
      <TextBox aria-label={label} isInvalid={Boolean(error)} {...props} />
      {error ? (
        <Type role="alert" variant="control" tone="danger">
          {error}
        </Type>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.s, paddingVertical: SPACE.s },
});
