import { DIRECTIONS } from './comic';
import { SHELVES, SORT_KEYS } from './libraryQuery';

const ON_OR_OFF = [true, false] as const;

/** Each setting's choices. The first is its default. */
export type Choices = Record<string, readonly (string | boolean)[]>;
export type Chosen<C extends Choices> = {
  -readonly [K in keyof C]: C[K][number];
};

export const READER_CHOICES = {
  direction: DIRECTIONS,
  layout: ['auto', 'single', 'double'],
  fit: ['screen', 'width', 'height'],
  background: ['black', 'gray', 'white'],
  tapZones: ON_OR_OFF,
  keepAwake: ON_OR_OFF,
  hideStatusBar: ON_OR_OFF,
} as const;

export const APP_CHOICES = {
  librarySort: SORT_KEYS,
  sortAscending: ON_OR_OFF,
  shelf: SHELVES,
} as const;

export type ReaderSettings = Chosen<typeof READER_CHOICES>;
export type AppSettings = Chosen<typeof APP_CHOICES>;

function parseObject(json: string | null): Record<string, unknown> {
  try {
    return { ...JSON.parse(json ?? '{}') };
  } catch {
    return {};
  }
}

/** A stored value that is missing or damaged takes its default. */
export function parseSettings<C extends Choices>(
  choices: C,
  json: string | null,
): Chosen<C> {
  const stored = parseObject(json);
  return Object.fromEntries(
    Object.entries(choices).map(([name, allowed]) => [
      name,
      allowed.find(choice => choice === stored[name]) ?? allowed[0],
    ]),
  ) as Chosen<C>;
}
