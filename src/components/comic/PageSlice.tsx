import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { PALETTES } from '../../theme';

interface Props {
  uri: string;
  label: string;
  top: number;
  height: number;
  /** For the page that is loaded ahead, which the image cache hands over. */
  isShared: boolean;
  onError?(): void;
}

/** Android's downscaling is also its guard against a bitmap too large to draw. */
const ALLOW_DOWNSCALING = Platform.OS === 'android';

/** One image of a page. It stays clear until it has loaded, so it is drawn once. */
export const PageSlice = memo(
  ({ uri, label, isShared, onError, ...band }: Props) => {
    const [hasLoaded, setHasLoaded] = useState(false);
    return (
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={label}
        contentFit="fill"
        cachePolicy={isShared ? 'memory' : 'none'}
        loading="eager"
        allowDownscaling={ALLOW_DOWNSCALING}
        onLoad={() => setHasLoaded(true)}
        onError={onError}
        style={[
          styles.slice,
          band,
          hasLoaded ? styles.paper : !isShared && styles.clear,
        ]}
      />
    );
  },
);

const styles = StyleSheet.create({
  slice: { position: 'absolute', left: 0, right: 0 },
  // Line art on a clear ground would vanish into a black background.
  paper: { backgroundColor: PALETTES.light.paper },
  clear: { opacity: 0 },
});
