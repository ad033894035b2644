export const FORMATS = ['pdf', 'cbz', 'cbr'] as const;
export type Format = (typeof FORMATS)[number];

export const STATUSES = ['unread', 'reading', 'finished'] as const;
export type Status = (typeof STATUSES)[number];

export const DIRECTIONS = ['ltr', 'rtl', 'vertical'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** What the reader may edit. */
export interface ComicDetails {
  title: string;
  series: string | null;
  issueNumber: string | null;
  volume: number | null;
  authors: string | null;
  publisher: string | null;
  year: number | null;
  summary: string | null;
  directionOverride: Direction | null;
}

/** The reader's place. Dates are milliseconds since the epoch. */
export interface Progress {
  status: Status;
  currentPage: number;
  /** How far down the current page vertical scroll stands, from 0 to 1. */
  pageOffset: number;
  /** Unread, but with its page kept. */
  isSetAside: boolean;
  lastReadAt: number | null;
  finishedAt: number | null;
}

/** The stored copy. Paths are relative to the documents folder. */
export interface ComicFile {
  id: string;
  format: Format;
  filePath: string;
  coverPath: string;
}

export interface Comic extends ComicFile, ComicDetails, Progress {
  originalFileName: string;
  fileSizeBytes: number;
  contentHash: string;
  pageCount: number;
  isSolid: boolean;
  isFavorite: boolean;
  addedAt: number;
  updatedAt: number;
}

export interface Tag {
  id: string;
  name: string;
  color: string;
}

export const CARD_FIELDS = [
  'id',
  'title',
  'series',
  'issueNumber',
  'volume',
  'format',
  'coverPath',
  'pageCount',
  'isFavorite',
  'status',
  'currentPage',
  'isSetAside',
  'lastReadAt',
  'addedAt',
] as const;

/** As much of a comic as a shelf shows. */
export interface ComicCard extends Pick<Comic, (typeof CARD_FIELDS)[number]> {
  tags: Tag[];
}
