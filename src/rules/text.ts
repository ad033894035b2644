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
