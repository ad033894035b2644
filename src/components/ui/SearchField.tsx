import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useContentFrame } from '../../hooks/useContentFrame';
import type { Typing } from '../../stores/typing';
import { RADIUS, TARGET } from '../../theme';
import { RoundButton } from './Button';
import { Icon } from './Icon';
import { TextBox, type TextBoxProps } from './TextBox';

interface Props extends Pick<TextBoxProps, 'testID' | 'style'> {
  typing: Typing;
}

export const SearchField = memo(({ typing, style, ...props }: Props) => {
  const text = useStore(typing);
  const { isNarrow } = useContentFrame();
  return (
    <TextBox
      {...props}
      value={text}
      onChangeText={typing.type}
      role="searchbox"
      aria-label="Search"
      placeholder={isNarrow ? 'Search' : 'Title, series, author or publisher'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" size={18} tone="softInk" />}
      trailing={
        text !== '' && (
          <RoundButton
            label="Clear search"
            icon="close-circle"
            kind="bare"
            tone="softInk"
            onPress={() => typing.type('')}
          />
        )
      }
      style={[styles.capsule, style]}
    />
  );
});

const styles = StyleSheet.create({
  capsule: { minHeight: TARGET, borderRadius: RADIUS.full },
});
