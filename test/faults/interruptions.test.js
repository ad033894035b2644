import { removeComic } from '../../src/services/removal';
import { createDevice } from '../fakes/device';
import { describedPdf, describedRar } from '../fakes/formats';
import { openLibrary, SCREEN } from '../fakes/library';
import { cbz, pageImage } from '../support/comics';

/** A library with one comic in progress, and one to delete. */
async function stocked() {
  const app = await openLibrary();
  const [kept, doomed] = [await app.add('Kept'), await app.add('Doomed')];
  for (const id of [kept, doomed]) {
    const reader = await app.read(id);
    reader.turn(1);
    await reader.close(SCREEN);
  }
  return { ...app, doomed, kept: await app.comic(kept) };
}

/** Starts again. Every comic must read, and every file belong to a comic. */
async function expectWholeOrAbsent({ device, kept }) {
  device.beforeCall = undefined;
  const app = await openLibrary(device);
  const comics = await app.db.read('SELECT * FROM Comic');
  for (const { id, title, series } of comics) {
    const reader = await app.read(id);
    expect(
      device.disk.read(
        reader.pages.getState().loaded.get(2).image.slices[0].uri,
      ),
    ).toEqual(pageImage(3));
    expect(series).toBe(title === 'Told' ? 'Saga' : null);
    await app.repairCover(id);
  }
  expect(device.disk.paths('/documents')).toEqual(
    comics
      .flatMap(comic => [comic.filePath, comic.coverPath])
      .map(path => `/documents/${path}`)
      .sort(),
  );
  expect(
    device.disk
      .paths('/cache')
      .filter(path => !comics.some(({ id }) => path.includes(`/${id}/`))),
  ).toEqual([]);
  expect(await app.db.read('SELECT * FROM PendingFile')).toEqual([]);
  expect(await app.db.read('PRAGMA foreign_key_check')).toEqual([]);
  expect(kept && (await app.comic(kept.id))).toEqual(kept);
}

const RAR = describedRar(
  'New.cbr',
  [1, 2, 3].map(page => ({ name: `${page}.png`, page })),
);
const ZIP = cbz('Told.cbz', 3, {
  extra: { 'ComicInfo.xml': '<ComicInfo><Series>Saga</Series></ComicInfo>' },
});

describe.each([
  ['importing a CBZ', stocked, app => app.importFiles(ZIP)],
  ['importing a CBR', stocked, app => app.importFiles(RAR)],
  [
    'importing a PDF',
    stocked,
    app => app.importFiles(describedPdf('New.pdf', { pageCount: 3 })),
  ],
  ['a delete', stocked, app => removeComic(app.services, app.doomed)],
  [
    'the migration of a first launch',
    async () => ({ device: await createDevice() }),
    app => app.device.launch(),
  ],
])('%s', (_, prepare, operate) => {
  test.each(['fails', 'stops dead'])(
    'leaves each comic whole or absent when any call %s',
    async fault => {
      let calls = Infinity;
      let target = 0;
      while (target < calls) {
        target += 1;
        calls = 0;
        const app = await prepare();
        await new Promise(ended => {
          app.device.beforeCall = async () => {
            calls += 1;
            if (fault === 'fails' && calls === target) {
              throw new Error('Injected');
            }
            if (fault === 'stops dead' && calls >= target) {
              ended();
              await new Promise(() => {});
            }
          };
          operate(app).then(ended, ended);
        });
        // Having reached its target, there may be one more call after it.
        calls += Number(calls >= target);
        await expectWholeOrAbsent(app);
      }
      expect(target).toBeGreaterThan(8);
    },
  );
});
