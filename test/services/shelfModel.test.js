import fc from 'fast-check';
import { shownOf } from '../../src/rules/libraryQuery';
import { countMatches } from '../../src/services/database/shelves';
import { listUpNext } from '../../src/services/database/upNext';
import { removeComic } from '../../src/services/removal';
import { DAY, openLibrary, SCREEN } from '../fakes/library';

const LAST_PAGE = 3;
const FRESH = {
  status: 'unread',
  page: 0,
  isAside: false,
  readAt: null,
  finishedAt: null,
};
const latestFirst = timeOf => (a, b) =>
  timeOf(b) - timeOf(a) || b.issue - a.issue;

/** The shelves, worked out the slow and obvious way. Issues count imports. */
function shelvesOf(comics, now) {
  const byTitle = [...comics].sort(
    (a, b) => a.series.localeCompare(b.series) || a.issue - b.issue,
  );
  return {
    all: byTitle,
    favorites: byTitle.filter(comic => comic.isFavorite),
    reading: comics
      .filter(comic => comic.status === 'reading')
      .sort(latestFirst(comic => comic.readAt)),
    recent: comics
      .filter(comic => comic.addedAt >= now - 30 * DAY)
      .sort(latestFirst(comic => comic.addedAt))
      .slice(0, 50),
  };
}

function upNextOf(comics) {
  return ['A', 'B', 'C']
    .flatMap(series => {
      const run = comics.filter(comic => comic.series === series);
      const [last] = run
        .filter(comic => comic.status === 'finished')
        .sort(latestFirst(comic => comic.finishedAt));
      const next =
        last &&
        run.find(
          comic => comic.issue > last.issue && comic.status === 'unread',
        );
      const isUnderWay = run.some(
        comic => comic.status === 'reading' || comic.isAside,
      );
      return next && !isUnderWay
        ? [{ ...next, since: Math.max(last.finishedAt, next.addedAt) }]
        : [];
    })
    .sort(latestFirst(comic => comic.since));
}

const MARKS = {
  read: (comic, now) =>
    comic.status !== 'finished' && {
      status: 'finished',
      finishedAt: now,
      isAside: false,
    },
  unread: () => FRESH,
  setAside: comic =>
    comic.status === 'reading' && { status: 'unread', isAside: true },
  favorite: () => ({ isFavorite: true }),
  unfavorite: () => ({ isFavorite: false }),
};

function afterTurn(comic, step, now) {
  const page = comic.page + step;
  if (page < 0 || page > LAST_PAGE) {
    return comic;
  }
  const standing =
    page === LAST_PAGE
      ? { status: 'finished', finishedAt: now }
      : { status: 'reading' };
  return {
    ...comic,
    page,
    readAt: now,
    isAside: false,
    ...(comic.status !== 'finished' && standing),
  };
}

const action = fc.record({
  kind: fc.constantFrom(
    'import',
    'import',
    'turn',
    'turn',
    'mark',
    'mark',
    'undo',
    'delete',
  ),
  series: fc.constantFrom('A', 'B', 'C'),
  picks: fc.array(fc.nat(), { minLength: 1, maxLength: 3 }),
  mark: fc.constantFrom(...Object.keys(MARKS)),
  step: fc.constantFrom(1, 1, -1),
  wait: fc.constantFrom(0, 0, 1, 11 * DAY, -DAY),
});

test('the shelves agree with a simple model after any run of actions', async () => {
  const property = fc.asyncProperty(
    fc.array(action, { minLength: 40, maxLength: 60 }),
    async actions => {
      const app = await openLibrary();
      let comics = [];
      let offer;
      for (const [
        issue,
        { kind, series, picks, mark, step, wait },
      ] of actions.entries()) {
        const now = (app.device.time += wait);
        const chosen = picks.map(pick => comics[pick % comics.length]);
        const [one] = chosen;
        const lastOffer = offer;
        offer = undefined;

        if (kind === 'import' || !one) {
          const title = `${series} #${issue}`;
          comics = [
            ...comics,
            {
              ...FRESH,
              id: await app.add(title, LAST_PAGE + 1),
              title,
              series,
              issue,
              addedAt: now,
            },
          ];
        } else if (kind === 'turn') {
          const reader = await app.read(one.id);
          reader.turn(step);
          await reader.close(SCREEN);
          comics = comics.map(comic =>
            comic === one ? afterTurn(comic, step, now) : comic,
          );
        } else if (kind === 'delete') {
          await removeComic(app.services, one.id);
          comics = comics.filter(comic => comic !== one);
        } else if (kind === 'undo' && lastOffer) {
          await lastOffer.undo();
          comics = lastOffer.comics;
        } else {
          offer = {
            comics,
            ...(await app.mark(mark, ...chosen.map(comic => comic.id))),
          };
          comics = comics.map(comic => ({
            ...comic,
            ...(chosen.includes(comic) && MARKS[mark](comic, now)),
          }));
        }

        const titlesOf = list => list.map(comic => comic.title);
        for (const [shelf, members] of Object.entries(shelvesOf(comics, now))) {
          expect(await app.titles({ shelf })).toEqual(titlesOf(members));
          expect(
            shownOf(
              shelf,
              await countMatches(app.db, app.queryOf({ shelf }), now),
            ),
          ).toBe(members.length);
        }
        expect(titlesOf(await listUpNext(app.db))).toEqual(
          titlesOf(upNextOf(comics)),
        );
      }
    },
  );
  await fc.assert(property, { seed: 3000, numRuns: 25 });
});
