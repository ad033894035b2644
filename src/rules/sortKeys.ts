import type { ComicDetails } from './comic';
import { KEY_JOINT, naturalKey } from './naturalOrder';
import { foldText, searchTextOf } from './searchText';

const AFTER_EVERY_KEY = '~';
const ISSUE_BIAS = 2e9;

const textKey = (text: string) => naturalKey(foldText(text));

/** Issues run -1, 0, ½, 1, 1.25, 1.5, 2, 19, 19.HU, 20, then named ones. */
function issueKeyOf(issueNumber: string): string {
  const issue = foldText(issueNumber.replace('½', '.5')).replace(/^# ?/, '');
  const [, number, rest = ''] =
    /^(-?(?:\d{0,9}\.\d+|\d{1,9}))(.*)$/.exec(issue) ?? [];
  return number === undefined
    ? `z${naturalKey(issue)}`
    : (ISSUE_BIAS + Number(number)).toFixed(4) + naturalKey(rest);
}

/** The stored columns that searching and sorting read. */
export function keysOf(comic: ComicDetails) {
  const titleKey = textKey(comic.title);
  const issueKey = comic.issueNumber ? issueKeyOf(comic.issueNumber) : null;
  return {
    searchText: searchTextOf(comic),
    titleKey,
    issueKey,
    seriesKey: comic.series ? textKey(comic.series) : null,
    placeInSeries: [
      comic.volume === null ? AFTER_EVERY_KEY : naturalKey(`${comic.volume}`),
      issueKey ?? AFTER_EVERY_KEY,
      titleKey,
    ].join(KEY_JOINT),
  };
}
