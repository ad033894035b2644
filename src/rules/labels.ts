import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { ComicCard } from './comic';
import type { Shelf, Sort, SortKey } from './libraryQuery';
import { plural } from './text';

export const SHELF_NAMES: Record<Shelf, string> = {
  all: 'All',
  favorites: 'Favorites',
  reading: 'Reading',
  recent: 'Recently Added',
};

export const SORT_NAMES: Record<SortKey, string> = {
  title: 'Title',
  addedAt: 'Date added',
  lastReadAt: 'Last read',
  series: 'Series',
  year: 'Year',
  size: 'File size',
};

export const dateLabel = (time: number) => format(time, 'MMMM d, yyyy');

/** "Today", "Yesterday" or the date, by the local calendar. */
export function dayLabel(time: number, now: number): string {
  return (
    ['Today', 'Yesterday'][differenceInCalendarDays(now, time)] ??
    (isSameYear(time, now) ? format(time, 'MMMM d') : dateLabel(time))
  );
}

export function lastReadLabel(time: number, now: number): string {
  const minutes = differenceInMinutes(now, time);
  const days = differenceInCalendarDays(now, time);
  if (days < 0 || days > 6) {
    return `Read ${dayLabel(time, now)}`;
  }
  if (minutes < 60) {
    return minutes < 1
      ? 'Read just now'
      : `Read ${plural(minutes, 'minute')} ago`;
  }
  if (days === 0) {
    return `Read ${plural(Math.floor(minutes / 60), 'hour')} ago`;
  }
  return days === 1 ? 'Read yesterday' : `Read ${days} days ago`;
}

/** "Night Harbor · Vol. 2 · #12", with the parts that the comic has. */
export function seriesLabel({
  series,
  volume,
  issueNumber,
}: Pick<ComicCard, 'series' | 'volume' | 'issueNumber'>): string {
  return [
    series,
    volume !== null && `Vol. ${volume}`,
    issueNumber?.replace(/^#?/, '#'),
  ]
    .filter(Boolean)
    .join(' · ');
}

const pageNumber = (comic: ComicCard) =>
  Math.min(comic.currentPage + 1, comic.pageCount);

export function pagesLeftLabel(comic: ComicCard): string {
  const left = comic.pageCount - pageNumber(comic);
  return left === 0 ? 'On the last page' : `${plural(left, 'page')} left`;
}

export function standingLabel(comic: ComicCard): string {
  if (comic.isSetAside) {
    return `Set aside at page ${pageNumber(comic)}`;
  }
  return {
    unread: 'Unread',
    reading: `Page ${pageNumber(comic)} of ${comic.pageCount}`,
    finished: 'Finished',
  }[comic.status];
}

/** The words over the foot of a cover, if it has any. */
export function coverNote(comic: ComicCard, isNew = false): string | false {
  return comic.isSetAside ? standingLabel(comic) : isNew && 'New';
}

/**
 * What a screen reader says of a comic. Its title and the other words `shown`
 * come first, so that voice control answers to what can be seen.
 */
export function spokenLabel(
  comic: ComicCard,
  shown: readonly (string | false)[],
): string {
  const facts = [
    comic.format.toUpperCase(),
    comic.status !== 'reading' && plural(comic.pageCount, 'page'),
    standingLabel(comic),
    comic.isFavorite && 'Favorite',
    comic.tags.length > 0 &&
      `Tags: ${comic.tags.map(tag => tag.name).join(', ')}`,
  ];
  return [comic.title, ...new Set([...shown, ...facts])]
    .filter(Boolean)
    .join(', ');
}

export function sortLabel({ key, ascending }: Sort): string {
  return `${SORT_NAMES[key]}, ${ascending ? 'ascending' : 'descending'}`;
}

export function fileLabel(
  comic: Pick<ComicCard, 'format' | 'pageCount'>,
): string {
  return `${comic.format.toUpperCase()} · ${plural(comic.pageCount, 'page')}`;
}

export const summaryLabel = (comic: ComicCard) =>
  `${fileLabel(comic)} · ${standingLabel(comic)}`;
