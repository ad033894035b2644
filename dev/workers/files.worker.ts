import { expose, transfer } from 'comlink';
import type { ImageCut, ImageFormat } from '../../src/platform/images';
import { MEGABYTE } from '../../src/rules/limits';
import { fileAt, handleAt, openForReading, writeFile } from '../platform/opfs';
import './carryFaults';

const COPY_STEP = 32 * MEGABYTE;

/** The browser does the copying, so none of the file passes through here. */
async function copy(
  file: File,
  path: string,
  onProgress: (bytes: number) => void,
) {
  const output = await (await handleAt(path, true)).createWritable();
  for (let at = 0; at < file.size; at += COPY_STEP) {
    onProgress(at);
    await output.write(file.slice(at, at + COPY_STEP));
  }
  await output.close();
}

async function readInto(bytes: Uint8Array, path: string, at: number) {
  const input = await openForReading(path);
  try {
    return transfer(bytes.subarray(0, input.read(bytes, { at })), [
      bytes.buffer,
    ]);
  } finally {
    input.close();
  }
}

const store = (blob: Blob, path: string) =>
  writeFile(path, async append =>
    append(new Uint8Array(await blob.arrayBuffer())),
  );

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
  copy,
  readInto,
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
