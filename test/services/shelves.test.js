import { editComic } from '../../src/services/database/edits';
import { countMatches, listCards } from '../../src/services/database/shelves';
import { DAY, openLibrary, SCREEN } from '../fakes/library';
import { numbers } from '../support/comics';

let app;
beforeEach(async () => {
  app = await openLibrary();
});

const RECENT = { shelf: 'recent' };
const addWith = async (title, edits) =>
  editComic(app.db, await app.add(title, 1), edits, app.device.time);

test.each([
  [29 * DAY, 1],
  [30 * DAY, 1],
  [30 * DAY + 1, 0],
  [31 * DAY, 0],
  [-400 * DAY, 1],
])('%d ms after an import, Recently Added holds %d', async (later, count) => {
  await app.add('New');
  app.device.time += later;
  expect(await app.titles(RECENT)).toHaveLength(count);
});

test('the cap of 50 comes after the search', async () => {
  for (const number of numbers(50)) {
    await app.add(`Comic ${number}.`, 1);
  }
  expect((await app.titles(RECENT)).at(-1)).toBe('Comic 1.');
  await app.add('Comic 51.', 1);
  expect(await app.titles(RECENT)).toEqual(
    numbers(50).map(place => `Comic ${52 - place}.`),
  );
  expect(await countMatches(app.db, app.queryOf(RECENT), app.device.time)).toBe(
    51,
  );
  expect(await app.titles({ ...RECENT, search: 'comic 1.' })).toEqual([
    'Comic 1.',
  ]);
});

test.each([
  ['asterix', 'Astérix', true],
  ['ÉTÉ', 'ete', true],
  ['strasse', 'Straße', true],
  ["l'oeil", 'L’Œil', true],
  ['οδυσσευσ', 'Οδυσσεύς', true],
  ['елка', 'Ёлка', true],
  ['lodz', 'Łódź', true],
  ['100%', '100% Ink', true],
  ['ハカ', 'バカ', false],
  ['가', '각', false],
  ['%', 'Ink', false],
  ['I_k', 'Ink', false],
  ["' OR 1=1 --", 'Ink', false],
])('whether %s finds %s: %s', async (search, title, isFound) => {
  await app.add(title, 1);
  expect(await app.titles({ search })).toEqual(isFound ? [title] : []);
});

test('search reads four fields, and never across two', async () => {
  await addWith('Alpha', {
    series: 'Beta',
    authors: 'Gamma',
    publisher: 'Delta',
    summary: 'Omega',
  });
  const found = await Promise.all(
    ['lph', 'bet', 'gam', 'del', 'omega', 'alpha beta', 'alpha\nbeta'].map(
      search => app.titles({ search }),
    ),
  );
  expect(found.map(titles => titles.length)).toEqual([1, 1, 1, 1, 0, 0, 0]);
});

test('series sorts by volume and issue, with empty values last both ways', async () => {
  const issues = ['0', '1', '1.5', '2', '19', '19.HU', '20'];
  await addWith('alone', {});
  await addWith('second volume', {
    series: 'Saga',
    volume: 2,
    issueNumber: '1',
  });
  for (const issueNumber of [...issues].reverse()) {
    await addWith(issueNumber, { series: 'Saga', volume: 1, issueNumber });
  }
  const inOrder = [...issues, 'second volume'];
  expect(
    await app.titles({ sort: { key: 'series', ascending: true } }),
  ).toEqual([...inOrder, 'alone']);
  expect(
    await app.titles({ sort: { key: 'series', ascending: false } }),
  ).toEqual([...inOrder.reverse(), 'alone']);
});

test.each([
  ['title', 'a2 A10 b', 'b A10 a2'],
  ['addedAt', 'b A10 a2', 'a2 A10 b'],
  ['lastReadAt', 'a2 A10 b', 'A10 a2 b'],
  ['year', 'a2 b A10', 'b a2 A10'],
  ['size', 'A10 b a2', 'a2 b A10'],
])('sorting by %s', async (key, up, down) => {
  const [b, ten, two] = [
    await app.add('b', 6),
    await app.add('A10', 3),
    await app.add('a2', 9),
  ];
  await editComic(app.db, b, { year: 2001 }, 0);
  await editComic(app.db, two, { year: 1999 }, 0);
  for (const id of [two, ten]) {
    app.device.time += 1;
    const reader = await app.read(id);
    reader.turn(1);
    await reader.close(SCREEN);
  }
  expect((await app.titles({ sort: { key, ascending: true } })).join(' ')).toBe(
    up,
  );
  expect(
    (await app.titles({ sort: { key, ascending: false } })).join(' '),
  ).toBe(down);
});

describe('marking a comic in progress', () => {
  const NOW = expect.any(Number);
  test.each([
    ['read', { status: 'finished', finishedAt: NOW }],
    [
      'unread',
      { status: 'unread', currentPage: 0, pageOffset: 0, lastReadAt: null },
    ],
    ['setAside', { status: 'unread', isSetAside: true }],
    ['favorite', { isFavorite: true }],
  ])(
    '%s changes only its own fields, and Undo restores all',
    async (mark, changes) => {
      const id = await app.add('Halfway', 9);
      const reader = await app.read(id, 'vertical');
      reader.scrolledTo({ page: 4, offset: 1 / 3, atEnd: false });
      await reader.close(SCREEN);
      const before = await app.comic(id);

      app.device.time += DAY;
      const { undo } = await app.mark(mark, id);
      expect(await app.comic(id)).toEqual({
        ...before,
        ...changes,
        updatedAt: app.device.time,
      });
      await undo();
      expect(await app.comic(id)).toEqual(before);
    },
  );
});

test('many comics are marked in one transaction', async () => {
  const ids = [await app.add('A'), await app.add('B'), await app.add('C')];
  await app.mark('read', ids[0]);
  app.device.beforeCall = jest.fn();
  expect((await app.mark('read', ...ids)).count).toBe(2);
  expect(
    app.device.beforeCall.mock.calls.filter(
      ([name]) => name === 'sql.transact',
    ),
  ).toHaveLength(1);
});

test('typing searches after a pause of 250 ms', () => {
  jest.useFakeTimers();
  app.library.typing.type('ha');
  jest.advanceTimersByTime(200);
  app.library.typing.type('harbor');
  jest.advanceTimersByTime(249);
  expect(app.library.getState().search).toBe('');
  jest.advanceTimersByTime(1);
  expect(app.library.getState().search).toBe('harbor');
  jest.useRealTimers();
});

test('reading ahead through a long scroll forgets all but the latest', async () => {
  const readFrom = (db, start) =>
    listCards(db, app.queryOf({}), app.device.time, start);
  for (let start = 1; start <= 100; start += 1) {
    await readFrom(app.db.ahead(), 0);
    await readFrom(app.db.ahead(), start);
  }
  app.device.beforeCall = jest.fn();
  await readFrom(app.db, 0);
  await readFrom(app.db, 100);
  expect(app.device.beforeCall).not.toHaveBeenCalled();
  await readFrom(app.db, 1);
  expect(app.device.beforeCall).toHaveBeenCalledTimes(1);
});

test('a shelf that was read ahead needs no query, and never outlives a write', async () => {
  const id = await app.add('A');
  const favorites = { shelf: 'favorites' };
  await listCards(app.db.ahead(), app.queryOf(favorites), app.device.time);
  app.device.beforeCall = jest.fn();
  expect(await app.titles(favorites)).toEqual([]);
  expect(app.device.beforeCall).not.toHaveBeenCalled();
  await app.mark('favorite', id);
  expect(await app.titles(favorites)).toEqual(['A']);
});
