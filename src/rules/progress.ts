import type { Comic, Progress } from './comic';
import { clamp } from './geometry';

export const UNREAD: Progress = {
  status: 'unread',
  currentPage: 0,
  pageOffset: 0,
  isSetAside: false,
  lastReadAt: null,
  finishedAt: null,
};

/** Where a turn, a jump or a scroll has brought the reader. */
export interface Arrival {
  page: number;
  offset: number;
  /** The view shows the end of the comic. */
  atEnd: boolean;
}

/** The stored place, brought within the comic's pages. */
export function openingProgress(comic: Comic): Progress {
  const currentPage = clamp(comic.currentPage, 0, comic.pageCount - 1);
  const pageOffset = currentPage === comic.currentPage ? comic.pageOffset : 0;
  const { status, isSetAside, lastReadAt, finishedAt } = comic;
  return {
    status,
    currentPage,
    pageOffset,
    isSetAside,
    lastReadAt,
    finishedAt,
  };
}

/** Gives the same object back if the arrival changes nothing. */
export function progressAfter(
  before: Progress,
  { page, offset, atEnd }: Arrival,
  now: number,
): Progress {
  const moved = page !== before.currentPage || offset !== before.pageOffset;
  const finishes = atEnd && before.status !== 'finished';
  if (!moved && !finishes) {
    return before;
  }
  const after = {
    ...before,
    currentPage: page,
    pageOffset: offset,
    isSetAside: false,
    lastReadAt: now,
  };
  if (finishes) {
    return { ...after, status: 'finished', finishedAt: now };
  }
  const starts = before.status === 'unread' && (page > 0 || before.isSetAside);
  return starts ? { ...after, status: 'reading' } : after;
}

type Standing = Pick<Comic, 'status' | 'isSetAside'>;

export function isStarted(comic: Standing): boolean {
  return comic.status !== 'unread' || comic.isSetAside;
}

/** How much of the progress bar is filled. Only a finished comic fills it. */
export function fractionRead(
  comic: Standing & Pick<Comic, 'currentPage' | 'pageCount'>,
): number {
  if (comic.status === 'finished') {
    return 1;
  }
  const pagesSeen = Math.min(comic.currentPage + 1, comic.pageCount - 0.5);
  return isStarted(comic) ? pagesSeen / comic.pageCount : 0;
}
