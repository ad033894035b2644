import {
  type ComponentType,
  memo,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { PdfProps } from 'react-native-pdf';
import type { Size } from '../../rules/geometry';
import type { PdfPageProps } from '../pdf';
import { uriOf } from './fileUri';
import type { System } from './system';

const MAX_EDGE = 4096;
/** Android's view keeps 120 tiles of 256 px, part-filled ones included. */
const MAX_PIXELS = { ios: Infinity, android: 96 * 256 * 256 };
/** A smaller gain in sharpness is not worth opening the document again. */
const WORTHWHILE_GAIN = 1.2;
/** The view reports that it has loaded before it has drawn. */
const DRAWING_MS = 600;

type Outcome = 'loaded' | 'failed';

interface DrawingProps extends Pick<PdfPageProps, 'path' | 'index'> {
  Pdf: ComponentType<PdfProps>;
  size: Size;
}

/** Its props never change: on Android any update loads the document again. */
const Drawing = memo(
  ({
    Pdf,
    path,
    index,
    size,
    onOutcome,
  }: DrawingProps & { onOutcome(outcome: Outcome): void }) => (
    <Pdf
      source={{ uri: uriOf(path) }}
      page={index + 1}
      singlePage
      spacing={0}
      enableTextSelection={false}
      onLoadComplete={() => onOutcome('loaded')}
      onError={() => onOutcome('failed')}
      style={[styles.drawing, size]}
    />
  ),
);

interface LayerProps extends DrawingProps {
  box: Size;
  isShown: boolean;
  onDrawn(): void;
  onError(): void;
}

/** The page drawn at one fixed size, and scaled to fill `box`. */
function Layer({ box, isShown, onDrawn, onError, ...drawing }: LayerProps) {
  const { size } = drawing;
  const [outcome, setOutcome] = useState<Outcome>();
  const report = useEffectEvent(() =>
    outcome === 'loaded' ? onDrawn() : onError(),
  );

  useEffect(() => {
    if (outcome) {
      const wait = outcome === 'loaded' ? DRAWING_MS : 0;
      const timer = setTimeout(() => report(), wait);
      return () => clearTimeout(timer);
    }
  }, [outcome]);

  return (
    <View
      // Were it flattened once opaque, the view would be attached anew and reload.
      collapsable={false}
      aria-hidden
      style={[
        styles.layer,
        !isShown && styles.hidden,
        size,
        {
          left: (box.width - size.width) / 2,
          top: (box.height - size.height) / 2,
          transform: [
            { scaleX: box.width / size.width },
            { scaleY: box.height / size.height },
          ],
        },
      ]}
    >
      <Drawing {...drawing} onOutcome={setOutcome} />
    </View>
  );
}

/** The size to draw at for `zoom` to look sharp, as far as the system allows. */
function sharpSize(system: System, { width, height }: Size, zoom: number) {
  const density = PixelRatio.get();
  const scale = Math.min(
    zoom,
    MAX_EDGE / Math.max(width, height) / density,
    Math.sqrt(MAX_PIXELS[system] / (width * height)) / density,
  );
  return { width: width * scale, height: height * scale };
}

/**
 * A transform only magnifies what is drawn. So when the page rests at a
 * greater zoom, a larger view draws unseen, and then replaces the one shown.
 */
export function createPdfPage(
  system: System,
  Pdf: ComponentType<PdfProps>,
): ComponentType<PdfPageProps> {
  function Layers({ width, height, zoom, atRest, ...page }: PdfPageProps) {
    const [{ shown, next }, setSizes] = useState<{ shown?: Size; next?: Size }>(
      {},
    );
    const box = { width, height };
    const wanted = sharpSize(system, box, zoom);
    const isWorthDrawing = wanted.width > (shown?.width ?? 0) * WORTHWHILE_GAIN;
    if (atRest && !next && isWorthDrawing) {
      setSizes({ shown, next: wanted });
    }

    return [shown, next].map(
      size =>
        size && (
          <Layer
            key={size.width}
            {...page}
            Pdf={Pdf}
            size={size}
            box={box}
            isShown={size === shown}
            onDrawn={() => setSizes({ shown: size })}
          />
        ),
    );
  }

  return props => <Layers key={`${props.index} ${props.path}`} {...props} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  hidden: { opacity: 0 },
  // Android takes a fully clear background for none, and then paints white.
  drawing: { backgroundColor: '#FFFFFF01' },
});
