import type { Services } from '..';
import type { EntryRef } from '../../platform/archive';
import { comicInfoEntryOf, pagesOf } from '../../rules/archivePages';
import type { ComicFile } from '../../rules/comic';
import {
  DAMAGED_INFO,
  parseComicInfo,
  type ParsedInfo,
} from '../../rules/comicInfo';
import { UnreadableFile } from '../../rules/faults';
import {
  MAX_COMIC_INFO_BYTES,
  MAX_ENTRIES,
  MAX_PAGE_BYTES,
} from '../../rules/limits';
import type { Wholeness } from '../../rules/rarEnding';
import { readStart } from '../fileReading';
import { inDocuments } from '../paths';
import { withStagedPath } from '../staging';

export interface Contents extends ParsedInfo {
  pageCount: number;
  entries: EntryRef[];
  isSolid: boolean;
}

async function pdfContents(
  { platform }: Services,
  path: string,
): Promise<Contents> {
  const pageCount = await platform.pdf.countPages(path);
  if (pageCount < 1 || pageCount > MAX_ENTRIES) {
    throw new UnreadableFile(pageCount < 1 ? 'damaged' : 'too-many-entries');
  }
  return { pageCount, entries: [], isSolid: false, info: {} };
}

/** A damaged ComicInfo.xml costs only its details; a failing disk stops the import. */
function noInfoIfDamaged(error: unknown): ParsedInfo {
  if (error instanceof UnreadableFile) {
    return DAMAGED_INFO;
  }
  throw error;
}

/** What a stored file holds. Throws if it is no readable comic. */
export async function readContents(
  services: Services,
  file: ComicFile,
): Promise<Contents> {
  const { files, archives } = services.platform;
  const path = inDocuments(files, file.filePath);
  if (file.format === 'pdf') {
    return pdfContents(services, path);
  }

  const archive = archives[file.format];
  const { entries, isSolid } = await archive.list(path);
  const pages = pagesOf(entries);

  const infoEntry = comicInfoEntryOf(entries);
  const parsed = infoEntry
    ? await withStagedPath(services, async xml => {
        await archive.extract(path, infoEntry, xml, MAX_COMIC_INFO_BYTES);
        const bytes = await readStart(files, xml, MAX_COMIC_INFO_BYTES);
        return parseComicInfo(new TextDecoder().decode(bytes));
      }).catch(noInfoIfDamaged)
    : { info: {} };

  return { pageCount: pages.length, entries: pages, isSolid, ...parsed };
}

/** Refuses half a RAR. Where its ending proves nothing, its last entry is tried. */
export async function requireWhole(
  services: Services,
  file: ComicFile,
  wholeness: Wholeness,
): Promise<void> {
  if (wholeness === 'whole') {
    return;
  }
  const { files, archives } = services.platform;
  const path = inDocuments(files, file.filePath);
  const { entries } = await archives.cbr.list(path);
  const last = entries.filter(entry => !entry.isFolder).pop();
  if (wholeness === 'cut' || !last) {
    throw new UnreadableFile('damaged');
  }
  await withStagedPath(services, target =>
    archives.cbr.extract(path, last, target, MAX_PAGE_BYTES),
  );
}
