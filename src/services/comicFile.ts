import type { PlatformServices } from '../platform';
import type { EntryRef } from '../platform/archive';
import type { ComicFile } from '../rules/comic';
import { UnreadableFile } from '../rules/faults';
import { MAX_PAGE_BYTES } from '../rules/limits';
import { isStripShaped, stripHeight } from '../rules/slices';
import { readImageHeader } from './imageHeader';
import { inDocuments } from './paths';
import { ignore } from './tasks';

/** A stored comic of any format. `entries` are an archive's pages, in order. */
export interface PagedFile extends ComicFile {
  entries: readonly EntryRef[];
}

/** Writes one page as an image. A PDF's is `pdfEdge` pixels long, or if a strip, wide. */
export async function writePageImage(
  platform: PlatformServices,
  file: PagedFile,
  index: number,
  target: string,
  pdfEdge: number,
): Promise<void> {
  const path = inDocuments(platform.files, file.filePath);
  const entry = file.entries[index];
  if (file.format === 'pdf') {
    await platform.pdf.renderPage(path, index, pdfEdge, target);
    const size = await readImageHeader(platform.files, target);
    if (isStripShaped(size)) {
      await platform.files.remove(target);
      await platform.pdf.renderPage(
        path,
        index,
        stripHeight(size, pdfEdge),
        target,
      );
    }
  } else if (entry) {
    await platform.archives[file.format].extract(
      path,
      entry,
      target,
      MAX_PAGE_BYTES,
    );
  } else {
    throw new UnreadableFile('damaged');
  }
}

export function closeComicFile(
  platform: PlatformServices,
  file: ComicFile,
): Promise<void> {
  const reader =
    file.format === 'pdf' ? platform.pdf : platform.archives[file.format];
  return reader.close(inDocuments(platform.files, file.filePath)).catch(ignore);
}

export async function isFileMissing(
  { files }: PlatformServices,
  file: ComicFile,
): Promise<boolean> {
  return !(await files.exists(inDocuments(files, file.filePath)));
}
