const { cbz } = require('../support/comics');
const { expect, test } = require('./harness');

test.beforeEach(({ app }) =>
  app.stock(...[1, 2, 3, 4].map(issue => cbz(`Saga #${issue}.cbz`, 3))),
);

/** With the page's clock stopped, taps are as quick as a machine allows. */
async function atOnce({ page }, act) {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60000);
  await act();
  await page.clock.resume();
}

test('a double tap on a cover does not also turn the page', async ({ app }) => {
  await atOnce(app, async () => {
    await app.page.mouse.click(720, 300);
    await app.pageShown();
    await app.page.mouse.click(724, 304);
  });
  await expect(await app.overlay()).toHaveText('Page 1 of 3');
});

test('tapping on past the end opens nothing, and a swipe goes back', async ({
  app,
}) => {
  await app.open('Saga #1');
  await app.forward(2);
  await atOnce(app, async () => {
    await app.page.mouse.click(600, 740);
    const { x, y, width, height } = await app.id('next-issue').boundingBox();
    expect([x < 600, x + width > 600, y < 740, y + height > 740]).not.toContain(
      false,
    );
    await app.page.mouse.click(600, 740);
  });
  await app.touch([[100, 200, 500, 200]]);
  await expect(app.id('end-card')).toBeHidden();
  await expect(await app.overlay()).toHaveText('Page 3 of 3');
});

test('lifting a long press leaves the menu open', async ({ app }) => {
  await app.touch([[100, 300, 100, 300]], async () => {
    await app.button('Favorite').waitFor();
    await app.page.waitForTimeout(500);
  });
  await app.button('Favorite').tap();
  await expect(app.id('heart')).toBeVisible();
});
