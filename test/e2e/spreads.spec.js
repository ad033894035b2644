const { LANDSCAPE, PORTRAIT } = require('../support/chromium');
const { cbz, colorOfPage, pdf } = require('../support/comics');
const { expect, test } = require('./harness');

const box = (app, number) => app.id(`page-${number}`).boundingBox();
const near = color => color.map(part => expect.closeTo(part, -1));

for (const [format, make] of Object.entries({ cbz, pdf })) {
  test(`acceptance 11: right-to-left spreads of a ${format}`, async ({
    app,
  }) => {
    await app.page.setViewportSize(LANDSCAPE);
    await app.stock(make(`Manga.${format}`));
    await app.open('Manga');
    await app.choose('Right to left', 'Double');
    await app.closeReader();

    await app.open('Manga');
    const cover = await box(app, 1);
    expect(cover.x + cover.width / 2).toBeCloseTo(590, 0);
    await expect(app.id('page-2')).not.toBeInViewport();

    await app.tap(0.1);
    await expect(app.id('page-2')).toBeInViewport({ ratio: 1 });
    const [two, three] = [await box(app, 2), await box(app, 3)];
    expect(two.x).toBe(three.x + three.width);
    await expect
      .poll(() => app.colorAt(800, 400))
      .toEqual(near(colorOfPage(2)));
    await expect
      .poll(() => app.colorAt(400, 400))
      .toEqual(near(colorOfPage(3)));
    await expect(await app.overlay()).toHaveText('Pages 2–3 of 20');

    await app.slideTo(1, 20);
    await expect(app.id('page-20')).toBeInViewport();
  });
}

for (const [direction, forward] of [
  ['Left to right', 0.9],
  ['Right to left', 0.1],
]) {
  test(`21 pages finish on the spread 20–21, ${direction}`, async ({ app }) => {
    await app.stock(cbz('Odd.cbz', 21));
    await app.open('Odd');
    await app.choose(direction, 'Double');
    await app.tap(forward, 10);
    await expect(app.id('page-label')).toHaveText('Pages 20–21 of 21');
    await app.closeReader();
    await expect(app.tile('Odd')).toHaveAccessibleName(/Finished/);
  });
}

test('a wide page pairs the same forward and back', async ({ app }) => {
  await app.page.setViewportSize(LANDSCAPE);
  await app.stock(cbz('Wide.cbz', 8, { sizes: { 4: [80, 60] } }));
  await app.open('Wide');
  const label = await app.overlay();
  const views = ['Page 1', 'Pages 2–3', 'Page 4', 'Pages 5–6', 'Pages 7–8'];
  for (const view of views.slice(1)) {
    await app.forward();
    await expect(label).toHaveText(`${view} of 8`);
  }
  for (const view of views.reverse().slice(1)) {
    await app.back();
    await expect(label).toHaveText(`${view} of 8`);
  }
});

test('rotating keeps the exact page', async ({ app }) => {
  await app.stock(cbz('Turn.cbz'));
  await app.open('Turn');
  await app.forward(4);
  await app.page.setViewportSize(LANDSCAPE);
  await expect(app.id('page-4')).toBeInViewport({ ratio: 1 });
  await expect(await app.overlay()).toHaveText('Pages 4–5 of 20');
  await expect(app.id('page-5')).toBeInViewport({ ratio: 1 });
  await app.page.setViewportSize(PORTRAIT);
  await expect(app.id('page-label')).toHaveText('Page 5 of 20');
  await expect(app.id('page-5')).toBeInViewport({ ratio: 1 });
});

test('a page larger than the screen starts where reading starts', async ({
  app,
}) => {
  await app.stock(cbz('Fit.cbz', 3, { sizes: { 1: [40, 120], 2: [120, 60] } }));
  await app.open('Fit');
  await app.choose('Width');
  expect(await box(app, 1)).toEqual({ x: 0, y: 0, width: 820, height: 2460 });
  await app.forward();
  await app.choose('Height');
  expect(await box(app, 2)).toEqual({ x: 0, y: 0, width: 2360, height: 1180 });
  await app.choose('Right to left');
  expect(await box(app, 2)).toMatchObject({ x: 820 - 2360, y: 0 });
});

test('settings act at once and are stored, and one comic can differ', async ({
  app,
}) => {
  await app.stock(cbz('Own.cbz'), cbz('Usual.cbz'));
  await app.open('Own');
  await app.overlay();
  await app.id('reader-settings').click();
  await app
    .role('radiogroup', 'Direction for this comic')
    .getByText('Right to left')
    .click();
  await app.closeSheet();
  await app.tap(0.1);
  await expect(app.id('page-label')).toHaveText('Page 2 of 20');
  await app.closeReader();
  await app.open('Usual');
  await app.tap(0.9);
  await app.choose('White', 'Tap zones');
  expect(await app.colorAt(2, 600)).toEqual([255, 255, 255]);

  await app.forceQuitAndReopen();
  await app.open('Usual');
  expect(await app.colorAt(2, 600)).toEqual([255, 255, 255]);
  await app.tap(0.9);
  await expect(app.id('page-label')).toHaveText('Page 2 of 20');
});
