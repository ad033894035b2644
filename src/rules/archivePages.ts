import type { ArchiveEntry } from '../platform/archive';
import { UnreadableFile } from './faults';
import { MAX_COMIC_INFO_BYTES, MAX_ENTRIES, MAX_PAGE_BYTES } from './limits';
import { inNaturalOrder, pathSegments } from './naturalOrder';

/** The lower-case extension of a page's entry, or nothing for any other. */
export function pageExtension(name: string): string | undefined {
  return /\.(jpe?g|png|webp|gif)$/i.exec(name)?.[1]?.toLowerCase();
}

function isVisibleFile(entry: ArchiveEntry): boolean {
  return (
    !entry.isFolder &&
    !pathSegments(entry.name).some(segment => /^(\.|__MACOSX$)/i.test(segment))
  );
}

/** An archive's pages in reading order. Throws if it is no readable comic. */
export function pagesOf(entries: readonly ArchiveEntry[]): ArchiveEntry[] {
  if (entries.length > MAX_ENTRIES) {
    throw new UnreadableFile('too-many-entries');
  }
  const pages = entries.filter(
    entry => pageExtension(entry.name) && isVisibleFile(entry),
  );
  if (pages.some(page => page.isEncrypted)) {
    throw new UnreadableFile('locked-archive');
  }
  if (pages.length === 0) {
    throw new UnreadableFile('no-images');
  }
  if (pages.some(page => page.size > MAX_PAGE_BYTES)) {
    throw new UnreadableFile('page-too-large');
  }
  return inNaturalOrder(pages, page => page.name);
}

/** The shallowest ComicInfo.xml, unless it is too large to be one. */
export function comicInfoEntryOf(
  entries: readonly ArchiveEntry[],
): ArchiveEntry | undefined {
  const depth = (entry: ArchiveEntry) => pathSegments(entry.name).length;
  const [shallowest] = entries
    .filter(
      entry =>
        /(^|[/\\])comicinfo\.xml$/i.test(entry.name) && isVisibleFile(entry),
    )
    .sort((a, b) => depth(a) - depth(b));
  return shallowest && shallowest.size <= MAX_COMIC_INFO_BYTES
    ? shallowest
    : undefined;
}
