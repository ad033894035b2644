import type { ComponentType } from 'react';
import type { ArchiveReader } from './archive';
import type { FileStore } from './files';
import type { ImageCutter } from './images';
import type { PdfPageProps, PdfRenderer } from './pdf';
import type { FilePicker } from './picker';
import type { SqlConnection } from './sql';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Sha256 {
  update(bytes: Uint8Array): void;
  /** Lower-case hexadecimal. */
  digest(): string;
}

/** All that the app asks of the machine. An entry point builds one. */
export interface PlatformServices {
  openDatabase(): Promise<SqlConnection>;
  keyValues: KeyValueStore;
  files: FileStore;
  picker: FilePicker;
  createSha256(): Promise<Sha256>;
  archives: Record<'cbz' | 'cbr', ArchiveReader>;
  pdf: PdfRenderer;
  PdfPage: ComponentType<PdfPageProps>;
  images: ImageCutter;
  setKeepAwake(on: boolean): void;
  /** Milliseconds since the epoch. */
  now(): number;
  /** A new UUID. */
  newId(): string;
}
