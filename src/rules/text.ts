/** Counts an emoji or a rare ideograph as one character, not two. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

export function cutToLength(text: string, length: number): string {
  return Array.from(text).slice(0, length).join('');
}

export function tidy(text: string): string {
  return text.normalize('NFC').trim();
}

export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function plural(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

const BYTE_UNITS = ['kB', 'MB', 'GB', 'TB'];

/** In thousands, as both systems' own storage screens count. */
export function formatBytes(bytes: number): string {
  const rounded = Number(bytes.toPrecision(3));
  const power = Math.floor((String(rounded).length - 1) / 3);
  return power === 0
    ? plural(bytes, 'byte')
    : `${rounded / 1000 ** power} ${BYTE_UNITS[power - 1]}`;
}
