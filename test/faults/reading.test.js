import { removeComic } from '../../src/services/removal';
import { openLibrary, SCREEN, settle } from '../fakes/library';
import { cbz, pageImage } from '../support/comics';

let app, disk, id, reader;
beforeEach(async () => {
  app = await openLibrary();
  disk = app.device.disk;
  id = await app.add('Comic', 20);
  reader = await app.read(id);
});
afterEach(() => jest.useRealTimers());

async function shown(page) {
  await settle();
  const { image, error } = reader.pages.getState().loaded.get(page);
  return error ?? disk.read(image.slices[0].uri);
}

test('the disk fills during a copy', async () => {
  const before = disk.paths();
  app.device.beforeCall = name =>
    name === 'picked.copyTo' && (disk.capacity = disk.used() + 100);
  expect(await app.importFiles(cbz('Large.cbz'))).toMatchObject([
    { error: 'Not enough storage' },
  ]);
  expect(disk.paths()).toEqual(before);
});

test('the disk fills during an extraction, and Retry works once there is room', async () => {
  const before = disk.paths();
  disk.capacity = disk.used() + 10;
  reader.jump(10);
  expect(await shown(10)).toBe('No space left on device');
  expect(disk.paths()).toEqual(before);
  disk.capacity = 1e9;
  reader.pages.retry(10);
  expect(await shown(10)).toEqual(pageImage(11));
});

test('a place that cannot be written is reported once, kept, and tried again', async () => {
  jest.useFakeTimers();
  const onFailure = jest.fn();
  app.services.progress.onFailure(onFailure);
  app.device.beforeCall = name =>
    name === 'sql.transact' &&
    Promise.reject(new Error('database or disk is full'));
  reader.jump(7);
  await reader.close(SCREEN);
  await jest.advanceTimersByTimeAsync(3000);
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect((await app.comic(id)).currentPage).toBe(0);
  expect((await app.read(id)).getState().spread).toEqual([7]);

  app.device.beforeCall = undefined;
  await jest.advanceTimersByTimeAsync(1000);
  expect((await app.comic(id)).currentPage).toBe(7);
});

test('slow writes land in order', async () => {
  let release;
  app.device.beforeCall = name =>
    name === 'sql.transact' &&
    !release &&
    new Promise(resolve => (release = resolve));
  reader.turn(1);
  await settle();
  reader.turn(1);
  await settle();
  release();
  await settle();
  expect((await app.comic(id)).currentPage).toBe(2);
});

test('the cache is purged while reading', async () => {
  await disk.files.remove('/cache/pages');
  reader.pages.failedToDraw(1);
  expect(await shown(1)).toEqual(pageImage(2));
  reader.jump(10);
  expect(await shown(10)).toEqual(pageImage(11));
  reader.jump(0);
  expect(await shown(0)).toEqual(pageImage(1));
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'the comic is deleted at call %d of an extraction',
  async target => {
    let calls = 0;
    app.device.beforeCall = () =>
      (calls += 1) === target && removeComic(app.services, id);
    reader.jump(10);
    await settle();
    expect(reader.pages.getState().isMissing).toBe(true);
    await reader.close(SCREEN);
    expect(disk.paths()).toEqual([]);
    expect(
      await app.db.read(
        'SELECT comicId FROM Page UNION SELECT comicId FROM PageSize UNION SELECT id FROM Comic',
      ),
    ).toEqual([]);
  },
);
