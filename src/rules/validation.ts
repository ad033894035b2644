import { characterCount, tidy } from './text';

export const MAX_TITLE_LENGTH = 200;
const MAX_NAME_LENGTH = 50;
const MAX_NOTE_LENGTH = 200;
export const MAX_VOLUME = 9999;
export const FIRST_YEAR = 1800;

export function lastYear(now: number): number {
  return new Date(now).getFullYear() + 1;
}

function wholeNumber(text: string, low: number, high: number): number | null {
  const digits = text.normalize('NFKC').trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= low && value <= high ? value : null;
}

/** Null unless the text is a valid year. */
export function parseYear(text: string, now: number): number | null {
  return wholeNumber(text, FIRST_YEAR, lastYear(now));
}

/** Null unless the text is a valid volume. */
export function parseVolume(text: string): number | null {
  return wholeNumber(text, 0, MAX_VOLUME);
}

/** Its message tells the reader what to type instead. */
export class InvalidInput extends Error {}

function withinLength(text: string, length: number): string {
  const value = tidy(text);
  if (characterCount(value) > length) {
    throw new InvalidInput(`Use at most ${length} characters.`);
  }
  return value;
}

function required(value: string, what: string): string {
  if (value === '') {
    throw new InvalidInput(`Enter a ${what}.`);
  }
  return value;
}

export const validTitle = (text: string) =>
  required(withinLength(text, MAX_TITLE_LENGTH), 'title');

/** The name of a collection or a tag. */
export const validName = (text: string) =>
  required(withinLength(text, MAX_NAME_LENGTH), 'name');

export const validNote = (text: string) =>
  withinLength(text, MAX_NOTE_LENGTH) || null;
