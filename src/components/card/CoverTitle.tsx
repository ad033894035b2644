import { PixelRatio, StyleSheet, type TextStyle, View } from 'react-native';
import type { Tag } from '../../rules/comic';
import { breakBeforeEnding } from '../../rules/titleLines';
import { SPACE, TYPE } from '../../theme';
import { Type } from '../ui/Type';
import { TAG_DOTS_HEIGHT, TagDots } from './TagDots';

interface Props {
  title: string;
  width: number;
}

const MAX_FONT_SCALE = 1.6;
const fontScale = () => Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);

/** At most two lines. A long title loses its middle and keeps its ending. */
export function TwoLineTitle({
  title,
  width,
  variant,
  style,
}: Props & { variant: keyof typeof TYPE; style?: TextStyle }) {
  const lines = breakBeforeEnding(
    title,
    width / (TYPE[variant].fontSize * fontScale()),
  ) ?? [title];
  return lines.map((line, index) => (
    <Type
      key={index}
      variant={variant}
      numberOfLines={2 / lines.length}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={style}
    >
      {line}
    </Type>
  ));
}

/** The title and tag dots under a cover, in a box of one height for every comic. */
export function CoverTitle({
  tags,
  ...props
}: Props & { tags: readonly Tag[] }) {
  const height =
    Math.ceil(2 * TYPE.control.lineHeight * fontScale()) + TAG_DOTS_HEIGHT;
  return (
    <View style={[styles.box, { height }]}>
      <TwoLineTitle {...props} variant="control" />
      <TagDots tags={tags} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { marginTop: SPACE.s },
});
