import type { FileStore } from '../platform/files';
import type { ComicFile, Format } from '../rules/comic';

/** Relative to the documents folder, which iOS moves when the app updates. */
export const LIBRARY_FOLDER = 'library';
const COMICS_FOLDER = `${LIBRARY_FOLDER}/comics`;
const COVERS_FOLDER = `${LIBRARY_FOLDER}/covers`;
export const STAGING_FOLDER = `${LIBRARY_FOLDER}/staging`;

export function comicFileOf(id: string, format: Format): ComicFile {
  return {
    id,
    format,
    filePath: `${COMICS_FOLDER}/${id}.${format}`,
    // JPEG or PNG, as page 1 needs. Image decoders go by content.
    coverPath: `${COVERS_FOLDER}/${id}.img`,
  };
}

export function inDocuments(files: FileStore, path: string): string {
  return `${files.documentsFolder}/${path}`;
}

export function folderOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
