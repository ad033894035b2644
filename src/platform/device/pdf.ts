import type { PdfPageImage } from '@dariyd/react-native-pdf-page-image';
import { messageOf, UnreadableFile } from '../../rules/faults';
import { createSerial } from '../../services/tasks';
import type { FileStore } from '../files';
import type { PdfRenderer } from '../pdf';
import { pathOf } from './fileUri';

/** The library's largest. `maxDimension` then decides the size. */
const PIXELS_PER_POINT = 10;
const JPEG_QUALITY = 90;

/** Every rejection has one code. Android names the exception in `name`. */
const LOCKED = /SecurityException|password/i;
const BROKEN_PAGE = /load page|Page number/i;

export function createPdfRenderer(
  library: typeof PdfPageImage,
  files: FileStore,
): PdfRenderer {
  // On iOS the library runs calls at once, over dictionaries that have no lock.
  const inTurn = createSerial();

  const open = (pdf: string) =>
    library.open(pdf).catch(async error => {
      if (!(await files.exists(pdf))) {
        throw error;
      }
      throw new UnreadableFile(
        LOCKED.test(String(error)) ? 'locked-pdf' : 'damaged',
      );
    });

  async function draw(pdf: string, index: number, maxDimension: number) {
    await open(pdf);
    try {
      const { uri } = await library.generate(pdf, index, PIXELS_PER_POINT, {
        format: 'jpeg',
        quality: JPEG_QUALITY,
        maxDimension,
      });
      return pathOf(uri);
    } catch (error) {
      // Android leaves the page open, and then refuses to open any other.
      await library.close(pdf);
      throw BROKEN_PAGE.test(messageOf(error))
        ? new UnreadableFile('damaged')
        : error;
    }
  }

  return {
    countPages: pdf => inTurn(async () => (await open(pdf)).pageCount),
    renderPage: (pdf, index, maxEdge, target) =>
      inTurn(async () => {
        let image = await draw(pdf, index, maxEdge);
        // Until it is closed, the library answers a repeated request with the
        // file that was moved away the first time.
        if (!(await files.exists(image))) {
          await library.close(pdf);
          image = await draw(pdf, index, maxEdge);
        }
        await files.move(image, target);
      }),
    close: pdf => inTurn(() => library.close(pdf)),
  };
}
