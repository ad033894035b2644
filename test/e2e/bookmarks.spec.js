const { LANDSCAPE } = require('../support/chromium');
const { cbz } = require('../support/comics');
const { expect, test } = require('./harness');

test.beforeEach(async ({ app }) => {
  await app.stock(cbz('Marked.cbz'));
  await app.open('Marked');
  await app.forward(4);
  await app.overlay();
  await app.button('Bookmark page 5').click();
});

test('acceptance 6: a bookmark leads back, and toggles off', async ({
  app,
}) => {
  await app.slideTo(1, 20);
  await expect(app.id('page-1')).toBeInViewport();
  await app.button('Bookmarks').click();
  await expect(app.id('bookmark-row').locator('img')).toHaveJSProperty(
    'naturalWidth',
    300,
  );
  await app.id('bookmark-row').click();
  await expect(app.id('page-5')).toBeInViewport();
  await expect(app.id('page-label')).toHaveText('Page 5 of 20');
  await app.button('Remove bookmark from page 5').click();
  await app.button('Bookmarks').click();
  await expect(app.text('No bookmarks yet')).toBeVisible();
});

test('each page of a spread has a toggle; notes are kept; a swipe deletes', async ({
  app,
}) => {
  await app.page.setViewportSize(LANDSCAPE);
  await app.button('Bookmark page 4').click();
  await app.button('Bookmarks').click();
  await app.button('Add note for page 4').click();
  await app.role('textbox', 'Note').fill('x'.repeat(201));
  await app.button('Save').click();
  await expect(app.text('Use at most 200 characters.')).toBeVisible();
  await app.role('textbox', 'Note').fill('<b>The map</b>');
  await app.button('Save').click();
  const both = ['Page 4<b>The map</b>', 'Page 5'];
  await expect(app.id('bookmark-row')).toHaveText(both);

  await app.swipeLeft(app.id('bookmark-row').first());
  await expect(app.id('bookmark-row')).toHaveText(['Page 5']);
  await app.button('Undo').click();
  await expect(app.id('bookmark-row')).toHaveText(both);
});
