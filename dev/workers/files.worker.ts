import { expose } from 'comlink';
import type { ImageCut, ImageFormat } from '../../src/platform/images';
import { MEGABYTE } from '../../src/rules/limits';
import { readerOf } from '../platform/blobReader';
import { fileAt, writeFile } from '../platform/opfs';
import './carryFaults';

const CHUNK = 2 * MEGABYTE;

function store(
  blob: Blob,
  path: string,
  onProgress?: (bytes: number) => void,
): Promise<void> {
  return writeFile(path, async append => {
    const reader = readerOf(blob);
    let copied = 0;
    let chunk = await reader.read(CHUNK);
    while (chunk.length > 0) {
      append(chunk);
      copied += chunk.length;
      onProgress?.(copied);
      chunk = await reader.read(CHUNK, chunk);
    }
  });
}

async function storeCuts(
  bitmap: ImageBitmap,
  cuts: readonly ImageCut[],
  format: ImageFormat,
) {
  try {
    for (const { top, height, width, target } of cuts) {
      const canvas = new OffscreenCanvas(
        width,
        Math.max(1, Math.round((height * width) / bitmap.width)),
      );
      const context = canvas.getContext(
        '2d',
      ) as OffscreenCanvasRenderingContext2D;
      context.imageSmoothingQuality = 'high';
      context.drawImage(
        bitmap,
        0,
        top,
        bitmap.width,
        height,
        0,
        0,
        canvas.width,
        canvas.height,
      );
      await store(
        await canvas.convertToBlob({ type: `image/${format}`, quality: 0.9 }),
        target,
      );
    }
  } finally {
    bitmap.close();
  }
}

const engine = {
  store,
  storeJpeg: (bitmap: ImageBitmap, target: string) =>
    storeCuts(
      bitmap,
      [{ top: 0, height: bitmap.height, width: bitmap.width, target }],
      'jpeg',
    ),
  cutImage: async (
    source: string,
    cuts: readonly ImageCut[],
    format: ImageFormat,
  ) => storeCuts(await createImageBitmap(await fileAt(source)), cuts, format),
};

export type FileEngine = typeof engine;
expose(engine);
