import { useEffect, useRef } from 'react';
import type { PdfPageProps } from '../../src/platform/pdf';
import { drawPage } from './pdf';

const MAX_EDGE = 4096;
const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
} as const;

export function PdfPage({
  path,
  index,
  width,
  height,
  zoom,
  atRest,
  onError,
}: PdfPageProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const drawnEdge = useRef(0);
  const edge = Math.min(
    MAX_EDGE,
    Math.max(width, height) * zoom * devicePixelRatio,
  );

  useEffect(() => {
    if (atRest && edge > drawnEdge.current) {
      drawnEdge.current = edge;
      drawPage(path, index, edge).then(bitmap => {
        canvas.current
          ?.getContext('bitmaprenderer')
          ?.transferFromImageBitmap(bitmap);
        bitmap.close();
      }, onError);
    }
  }, [atRest, edge, index, onError, path]);

  return <canvas ref={canvas} style={FILL} />;
}
