import { StyleSheet } from 'react-native';
import { useContentFrame } from '../../hooks/useContentFrame';
import { RADIUS, TARGET } from '../../theme';
import { RoundButton } from './Button';
import { Icon } from './Icon';
import { TextBox, type TextBoxProps } from './TextBox';

interface Props extends Pick<TextBoxProps, 'testID' | 'style'> {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ style, ...props }: Props) {
  const { isNarrow } = useContentFrame();
  return (
    <TextBox
      {...props}
      role="searchbox"
      aria-label="Search"
      placeholder={isNarrow ? 'Search' : 'Title, series, author or publisher'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" size={18} tone="softInk" />}
      trailing={
        props.value !== '' && (
          <RoundButton
            label="Clear search"
            icon="close-circle"
            kind="bare"
            tone="softInk"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      style={[styles.capsule, style]}
    />
  );
}

const styles = StyleSheet.create({
  capsule: { minHeight: TARGET, borderRadius: RADIUS.full },
});
