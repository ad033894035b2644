import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import {
  FIELD_HEIGHT,
  makeStyles,
  RADIUS,
  SPACE,
  TARGET,
  TYPE,
  usePalette,
} from '../../theme';

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An edged text input that shows its focus. */
export function TextBox({
  isInvalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps) {
  const styles = useStyles();
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <View
      style={[
        styles.box,
        hasFocus && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={usePalette().softInk}
        {...props}
        onFocus={event => {
          setHasFocus(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setHasFocus(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.lines]}
      />
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: FIELD_HEIGHT,
    paddingLeft: SPACE.l,
    borderRadius: RADIUS.m,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.field,
  },
  focused: { borderColor: palette.focusEdge },
  invalid: { borderColor: palette.danger },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: TARGET,
    paddingVertical: 0,
    paddingLeft: 0,
    paddingRight: SPACE.l,
    fontSize: TYPE.body.fontSize,
    color: palette.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: {
    minHeight: 2 * FIELD_HEIGHT,
    paddingVertical: SPACE.l,
    textAlignVertical: 'top',
  },
}));
