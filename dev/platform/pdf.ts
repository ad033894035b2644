import { transfer } from 'comlink';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { PdfRenderer } from '../../src/platform/pdf';
import { createSerial } from '../../src/services/tasks';
import { fileEngine } from './engines';

const documents = new Map<string, PDFDocumentProxy>();
const inTurn = createSerial();

async function documentAt(path: string): Promise<PDFDocumentProxy> {
  const { loadDocument } = await import('./pdfDocument');
  const opened = documents.get(path) ?? (await loadDocument(path));
  documents.set(path, opened);
  return opened;
}

/** Draws a page with its long edge `edge` pixels long. */
export function drawPage(
  path: string,
  index: number,
  edge: number,
): Promise<ImageBitmap> {
  return inTurn(async () => {
    const page = await (await documentAt(path)).getPage(index + 1);
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({
      scale: edge / Math.max(width, height),
    });
    const canvas = document.createElement('canvas');
    canvas.width = Math.max(1, Math.round(viewport.width));
    canvas.height = Math.max(1, Math.round(viewport.height));
    // Drawing for print does not wait for frames, which a hidden tab never has.
    await page.render({ canvas, viewport, intent: 'print' }).promise;
    page.cleanup();
    return createImageBitmap(canvas);
  });
}

export const pdf: PdfRenderer = {
  countPages: path => inTurn(async () => (await documentAt(path)).numPages),
  async renderPage(path, index, maxEdge, target) {
    const bitmap = await drawPage(path, index, maxEdge);
    await fileEngine.storeJpeg(transfer(bitmap, [bitmap]), target);
  },
  close: path =>
    inTurn(async () => {
      const opened = documents.get(path);
      documents.delete(path);
      await opened?.destroy();
    }),
};
