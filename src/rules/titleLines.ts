const FIRST_WIDE_CHARACTER = '\u1100';

/** A character's width in ems, erring on the wide side. */
function emsOf(character: string): number {
  if (character >= FIRST_WIDE_CHARACTER || /[MWmw@%]/.test(character)) {
    return 1.05;
  }
  if (/[ .,:'!()ijlftr-]/.test(character)) {
    return 0.38;
  }
  return character === character.toUpperCase() ? 0.74 : 0.62;
}

/**
 * Breaks a title that may overflow two lines of `lineEms`, so that its ending,
 * where the issue number is, has the second line. Null if it is sure to fit.
 */
export function breakBeforeEnding(
  title: string,
  lineEms: number,
): [start: string, ending: string] | null {
  const characters = Array.from(title);
  const ems = characters.map(emsOf);
  const fits = (from: number, to?: number) =>
    ems.slice(from, to).reduce((sum, each) => sum + each, 0) <= lineEms;
  let from = characters.length - 1;
  while (from > 0 && fits(from - 1)) {
    from -= 1;
  }
  const wordStart = characters.findIndex(
    (_, at) => at >= from && /[ -]/.test(characters[at - 1] ?? ''),
  );
  const at = wordStart > 0 ? wordStart : from;
  return from <= 0 || fits(0, at)
    ? null
    : [characters.slice(0, at).join(''), characters.slice(at).join('')];
}
