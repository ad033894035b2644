import { createPageCache } from '../../src/services/pageCache';
import { describedRar } from '../fakes/formats';
import { openLibrary, SCREEN, settle } from '../fakes/library';
import { numbers, pageImage } from '../support/comics';

let app;
let extracted;
beforeEach(async () => {
  app = await openLibrary();
});

function watchExtractions() {
  extracted = [];
  app.device.beforeCall = (name, _path, entry) =>
    name.endsWith('.extract') && extracted.push(entry.index);
}

const loadedOf = (reader, page) => reader.pages.getState().loaded.get(page);

test('the visible page is extracted first, and only its neighbours follow', async () => {
  const reader = await app.read(await app.add('Comic', 200));
  watchExtractions();
  reader.jump(100);
  await settle();
  expect(extracted).toEqual([100, 101, 99, 102]);
  expect([...reader.pages.getState().loaded.keys()]).toEqual(extracted);

  app.device.beforeCall = jest.fn();
  await reader.close(SCREEN);
  expect(reader.pages.getState().loaded.size).toBe(0);
  expect(app.device.beforeCall).toHaveBeenCalledWith(
    'cbz.close',
    expect.any(String),
  );
});

test('a solid archive is decoded once, in its own order', async () => {
  const entries = numbers(20)
    .map(page => ({ name: `p${page}.png`, page }))
    .sort((a, b) => (a.name < b.name ? -1 : 1));
  const [{ comicId }] = await app.importFiles(
    describedRar('Solid.cbr', entries, true),
  );
  watchExtractions();
  app.standby.prepare(comicId);
  const reader = await app.read(comicId);
  for (const number of numbers(20)) {
    expect(
      app.device.disk.read(loadedOf(reader, number - 1).image.slices[0].uri),
    ).toEqual(pageImage(number));
    reader.turn(1);
    await settle();
  }
  expect(extracted).toEqual([...entries.keys()]);
});

test('an image over 80 megapixels is refused from its header', async () => {
  const huge = pageImage(2);
  huge.writeUInt32BE(10000, 16);
  huge.writeUInt32BE(8001, 20);
  const reader = await app.read(
    await app.add('Comic', 3, { extra: { 'page2.png': huge } }),
  );
  expect(loadedOf(reader, 1).error).toContain('80 megapixels');
  expect(loadedOf(reader, 2).image).toMatchObject({ width: 40, height: 60 });
});

test('the cache keeps within its bound, oldest out first', async () => {
  const { platform, disk } = app.device;
  const cache = createPageCache(platform, 350);
  for (const number of numbers(5)) {
    await cache.obtain(`comic/${number}`, async target =>
      disk.write(target, 'x'.repeat(100)),
    );
    expect(await cache.size()).toBeLessThanOrEqual(350);
  }
  expect(disk.paths()).toEqual(
    [3, 4, 5].map(number => `/cache/pages/comic/${number}`),
  );
  expect(await cache.clear()).toBe(300);
  expect(disk.paths()).toEqual([]);
});

test('a comic held on standby opens with its page, until anything changes', async () => {
  const id = await app.add('Comic', 20);
  const reader = await app.read(id);
  reader.jump(7);
  await reader.close(SCREEN);
  await app.services.pageCache.clear();

  await app.standby.prepare(id);
  expect(
    app.device.disk.read(app.standby.take(id).openingImage.slices[0].uri),
  ).toEqual(pageImage(8));
  expect(app.standby.take('another')).toBeUndefined();

  await app.services.pageCache.clear();
  app.device.beforeCall = name =>
    name === 'cbz.extract' && app.mark('unread', id);
  await app.standby.prepare(id);
  expect(app.standby.take(id)).toBeUndefined();
});
