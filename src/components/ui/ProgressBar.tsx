import { memo } from 'react';
import { View, type ViewStyle } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { type Tone, usePalette } from '../../theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** Without one, the bar measures its parent first. */
  width?: number;
  tone?: Tone;
  trackTone?: Tone;
  style?: ViewStyle;
}

const SHAPE = { height: 6, borderRadius: 3 };

export const ProgressBar = memo(
  ({
    fraction,
    width,
    tone = 'accentInk',
    trackTone = 'edge',
    style,
  }: Props) => {
    const palette = usePalette();
    // Most covers have an empty bar, which needs none of the library's workings.
    if (fraction === 0) {
      return (
        <View
          style={[
            style,
            { ...SHAPE, width, backgroundColor: palette[trackTone] },
          ]}
        />
      );
    }
    return (
      <Bar
        {...SHAPE}
        progress={fraction}
        width={width ?? null}
        style={style}
        animated={false}
        borderWidth={0}
        color={palette[tone]}
        unfilledColor={palette[trackTone]}
      />
    );
  },
);
