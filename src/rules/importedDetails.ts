import type { ComicDetails } from './comic';
import type { ComicInfo } from './comicInfo';
import { cluesFromTitle, titleFromFileName } from './fileName';
import { tidy } from './text';
import { parseVolume, parseYear } from './validation';

const text = (value = '') => tidy(value) || null;
const issue = (value = '') => text(value.replace(/^0+(?=\d)/, ''));

function authorsOf({ writer = '', penciller = '' }: ComicInfo): string | null {
  const names = `${writer},${penciller}`.split(',').map(tidy).filter(Boolean);
  return text([...new Set(names)].join(', '));
}

/**
 * A new comic's details. Each comes from ComicInfo.xml if it is valid there,
 * and otherwise from the file's name.
 */
export function importedDetails(
  fileName: string,
  info: ComicInfo,
  now: number,
): ComicDetails {
  const title = titleFromFileName(fileName);
  const clues = cluesFromTitle(title);
  return {
    title,
    series: text(info.series) ?? text(clues.series),
    issueNumber: issue(info.number) ?? issue(clues.issueNumber),
    volume: parseVolume(info.volume ?? '') ?? parseVolume(clues.volume ?? ''),
    year: parseYear(info.year ?? '', now) ?? parseYear(clues.year ?? '', now),
    authors: authorsOf(info),
    publisher: text(info.publisher),
    summary: text(info.summary),
    directionOverride:
      info.manga?.toLowerCase() === 'yesandrighttoleft' ? 'rtl' : null,
  };
}
