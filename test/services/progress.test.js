import fc from 'fast-check';
import { modeOf } from '../../src/rules/pageLayout';
import { READER_CHOICES } from '../../src/rules/settings';
import { DAY, openLibrary, SCREEN, settle } from '../fakes/library';

let app;
beforeEach(async () => {
  app = await openLibrary();
});

/** Opens a comic a day later, acts, closes it, and gives what is stored. */
async function sit(id, act, mode) {
  app.device.time += DAY;
  const reader = await app.read(id, mode);
  await act?.(reader);
  await settle();
  await reader.close(SCREEN);
  return app.comic(id);
}

test('opening and closing changes nothing, and a turn is saved at once', async () => {
  const id = await app.add('Comic', 20);
  expect(await sit(id)).toMatchObject({ status: 'unread', lastReadAt: null });
  (await app.read(id)).turn(1);
  await settle();
  const turned = await app.comic(id);
  expect(turned).toMatchObject({
    status: 'reading',
    currentPage: 1,
    lastReadAt: app.device.time,
  });
  expect(await sit(id, undefined, 'double')).toEqual(turned);
});

test('a two-page comic finishes on its first turn, and one page on closing', async () => {
  expect(
    (await sit(await app.add('Two', 2), reader => reader.turn(1))).status,
  ).toBe('finished');
  const one = await app.add('One', 1);
  expect(
    (
      await sit(one, async () =>
        expect((await app.comic(one)).status).toBe('unread'),
      )
    ).status,
  ).toBe('finished');
  expect(
    (await sit(await app.add('Torn', 1, { extra: { 'page1.png': 'torn' } })))
      .status,
  ).toBe('unread');
});

test.each([20, 21])(
  '%d pages finish in double layout on the tenth turn',
  async pageCount => {
    const id = await app.add('Comic', pageCount);
    const nine = await sit(
      id,
      reader => Array.from({ length: 9 }, () => reader.turn(1)),
      'double',
    );
    expect(nine).toMatchObject({ status: 'reading', currentPage: 17 });
    expect(await sit(id, reader => reader.turn(1), 'double')).toMatchObject({
      status: 'finished',
      currentPage: pageCount - 1,
      finishedAt: app.device.time,
    });
  },
);

test('opening on a spread with the last page finishes only by turning on', async () => {
  const id = await app.add('Comic', 21);
  await sit(id, reader => reader.jump(19));
  expect((await sit(id, undefined, 'double')).status).toBe('reading');
  expect(await sit(id, reader => reader.turn(1), 'double')).toMatchObject({
    status: 'finished',
    currentPage: 20,
  });
});

test('a jump stores its target, and can be taken back exactly', async () => {
  const id = await app.add('Comic', 20);
  const before = await sit(id, reader => reader.jump(4), 'double');
  expect(before.currentPage).toBe(4);
  const after = await sit(id, reader => {
    reader.jump(19);
    reader.jump(12);
    reader.undoJump();
  });
  expect(after).toEqual({ ...before, updatedAt: app.device.time });
});

test('a finished comic stays finished when paged back, until it is read again', async () => {
  const id = await app.add('Comic', 5);
  const { finishedAt } = await sit(id, reader => reader.jump(4));
  expect(await sit(id, reader => reader.turn(-1))).toMatchObject({
    status: 'finished',
    currentPage: 3,
    finishedAt,
  });
  expect(await sit(id, reader => reader.readAgain())).toMatchObject({
    status: 'unread',
    currentPage: 0,
    finishedAt: null,
    lastReadAt: null,
  });
});

test('a stored page past the end opens at the last page', async () => {
  const id = await app.add('Comic', 5);
  await app.db.write({ sql: 'UPDATE Comic SET currentPage = 5' });
  expect((await app.read(id)).getState().spread).toEqual([4]);
});

test('a last spread that proves to hold a wide page does not finish', async () => {
  const id = await app.add('Comic', 21, { sizes: { 21: [90, 60] } });
  expect(await sit(id, reader => reader.jump(19), 'double')).toMatchObject({
    status: 'reading',
    currentPage: 19,
  });
});

test('endless scrolling is saved at least once a second', async () => {
  const id = await app.add('Comic', 20);
  const reader = await app.read(id, 'vertical');
  jest.useFakeTimers();
  for (let frame = 1; frame <= 150; frame += 1) {
    reader.scrolledTo({ page: 1, offset: frame / 1000, atEnd: false });
    await jest.advanceTimersByTimeAsync(20);
    expect(frame - (await app.comic(id)).pageOffset * 1000).toBeLessThan(50);
  }
  jest.useRealTimers();
});

test('no run of rotations and setting changes moves the page or the status', async () => {
  const id = await app.add('Comic', 13, {
    sizes: { 4: [90, 60], 11: [90, 60] },
  });
  const arrangement = fc
    .tuple(
      fc.constantFrom(...READER_CHOICES.direction),
      fc.constantFrom(...READER_CHOICES.layout),
      fc.constantFrom(SCREEN, { width: 1180, height: 820 }),
    )
    .map(choices => modeOf(...choices));
  const property = fc.asyncProperty(
    fc.nat(12),
    arrangement,
    fc.array(fc.tuple(arrangement, fc.boolean())),
    async (page, opening, changes) => {
      await app.mark('unread', id);
      const before = await sit(id, reader => reader.jump(page));
      await app.db.write({ sql: 'DELETE FROM PageSize' });
      async function rearrange(reader) {
        for (const [mode, waits] of changes) {
          reader.setMode(mode);
          await (waits && settle());
          expect(reader.getState().spread).toContain(page);
        }
      }
      expect(await sit(id, rearrange, opening)).toEqual(before);
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 100 });
});

test('scrolling on from a jump makes that the place to go back to', async () => {
  function slip(reader) {
    reader.jump(4);
    reader.scrolledTo({ page: 24, offset: 0.5, atEnd: false });
    reader.jump(38);
    reader.scrolledTo({ page: 39, offset: 0, atEnd: true }, true);
    reader.undoJump();
  }
  expect(await sit(await app.add('Comic', 40), slip, 'vertical')).toMatchObject(
    { status: 'reading', currentPage: 24, pageOffset: 0.5 },
  );
});
