import type { ComicDetails } from './comic';
import { tidy } from './text';
import {
  FIRST_YEAR,
  InvalidInput,
  lastYear,
  MAX_VOLUME,
  parseVolume,
  parseYear,
  validTitle,
} from './validation';

export type TypedField = Exclude<keyof ComicDetails, 'directionOverride'>;

const optionalText = (typed: string) => tidy(typed) || null;

function optionalNumber(typed: string, parsed: number | null, rule: string) {
  if (parsed === null && tidy(typed) !== '') {
    throw new InvalidInput(rule);
  }
  return parsed;
}

/** From what is typed in each field to what is stored. They throw `InvalidInput`. */
export const FIELD_RULES: {
  [Name in TypedField]: (typed: string, now: number) => ComicDetails[Name];
} = {
  title: validTitle,
  series: optionalText,
  issueNumber: optionalText,
  volume: typed =>
    optionalNumber(
      typed,
      parseVolume(typed),
      `Enter a whole number from 0 to ${MAX_VOLUME}.`,
    ),
  authors: optionalText,
  publisher: optionalText,
  year: (typed, now) =>
    optionalNumber(
      typed,
      parseYear(typed, now),
      `Enter a year from ${FIRST_YEAR} to ${lastYear(now)}.`,
    ),
  summary: optionalText,
};

const TYPED_FIELDS = Object.keys(FIELD_RULES) as TypedField[];

export type TypedDetails = Record<TypedField, string>;

export function typedDetailsOf(comic: ComicDetails): TypedDetails {
  return Object.fromEntries(
    TYPED_FIELDS.map(name => [name, `${comic[name] ?? ''}`]),
  ) as TypedDetails;
}

/** The stored values of just the fields whose text has changed. */
export function editedDetails(
  before: TypedDetails,
  after: TypedDetails,
  now: number,
): Partial<ComicDetails> {
  return Object.fromEntries(
    TYPED_FIELDS.filter(name => after[name] !== before[name]).map(name => [
      name,
      FIELD_RULES[name](after[name], now),
    ]),
  );
}
