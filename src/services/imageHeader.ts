import { imageMeta } from 'image-meta';
import type { FileStore } from '../platform/files';
import type { ImageFormat } from '../platform/images';
import { UnreadableFile } from '../rules/faults';
import type { Size } from '../rules/geometry';
import { MAX_PAGE_PIXELS, MEGABYTE } from '../rules/limits';
import { readStart } from './fileReading';

export interface ImageHeader extends Size {
  /** What to save a part of it as. JPEG would turn clear areas black. */
  cutFormat: ImageFormat;
}

/** Colour profiles and editing history can push a JPEG's size far in. */
const HEADER_LENGTHS = [MEGABYTE / 16, 16 * MEGABYTE];
const FIRST_SIDEWAYS_ORIENTATION = 5;

function parseHeader(bytes: Uint8Array): ImageHeader | null {
  try {
    const { width, height, orientation = 1, type } = imageMeta(bytes);
    const upright =
      orientation < FIRST_SIDEWAYS_ORIENTATION
        ? { width, height }
        : { width: height, height: width };
    return width > 0 && height > 0
      ? { ...upright, cutFormat: type === 'jpg' ? 'jpeg' : 'png' }
      : null;
  } catch {
    return null;
  }
}

/** An image's upright size. Throws if it is no image, or too large to decode. */
export async function readImageHeader(
  files: FileStore,
  path: string,
): Promise<ImageHeader> {
  for (const length of HEADER_LENGTHS) {
    const header = parseHeader(await readStart(files, path, length));
    if (header && header.width * header.height > MAX_PAGE_PIXELS) {
      throw new UnreadableFile('too-many-pixels');
    }
    if (header) {
      return header;
    }
  }
  throw new UnreadableFile('damaged');
}
