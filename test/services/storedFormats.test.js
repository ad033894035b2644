import fs from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import { collectionQuery } from '../../src/rules/libraryQuery';
import { listBookmarks } from '../../src/services/database/bookmarks';
import { listCollections } from '../../src/services/database/collections';
import { listCards } from '../../src/services/database/shelves';
import { listUpNext } from '../../src/services/database/upNext';
import { createDevice } from '../fakes/device';
import { openLibrary } from '../fakes/library';
import { colorOfPage } from '../support/comics';

/** A device as an earlier version left it. These fixtures never change. */
async function deviceFrom(fixture) {
  const stored = (...names) =>
    path.join(__dirname, '../fixtures', fixture, ...names);
  const device = await createDevice();
  device.sqlite = new device.sqlite.constructor(
    fs.readFileSync(stored('library.db')),
  );
  for (const folder of ['comics', 'covers']) {
    await device.disk.files.makeFolder(`/documents/library/${folder}`);
    for (const name of fs.readdirSync(stored(folder))) {
      device.disk.write(
        `/documents/library/${folder}/${name}`,
        fs.readFileSync(stored(folder, name)),
      );
    }
  }
  for (const key of ['appSettings', 'readerSettings']) {
    device.values.set(key, fs.readFileSync(stored(`${key}.json`), 'utf8'));
  }
  return device;
}

test('a library in format 1 opens whole', async () => {
  const app = await openLibrary(await deviceFrom('format-1'));
  const { db, device } = app;
  const cards = await listCards(db, app.queryOf(), device.time);
  expect(
    cards.map(card => [
      card.title,
      card.status,
      card.currentPage,
      card.isSetAside,
    ]),
  ).toEqual([
    ['Aside', 'unread', 1, true],
    ['Été', 'reading', 2, false],
    ['Saga #1', 'finished', 0, false],
    ['Saga #2', 'unread', 0, false],
    ['Tale #1', 'finished', 0, false],
    ['Tale #2', 'unread', 0, false],
  ]);
  for (const { id, currentPage, coverPath } of cards) {
    const { image } = (await app.read(id)).pages
      .getState()
      .loaded.get(currentPage);
    const { data } = PNG.sync.read(device.disk.read(image.slices[0].uri));
    expect([...data.subarray(0, 3)]).toEqual(colorOfPage(currentPage + 1));
    expect(device.disk.paths()).toContain(`/documents/${coverPath}`);
  }

  const [, summer] = cards;
  expect(await app.comic(summer.id)).toMatchObject({
    series: 'Saisons',
    issueNumber: '2',
    volume: 1,
    year: 2020,
    authors: 'North Studio',
    publisher: 'Loft Press',
    summary: 'A warm one.',
    directionOverride: 'rtl',
    isFavorite: true,
    pageOffset: 0.25,
    addedAt: Date.UTC(2026, 5, 15, 12),
    lastReadAt: Date.UTC(2026, 5, 16, 12),
  });
  expect(summer.tags).toMatchObject([{ name: 'Manga', color: '#E5484D' }]);
  expect(await listBookmarks(db, summer.id)).toMatchObject([
    { pageIndex: 1, note: 'The map' },
  ]);
  expect(await app.titles({ search: 'ete' })).toEqual(['Été']);
  expect(await listUpNext(db)).toMatchObject([{ title: 'Saga #2' }]);

  const [best] = await listCollections(db);
  expect([best.name, ...(await app.titles(collectionQuery(best.id)))]).toEqual([
    'Best',
    'Tale #1',
    'Été',
    'Saga #1',
  ]);
  expect(app.appSettings.getState()).toEqual({
    librarySort: 'year',
    sortAscending: false,
    shelf: 'reading',
  });
  expect(app.readerSettings.getState()).toMatchObject({
    layout: 'double',
    background: 'gray',
    keepAwake: false,
  });
});
