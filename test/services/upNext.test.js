import { editComic } from '../../src/services/database/edits';
import {
  dismissUpNext,
  findNextIssue,
  listUpNext,
  restoreUpNext,
} from '../../src/services/database/upNext';
import { DAY, openLibrary, SCREEN } from '../fakes/library';

let app;
let saga;
beforeEach(async () => {
  app = await openLibrary();
  saga = {};
  for (const issue of [10, 2, 1, 3]) {
    saga[issue] = await app.add(`Saga #${issue}`);
  }
});

const upNext = async () => (await listUpNext(app.db)).map(card => card.title);
function finish(...ids) {
  app.device.time += 1;
  return app.mark('read', ...ids);
}

test('it follows the latest finish, or the highest issue on a tie', async () => {
  expect(await upNext()).toEqual([]);
  await finish(saga[1], saga[3]);
  expect(await upNext()).toEqual(['Saga #10']);
  await app.mark('unread', saga[1]);
  await finish(saga[1]);
  expect(await upNext()).toEqual(['Saga #2']);
  await finish(saga[2]);
  expect(await upNext()).toEqual(['Saga #10']);
  await finish(saga[10]);
  expect(await upNext()).toEqual([]);
});

test('a series with a comic in progress or set aside has no entry', async () => {
  await finish(saga[1]);
  const reader = await app.read(saga[10]);
  reader.turn(1);
  await reader.close(SCREEN);
  expect(await upNext()).toEqual([]);
  await app.mark('setAside', saga[10]);
  expect(await upNext()).toEqual([]);
  await app.mark('unread', saga[10]);
  expect(await upNext()).toEqual(['Saga #2']);
});

test('a newly imported issue moves its series to the front', async () => {
  await finish(await app.add('Tale #1'));
  await finish(saga[1]);
  app.device.time += 1;
  await app.add('TALE #2');
  expect(await upNext()).toEqual(['TALE #2', 'Saga #2']);
});

test('a dismissal lasts until the next finish, even with the clock set back', async () => {
  await finish(saga[1]);
  await dismissUpNext(app.db, saga[2]);
  expect(await upNext()).toEqual([]);
  await restoreUpNext(app.db, saga[2]);
  expect(await upNext()).toEqual(['Saga #2']);
  await dismissUpNext(app.db, saga[2]);
  app.device.time -= DAY;
  await finish(saga[2]);
  expect(await upNext()).toEqual(['Saga #3']);
});

test('an edit joins a comic to its series', async () => {
  await finish(saga[1]);
  await editComic(
    app.db,
    await app.add('Special'),
    { series: 'Saga', issueNumber: '1.5' },
    0,
  );
  expect(await upNext()).toEqual(['Special']);
  expect((await findNextIssue(app.db, saga[3])).title).toBe('Saga #10');
  expect(await findNextIssue(app.db, saga[10])).toBeUndefined();
});

test('issues stay in order when only some name their volume', async () => {
  const setVolume = (issue, volume) =>
    editComic(app.db, saga[issue], { volume }, 0);
  const nextOf = async issue =>
    (await findNextIssue(app.db, saga[issue]))?.title;
  await setVolume(1, 2018);
  await setVolume(10, 2018);
  await finish(saga[1]);
  expect(await upNext()).toEqual(['Saga #2']);
  expect([await nextOf(3), await nextOf(10)]).toEqual(['Saga #10', undefined]);

  await app.add('Saga v2019 #1');
  expect([await nextOf(1), await nextOf(10)]).toEqual([
    'Saga #2',
    'Saga v2019 #1',
  ]);
});

test('volumes without issue numbers follow one another', async () => {
  await app.add('Tale v10');
  await app.add('Tale v03');
  await finish(await app.add('Tale v02'));
  expect(await upNext()).toEqual(['Tale v03']);
});
