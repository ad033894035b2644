import type { ComicCard } from '../../rules/comic';
import { readCards } from './cards';
import type { Database } from './database';

const firstLater = (condition: string, keys: string[]) => {
  const keysOf = (comic: string) => keys.map(key => `${comic}.${key}`).join();
  return `(
    SELECT later.importOrder FROM Comic AS later
    WHERE later.seriesKey = previous.seriesKey AND ${condition}
      AND (${keysOf('later')}) > (${keysOf('previous')})
    ORDER BY ${keysOf('later')} LIMIT 1
  )`;
};

const IN_SERIES_ORDER = ['placeInSeries', 'importOrder'];
/** Files from different sources often differ in whether they name a volume. */
const IN_SAME_RUN = '(later.volume = previous.volume) IS NOT FALSE';

/** The comic after `previous`: the next issue of its run, or else what follows the run. */
const following = (condition: string) => {
  const inRun = firstLater(`${condition} AND ${IN_SAME_RUN}`, [
    'issueKey',
    ...IN_SERIES_ORDER,
  ]);
  const pastRun = firstLater(
    `${condition} AND (${IN_SAME_RUN} AND later.issueKey < previous.issueKey) IS NOT TRUE`,
    IN_SERIES_ORDER,
  );
  return `coalesce(${inRun}, ${pastRun})`;
};

// The count shows a new finish even if the clock has been set back.
const FINISHES = `
  SELECT seriesKey, max(finishedAt) AS lastFinishedAt, count(*) AS finishedCount
  FROM Comic WHERE status = 'finished'`;

const MAX_UP_NEXT = 100;

const UP_NEXT = `
  FROM (${FINISHES} AND seriesKey IS NOT NULL GROUP BY seriesKey) AS finishes
  CROSS JOIN Comic AS previous ON previous.importOrder = (
    SELECT importOrder FROM Comic
    WHERE status = 'finished' AND seriesKey = finishes.seriesKey
    ORDER BY finishedAt DESC, placeInSeries DESC, importOrder DESC LIMIT 1
  )
  CROSS JOIN Comic ON Comic.importOrder = ${following(
    "later.status = 'unread'",
  )}
  WHERE NOT EXISTS (
    SELECT 1 FROM Comic
    WHERE (status = 'reading' OR isSetAside = 1) AND seriesKey = finishes.seriesKey
  ) AND NOT EXISTS (
    SELECT 1 FROM UpNextDismissal AS dismissal
    WHERE dismissal.seriesKey = finishes.seriesKey
      AND dismissal.lastFinishedAt >= finishes.lastFinishedAt
      AND dismissal.finishedCount >= finishes.finishedCount
  )
  ORDER BY max(finishes.lastFinishedAt, Comic.addedAt) DESC, Comic.importOrder DESC
  LIMIT ${MAX_UP_NEXT}`;

/** For each series at rest, the first unread comic after its latest finish. */
export function listUpNext(db: Database): Promise<ComicCard[]> {
  return readCards(db, UP_NEXT);
}

/** Hides this comic's series from Up next until its next finish. */
export function dismissUpNext(db: Database, comicId: string): Promise<void> {
  return db.write({
    sql: `INSERT OR REPLACE INTO UpNextDismissal ${FINISHES}
      AND seriesKey = (SELECT seriesKey FROM Comic WHERE id = ?) GROUP BY seriesKey`,
    params: [comicId],
  });
}

export function restoreUpNext(db: Database, comicId: string): Promise<void> {
  return db.write({
    sql: 'DELETE FROM UpNextDismissal WHERE seriesKey = (SELECT seriesKey FROM Comic WHERE id = ?)',
    params: [comicId],
  });
}

/** The comic after this one in its series, read or not. */
export async function findNextIssue(
  db: Database,
  comicId: string,
): Promise<ComicCard | undefined> {
  const [next] = await readCards(
    db,
    `FROM Comic AS previous JOIN Comic ON Comic.importOrder = ${following(
      'TRUE',
    )} WHERE previous.id = ?`,
    [comicId],
  );
  return next;
}
