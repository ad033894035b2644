import { withoutExtension } from './naturalOrder';
import { cutToLength, tidy } from './text';
import { MAX_TITLE_LENGTH } from './validation';

export function titleFromFileName(fileName: string): string {
  const words = tidy(withoutExtension(fileName).replace(/_/g, ' '));
  return cutToLength(words, MAX_TITLE_LENGTH).trim() || 'Untitled';
}

export interface TitleClues {
  series?: string;
  issueNumber?: string;
  volume?: string;
  year?: string;
}

const BRACKETED = /\([^)]*\)|\[[^\]]*\]/g;
const YEAR = /\((\d{4})\)/;
const VOLUME = /\s(?:v|vol\.?\s?|volume\s)(\d+)(?=[\s,:]|$)/i;
const MARKED_ISSUE = /#\s?(-?\d+(?:\.[a-z\d]+|[a-z]+)?)(?=[\s,:]|$)/i;
/** A leading zero shows that a number counts issues: "Harbor 2099 001". */
const PADDED_ISSUE = /\s(0\d+(?:\.\d+)?)(?=\s-\s|$)/;
/** So does a year straight after it: "Night Harbor 112 (2018)". */
const DATED = /\s\d{1,4}(?:\.\d+)?\s*(?:\(of \d+\)\s*)?\(\d{4}\)/i;
/** Or straight before it: "Night Harbor (2016) 100". */
const AFTER_YEAR = /\(\d{4}\)\s\d/;
/** From 1500 on, a number is more likely a year in the name: "Harbor 1602". */
const LAST_NUMBER = /\s((?:\d{1,3}|1[0-4]\d\d)(?:\.\d+)?)$/;
/** "Chapter 012" and "Scan 003" number a thing without naming its series. */
const COUNTING_WORD =
  /(?:^|\s)(?:chapter|ch\.?|issue|no\.|episode|ep\.?)$|^(?:scan|img|book|part|vol\.?|volume)$/i;

const withoutTrailingMarks = (text: string) => text.replace(/[\s,:–—-]+$/, '');

/** Series, issue, volume and year, where a title states them clearly. */
export function cluesFromTitle(title: string): TitleClues {
  const year = YEAR.exec(title)?.[1];
  const name = title.replace(BRACKETED, ' ').replace(/\s+/g, ' ').trim();
  const volume = VOLUME.exec(name);
  const rest = name.replace(VOLUME, match => ' '.repeat(match.length));
  const issue =
    MARKED_ISSUE.exec(rest) ??
    PADDED_ISSUE.exec(rest) ??
    (DATED.test(title) || AFTER_YEAR.test(title)
      ? LAST_NUMBER.exec(rest)
      : null);

  const end = Math.min(volume?.index ?? Infinity, issue?.index ?? Infinity);
  const series = withoutTrailingMarks(
    withoutTrailingMarks(name.slice(0, end)).replace(COUNTING_WORD, ''),
  );
  if (end === Infinity || series === '') {
    return { year };
  }
  return { series, issueNumber: issue?.[1], volume: volume?.[1], year };
}
