const { cbz } = require('../support/comics');
const { expect, test } = require('./harness');

test.beforeEach(async ({ app }) => {
  await app.stock(...['A', 'B', 'C'].map(title => cbz(`${title}.cbz`, 2)));
  await app.role('tab', 'Collections').click();
  await expect(app.text('No collections yet')).toBeVisible();
  await app.button('New collection').click();
  await app.role('textbox', 'Name').fill('Harbor Saga');
  await app.button('Create').click();
  await app.id('collection-row').click();
  await app.button('Add comics').click();
  await app.tile('C').click();
  await app.role('searchbox', 'Search').fill('a');
  await expect.poll(() => app.titles()).toEqual(['A']);
  await app.tile('A').click();
  await app.button('Done').click();
  await expect.poll(() => app.titles()).toEqual(['C', 'A']);
});

test('acceptance 8: deleting a collection keeps its comics', async ({
  app,
}) => {
  await app.button('Back').click();
  await expect(app.id('collection-row')).toHaveAccessibleName(
    'Harbor Saga, 2 comics',
  );
  await app.swipeLeft(app.id('collection-row'));
  await app.id('swipe-actions').getByText('Rename').click();
  await app.role('textbox', 'Name').fill('HARBOR SAGA');
  await app.button('Save').click();
  await app.button('Delete HARBOR SAGA').click();
  await app.button('Delete').click();
  await expect(app.text('No collections yet')).toBeVisible();
  await app.role('tab', 'Library').click();
  await expect.poll(() => app.titles()).toEqual(['A', 'B', 'C']);
});

test('a dragged order survives a restart', async ({ app }) => {
  await app.button('Back').click();
  await app.role('tab', 'Library').click();
  await app.menu('B', 'Add to collection');
  await app.role('checkbox', 'Harbor Saga').click();
  await app.button('Done').click();
  await app.role('tab', 'Collections').click();
  await app.id('collection-row').click();
  await app.button('Reorder').click();
  const order = () =>
    app
      .id('reorder-row')
      .getByText(/^[ABC]$/)
      .allTextContents();

  const { x, y } = await app.button('Drag C').boundingBox();
  await app.page.mouse.move(x + 20, y + 20);
  await app.page.mouse.down();
  await app.page.waitForTimeout(300);
  await app.page.mouse.move(x + 20, y + 250, { steps: 25 });
  await app.page.mouse.up();
  await expect.poll(order).toEqual(['A', 'B', 'C']);
  await app.button('Move B up').click();
  await app.button('Done').click();
  await expect.poll(() => app.titles()).toEqual(['B', 'A', 'C']);

  await app.forceQuitAndReopen();
  await app.role('tab', 'Collections').click();
  await app.id('collection-row').click();
  await expect.poll(() => app.titles()).toEqual(['B', 'A', 'C']);
  await app.menu('A', 'Remove from collection');
  await expect.poll(() => app.titles()).toEqual(['B', 'C']);
  await expect(app.id('shelf-all')).toContainText('3');
});
