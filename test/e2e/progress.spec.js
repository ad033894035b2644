const { cbz, fixture, pdf } = require('../support/comics');
const { expect, test } = require('./harness');

const COMICS = {
  PDF: () => pdf('Twenty.pdf'),
  CBZ: () => cbz('Twenty.cbz'),
  CBR: () => fixture('rar5-solid.cbr', 'Twenty.cbr'),
};

for (const [format, make] of Object.entries(COMICS)) {
  test(`acceptance 4 and 5: a ${format} resumes after a force-quit, then finishes`, async ({
    app,
  }) => {
    await app.stock(make());
    await app.open('Twenty');
    await app.forward(7);
    await expect(app.id('page-8')).toBeInViewport();
    await app.page.waitForTimeout(1000);
    await app.forceQuitAndReopen();

    await app.id('shelf-reading').click();
    await expect(app.tile('Twenty')).toContainText('Page 8 of 20');
    await app.open('Twenty');
    await expect(app.id('page-8')).toBeInViewport({ ratio: 1 });
    await expect(await app.overlay()).toHaveText('Page 8 of 20');

    await app.forward(11);
    await app.closeReader();
    await expect(app.tile('Twenty')).toContainText('Page 19 of 20');
    await app.open('Twenty');
    await app.forward();
    await app.closeReader();
    await expect(app.text('Nothing in progress')).toBeVisible();
    await app.id('shelf-all').click();
    await expect(app.tile('Twenty')).toHaveAccessibleName(/Finished/);
  });
}

test('the slider previews, commits on release, and can be taken back', async ({
  app,
}) => {
  await app.stock(cbz('Slip.cbz'));
  await app.open('Slip');
  await app.forward(4);
  await app.dragSliderTo(20, 20);
  await expect(app.id('page-label')).toHaveText('Page 20 of 20');
  await expect(app.id('page-5')).toBeInViewport();
  await app.page.mouse.up();
  await expect(app.id('page-20')).toBeInViewport();
  await app.button('Back to page 5').click();
  await expect(app.id('page-5')).toBeInViewport();
  await expect(app.id('page-label')).toHaveText('Page 5 of 20');
  await app.closeReader();
  await expect(app.id('shelf-reading')).toHaveAccessibleName('Reading, 1');
});
