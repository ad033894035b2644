const { cbz } = require('../support/comics');
const { expect, test } = require('./harness');

const LEFTWARD = [[700, 600, 300, 600]];
const APART = [
  [350, 500, 200, 500],
  [450, 500, 600, 500],
];
const TOGETHER = [
  [100, 500, 380, 500],
  [700, 500, 420, 500],
];

test.beforeEach(async ({ app }) => {
  await app.stock(cbz('Touch.cbz'));
  await app.open('Touch');
});

test('a swipe follows the finger, then turns', async ({ app }) => {
  await app.touch(LEFTWARD, async () => {
    await expect(app.id('page-1')).toBeInViewport({ ratio: 0.3 });
    await expect(app.id('page-2')).toBeInViewport({ ratio: 0.3 });
  });
  await expect(app.id('page-2')).toBeInViewport({ ratio: 1 });
  await app.page.touchscreen.tap(780, 600);
  await expect(app.id('page-3')).toBeInViewport({ ratio: 1 });
  await app.choose('Right to left');
  await app.touch(LEFTWARD);
  await expect(app.id('page-2')).toBeInViewport({ ratio: 1 });
});

test('a pinch zooms on the fingers, and panning never turns', async ({
  app,
}) => {
  const box = () => app.id('page-1').boundingBox();
  const shareUnderFingers = ({ y, height }) => (500 - y) / height;
  const fitted = await box();
  await app.touch(APART);
  const zoomed = await box();
  expect(zoomed.width).toBeGreaterThan(2 * fitted.width);
  expect(shareUnderFingers(zoomed)).toBeCloseTo(shareUnderFingers(fitted), 2);

  for (let drag = 0; drag < 5; drag += 1) {
    await app.touch(LEFTWARD);
  }
  await expect
    .poll(async () => Math.round((await box()).x + zoomed.width))
    .toBe(820);
  await expect(await app.overlay()).toHaveText('Page 1 of 20');

  await app.touch(TOGETHER);
  await expect.poll(box).toEqual(fitted);
  await app.touch(LEFTWARD);
  await expect(app.id('page-label')).toHaveText('Page 2 of 20');
});

test('vertical scroll scrolls, zooms and pans by touch', async ({ app }) => {
  await app.choose('Vertical');
  const box = () => app.id('page-1').boundingBox();
  await app.touch(APART);
  await expect.poll(async () => (await box()).width).toBeGreaterThan(1640);
  const zoomed = await box();
  expect((500 - zoomed.y) / zoomed.height).toBeCloseTo(500 / 1230, 1);
  await app.touch(LEFTWARD);
  await expect.poll(async () => (await box()).x).toBeLessThan(zoomed.x - 200);
  await app.touch([[400, 900, 400, 500]], () => app.page.waitForTimeout(200));
  await expect.poll(async () => (await box()).y).toBeLessThan(zoomed.y - 200);
});
