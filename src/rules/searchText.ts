import type { ComicDetails } from './comic';

const SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ё: 'е',
  '‘': "'",
  '’': "'",
};
const RESPELLED = new RegExp(`[${Object.keys(SPELLINGS).join('')}]`, 'g');

// In other scripts a mark makes another letter: ハ is not バ, nor и й.
const ACCENTED = /([\p{Script=Latin}\p{Script=Greek}])\p{M}+/gu;

/** Drops the differences of case, accent and spacing that a search ignores. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTED, '$1')
    .normalize('NFC')
    .replace(RESPELLED, letter => SPELLINGS[letter] ?? letter)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Folded text holds no line break, so no match can span two fields. */
export function searchTextOf(
  comic: Pick<ComicDetails, 'title' | 'series' | 'authors' | 'publisher'>,
): string {
  return [comic.title, comic.series, comic.authors, comic.publisher]
    .map(field => foldText(field ?? ''))
    .join('\n');
}
