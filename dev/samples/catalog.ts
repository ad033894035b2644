import type { Format } from '../../src/rules/comic';

export interface Sample {
  series:
    | 'Comet Couriers'
    | 'Foxglove Wood'
    | 'Ink Ronin'
    | 'Neon Alibi'
    | 'The Long Dive';
  /** A one-shot has none. */
  number?: number;
  format: Format;
  isFavorite?: boolean;
  /** How far through it the reader is, from 0 to 1, and since when. */
  read?: { share: number; hoursAgo: number };
}

/** In the order of their file names, which is the order of import. */
export const SAMPLES: Sample[] = [
  {
    series: 'Comet Couriers',
    number: 1,
    format: 'cbz',
    isFavorite: true,
    read: { share: 1, hoursAgo: 30 },
  },
  { series: 'Comet Couriers', number: 2, format: 'cbz' },
  { series: 'Comet Couriers', number: 3, format: 'cbz' },
  {
    series: 'Foxglove Wood',
    number: 1,
    format: 'pdf',
    read: { share: 0.7, hoursAgo: 75 },
  },
  { series: 'Foxglove Wood', number: 2, format: 'pdf', isFavorite: true },
  { series: 'Foxglove Wood', number: 3, format: 'pdf' },
  {
    series: 'Ink Ronin',
    number: 1,
    format: 'cbz',
    read: { share: 0.2, hoursAgo: 24 },
  },
  { series: 'Ink Ronin', number: 2, format: 'cbz' },
  {
    series: 'Neon Alibi',
    number: 1,
    format: 'cbr',
    read: { share: 1, hoursAgo: 120 },
  },
  { series: 'Neon Alibi', number: 2, format: 'cbr' },
  { series: 'Neon Alibi', number: 3, format: 'cbr', isFavorite: true },
  {
    series: 'The Long Dive',
    format: 'cbz',
    isFavorite: true,
    read: { share: 0.4, hoursAgo: 1 },
  },
];

export const fileNameOf = ({ series, number, format }: Sample) =>
  `${series}${number ? ` #${number}` : ''}.${format}`;
