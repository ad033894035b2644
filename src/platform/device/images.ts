import type * as Manipulator from 'expo-image-manipulator';
import type { FileStore } from '../files';
import type { ImageCut, ImageCutter } from '../images';
import { pathOf } from './fileUri';

const JPEG_QUALITY = 0.9;

/** Bitmaps live outside the JavaScript heap, so each is freed after its use. */
async function withImage(
  context: Manipulator.ImageManipulatorContext,
  work: (image: Manipulator.ImageRef) => Promise<void>,
) {
  try {
    const image = await context.renderAsync();
    await work(image).finally(() => image.release());
  } finally {
    context.release();
  }
}

export function createImageCutter(
  library: Pick<typeof Manipulator, 'ImageManipulator' | 'SaveFormat'>,
  files: FileStore,
): ImageCutter {
  const { ImageManipulator, SaveFormat } = library;

  const bandOf = (whole: Manipulator.ImageRef, cut: ImageCut) =>
    ImageManipulator.manipulate(whole)
      .crop({
        originX: 0,
        originY: cut.top,
        width: whole.width,
        height: cut.height,
      })
      .resize({
        width: cut.width,
        height: Math.max(1, Math.round((cut.height * cut.width) / whole.width)),
      });

  return {
    cut: async (source, cuts, format) =>
      withImage(ImageManipulator.manipulate(files.uri(source)), async whole => {
        for (const cut of cuts) {
          await withImage(bandOf(whole, cut), async band => {
            const { uri } = await band.saveAsync({
              format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
              compress: JPEG_QUALITY,
            });
            await files.move(pathOf(uri), cut.target);
          });
        }
      }),
  };
}
