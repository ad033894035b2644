import {
  getDocument,
  GlobalWorkerOptions,
  PDFDataRangeTransport,
  type PDFDocumentProxy,
  PDFWorker,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerSource from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { UnreadableFile } from '../../src/rules/faults';
import { fileAt } from './opfs';

GlobalWorkerOptions.workerSrc = workerSource;
const worker = new PDFWorker();

/** Hands pdf.js only the parts of the file that it asks for. */
class FileRanges extends PDFDataRangeTransport {
  private readonly file: File;

  constructor(file: File) {
    super(file.size, null);
    this.file = file;
  }

  async requestDataRange(begin: number, end: number) {
    this.onDataRange(
      begin,
      new Uint8Array(await this.file.slice(begin, end).arrayBuffer()),
    );
  }
}

export async function loadDocument(path: string): Promise<PDFDocumentProxy> {
  const assets = (folder: string) => `${location.origin}/pdfjs/${folder}/`;
  const task = getDocument({
    worker,
    range: new FileRanges(await fileAt(path)),
    disableAutoFetch: true,
    disableStream: true,
    isImageDecoderSupported: true,
    cMapUrl: assets('cmaps'),
    iccUrl: assets('iccs'),
    standardFontDataUrl: assets('standard_fonts'),
    wasmUrl: assets('wasm'),
    verbosity: 0,
  });
  try {
    return await task.promise;
  } catch (error) {
    await task.destroy();
    throw new UnreadableFile(
      error instanceof Error && error.name === 'PasswordException'
        ? 'locked-pdf'
        : 'damaged',
    );
  }
}
