import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Blank } from '../../../components/common/Blank';
import { Button } from '../../../components/ui/Button';
import { makeStyles, RADIUS } from '../../../theme';

interface Props {
  index: number;
  reason: string;
  onRetry(): void;
}

export function BrokenPage({ index, reason, onRetry }: Props) {
  // A gesture of its own wins the touch from the viewer's tap zones.
  const tap = Gesture.Tap().runOnJS(true).onStart(onRetry);
  return (
    <View style={useStyles().card}>
      <Blank
        icon="image-outline"
        title={`Page ${index + 1} could not be shown`}
        message={reason}
      >
        <GestureDetector gesture={tap}>
          <View collapsable={false}>
            <Button
              label="Retry"
              icon="refresh-outline"
              kind="accent"
              onPress={onRetry}
            />
          </View>
        </GestureDetector>
      </Blank>
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  card: {
    width: 340,
    maxWidth: '100%',
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
}));
