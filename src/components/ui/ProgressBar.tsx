import { memo } from 'react';
import Bar from 'react-native-progress/Bar';
import { type Tone, usePalette } from '../../theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** Without one, the bar measures its parent first. */
  width?: number;
  tone?: Tone;
  trackTone?: Tone;
}

const HEIGHT = 6;

export const ProgressBar = memo(
  ({ fraction, width, tone = 'accentInk', trackTone = 'edge' }: Props) => {
    const palette = usePalette();
    return (
      <Bar
        progress={fraction}
        width={width ?? null}
        height={HEIGHT}
        animated={false}
        borderWidth={0}
        color={palette[tone]}
        unfilledColor={palette[trackTone]}
      />
    );
  },
);
