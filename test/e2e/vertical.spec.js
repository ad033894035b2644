const { LANDSCAPE } = require('../support/chromium');
const { cbz, numbers, pdf, png, zip } = require('../support/comics');
const { expect, test } = require('./harness');

const scrollTo = (app, depth) =>
  app.id('strip').evaluate((strip, top) => (strip.scrollTop = top), depth);
const box = (app, number) => app.id(`page-${number}`).boundingBox();
const stripOf = (count, sizeOf) =>
  cbz('Strip.cbz', count, {
    sizes: Object.fromEntries(
      numbers(count).map(number => [number, sizeOf(number)]),
    ),
  });

async function openVertically(app, comic) {
  await app.stock(comic);
  await app.open('Strip');
  await app.choose('Vertical');
}

test('tall pages and a short last one finish at the bottom', async ({
  app,
}) => {
  await openVertically(
    app,
    stripOf(6, number => [800, number < 6 ? 3000 : 200]),
  );
  await app.page.mouse.move(400, 600);
  await app.page.mouse.wheel(0, 5500);
  await expect(app.id('page-label')).toHaveText('Page 2 of 6');
  await expect(app.id('page-3')).toBeInViewport();
  await expect
    .poll(async () => (await box(app, 3)).y - (await box(app, 2)).y)
    .toBe(3075);

  await expect(async () => {
    await app.page.mouse.wheel(0, 4000);
    await expect(app.id('page-label')).toHaveText('Page 6 of 6', {
      timeout: 500,
    });
  }).toPass();
  await expect(app.id('page-6')).toBeInViewport({ ratio: 0.99 });
  await app.forward();
  await app.button('Close').click();
  await expect(app.tile('Strip')).toHaveAccessibleName(/Finished/);
});

for (const [length, height] of [
  ['longer', 600],
  ['shorter', 200],
]) {
  test(`with no tap zones, pulling on ends a strip ${length} than the screen`, async ({
    app,
  }) => {
    await openVertically(
      app,
      stripOf(3, () => [820, height]),
    );
    await app.choose('Tap zones');
    await expect(app.id('page-3').locator('img')).toBeAttached();
    const pull = (from, to) => app.touch([[400, from, 400, to]]);
    if (length === 'longer') {
      await pull(1000, 200);
      await expect(app.id('page-label')).toHaveText('Page 3 of 3');
    }
    await app.page.touchscreen.tap(400, 500);
    await expect(app.id('page-label')).toBeHidden();
    await expect(app.id('end-card')).toBeHidden();
    await pull(550, 250);
    await expect(app.id('end-card')).toContainText('Finished');
  });
}

test('a 690 × 31,200 strip draws all the way down, and resumes', async ({
  app,
}) => {
  const COLORS = [
    [200, 0, 0],
    [0, 200, 0],
    [0, 0, 200],
  ];
  await openVertically(
    app,
    zip('Strip.cbz', {
      'all.png': png([690, 31200], down => COLORS[Math.floor(down * 3)]),
    }),
  );
  const middleColor = () => app.colorAt(400, 600);
  await expect.poll(middleColor).toEqual(COLORS[0]);
  await scrollTo(app, 18000);
  await expect.poll(middleColor).toEqual(COLORS[1]);
  expect(await app.id('reader').locator('img').count()).toBeLessThan(5);
  await app.page.waitForTimeout(1000);

  await app.forceQuitAndReopen();
  await app.open('Strip');
  await expect.poll(middleColor).toEqual(COLORS[1]);
  expect((await box(app, 1)).y).toBeCloseTo(-18000, -0.5);
  await app.closeReader();
  await expect(app.tile('Strip')).not.toHaveAccessibleName(/Finished/);

  await app.open('Strip');
  await scrollTo(app, 40000);
  await expect.poll(() => app.colorAt(400, 1178)).toEqual(COLORS[2]);
  await app.closeReader();
  await expect(app.tile('Strip')).toHaveAccessibleName(/Finished/);
});

test('the page stays put as sizes arrive and the tablet rotates', async ({
  app,
}) => {
  await openVertically(
    app,
    stripOf(30, number => [40, 20 + ((number * 37) % 100)]),
  );
  await app.slideTo(20, 30);
  await expect(app.id('page-19').locator('img')).toBeAttached();
  await expect(app.id('page-21').locator('img')).toBeAttached();
  expect((await box(app, 20)).y).toBe(0);
  await app.page.setViewportSize(LANDSCAPE);
  await expect.poll(() => box(app, 20)).toMatchObject({ y: 0, width: 1180 });
  await expect(app.id('page-label')).toHaveText('Page 20 of 30');
});

test('a PDF strip is drawn by its width, in slices', async ({ app }) => {
  await openVertically(app, pdf('Strip.pdf', 1, [690, 31200]));
  const slice = app.id('page-1').locator('img').first();
  await expect(slice).toHaveJSProperty('naturalHeight', 2048);
  expect(await slice.evaluate(image => image.naturalWidth)).toBeGreaterThan(
    640,
  );
});
