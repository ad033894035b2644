/** A band across the whole width of an image, scaled to `width` pixels. */
export interface ImageCut {
  /** In pixels of the upright source. */
  top: number;
  height: number;
  width: number;
  /** Its folder must exist, and it must not. */
  target: string;
}

export type ImageFormat = 'jpeg' | 'png';

export interface ImageCutter {
  /** Decodes the source once and writes every cut. */
  cut(
    source: string,
    cuts: readonly ImageCut[],
    format: ImageFormat,
  ): Promise<void>;
}
