/** Joins keys so that a shorter one sorts before any that it begins. */
export const KEY_JOINT = '\x01';

/** A key whose plain text order puts runs of digits in numeric order. */
export function naturalKey(text: string): string {
  return text.replace(/\d+/g, run => {
    const digits = run.replace(/^0+/, '');
    return String(digits.length).padStart(3, '0') + digits;
  });
}

export function withoutExtension(name: string): string {
  return name.replace(/\.[a-z\d]+$/i, '');
}

/**
 * Windows tools separate folders with backslashes. One that follows a
 * non-ASCII character may be the second byte of a Shift-JIS letter, and stays.
 */
export function pathSegments(path: string): string[] {
  return path
    .replace(/(^|[ -~])\\/g, '$1/')
    .split('/')
    .filter(segment => segment !== '' && segment !== '.');
}

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Orders by path: folder by folder, without extension, ignoring case. */
export function inNaturalOrder<T>(
  items: readonly T[],
  pathOf: (item: T) => string,
): T[] {
  return items
    .map(item => {
      const path = pathOf(item);
      const key = pathSegments(withoutExtension(path))
        .map(segment => naturalKey(segment.normalize('NFKC').toLowerCase()))
        .join(KEY_JOINT);
      return { item, path, key };
    })
    .sort((a, b) => compare(a.key, b.key) || compare(a.path, b.path))
    .map(({ item }) => item);
}
