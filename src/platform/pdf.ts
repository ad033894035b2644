import type { Size } from '../rules/geometry';

/** A locked or damaged document rejects with `UnreadableFile`. */
export interface PdfRenderer {
  countPages(pdf: string): Promise<number>;
  /**
   * Writes a JPEG whose long edge is at most `maxEdge` pixels. The target's
   * folder must exist, and the target must not.
   */
  renderPage(
    pdf: string,
    index: number,
    maxEdge: number,
    target: string,
  ): Promise<void>;
  /** Frees what is held for this document. A later call opens it again. */
  close(pdf: string): Promise<void>;
}

/** A live PDF page. It takes no touches, and is clear until it has drawn. */
export interface PdfPageProps extends Size {
  path: string;
  index: number;
  /** The magnification at which the page should look sharp. */
  zoom: number;
  /** False while the page moves or is off screen: no new drawing starts. */
  atRest: boolean;
  onError(): void;
}
