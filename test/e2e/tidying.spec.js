const { cbz, pdf } = require('../support/comics');
const { expect, test } = require('./harness');

const [ONE, TWO] = ['Night Harbor #1', 'Night Harbor #2'];
const first = cbz(`${ONE}.cbz`);
const field = (app, label) => app.role('textbox', label);

test.beforeEach(({ app }) => app.stock(first, pdf(`${TWO}.pdf`, 2)));

test('acceptance 7: search and filters combine', async ({ app }) => {
  await app.stock(cbz('Other.cbz', 2));
  await app.id('search-field').fill('harbor');
  await app.button('Filters').click();
  await app.role('checkbox', 'CBZ').click();
  await app.button('Apply').click();
  await expect.poll(() => app.titles()).toEqual([ONE]);

  await app.button('Filters, 1 on').click();
  await app.button('Reset').click();
  await expect(app.role('checkbox', 'CBZ')).not.toBeChecked();
  await app.role('switch', 'Favorites only').click();
  await app.button('Apply').click();
  await app.button('Clear search and filters').click();
  await expect.poll(() => app.titles()).toEqual([ONE, TWO, 'Other']);
});

test('acceptance 9: a red tag shows as a dot, and filters the Library', async ({
  app,
}) => {
  await app.menu(TWO, 'Tags');
  await app.button('New tag').click();
  await field(app, 'Name').fill('Manga');
  await app.role('radio', 'Red').click();
  await app.button('Create').click();
  await expect(app.role('checkbox', 'Manga')).toBeChecked();
  await app.button('Done').click();
  await app.id('shelf-favorites').click();

  await app.role('tab', 'Tags').click();
  await app.button('Manga, 1 comic').click();
  await expect.poll(() => app.titles()).toEqual([TWO]);
  await expect(app.tile(TWO)).toHaveAccessibleName(/Tags: Manga/);
  await expect(app.id('tag-dot')).toHaveCSS(
    'background-color',
    'rgb(229, 72, 77)',
  );

  await app.role('tab', 'Tags').click();
  await app.button('Edit Manga').click();
  await app.role('radio', 'Green').click();
  await app.button('Save').click();
  await app.role('tab', 'Library').click();
  await expect(app.id('tag-dot')).toHaveCSS(
    'background-color',
    'rgb(34, 160, 107)',
  );

  await app.role('tab', 'Tags').click();
  await app.button('Delete Manga').click();
  await app.button('Delete').click();
  await app.role('tab', 'Library').click();
  await expect.poll(() => app.titles()).toEqual([ONE, TWO]);
});

test('acceptance 10: a bad title or year is refused, and nothing is saved', async ({
  app,
}) => {
  await app.menu(ONE, 'Edit info');
  await field(app, 'Title').fill('');
  await app.role('switch', 'Favorite').click();
  await app.button('Save').click();
  await expect(app.text('Enter a title.')).toBeInViewport();
  await field(app, 'Title').fill('Zénith');
  await field(app, 'Year').fill('1500');
  await app.button('Save').click();
  await expect(app.role('alert')).toHaveText(
    /^Enter a year from 1800 to \d{4}\.$/,
  );
  await app.button('Cancel').click();
  await expect(app.tile(ONE)).toHaveAccessibleName(
    `${ONE}, CBZ, 20 pages, Unread`,
  );

  await app.menu(ONE, 'Edit info');
  await field(app, 'Title').fill('Zénith');
  await app.role('switch', 'Favorite').click();
  await app.button('Save').click();
  await expect.poll(() => app.titles()).toEqual([TWO, 'Zénith']);
  await app.id('search-field').fill('zenith');
  await expect(app.id('comic-tile')).toHaveCount(1);
  await expect(app.tile('Zénith')).toHaveAccessibleName(/Favorite/);
});

test('acceptance 12: a deleted comic is gone everywhere', async ({ app }) => {
  async function bytesUsed(comics) {
    await app.role('tab', 'Settings').click();
    await expect(app.id('storage-used')).toContainText(comics);
    const [, bytes] = /([\d,]+) bytes/.exec(
      await app.id('storage-used').innerText(),
    );
    await app.role('tab', 'Library').click();
    return Number(bytes.replaceAll(',', ''));
  }
  for (const [action, create] of [
    ['Tags', 'New tag'],
    ['Add to collection', 'New collection'],
  ]) {
    await app.menu(ONE, action);
    await app.button(create).click();
    await field(app, 'Name').fill('Kept');
    await app.button('Create').click();
    await app.button('Done').click();
  }
  await app.open(ONE);
  await app.forward();
  await app.overlay();
  await app.button('Bookmark page 2').click();
  await app.closeReader();
  const before = await bytesUsed('2 comics');

  await app.menu(ONE, 'Delete');
  await expect(app.text('Delete this comic?')).toBeVisible();
  await app.button('Delete').click();
  await expect.poll(() => app.titles()).toEqual([TWO]);
  await expect(app.id('continue-reading')).toBeHidden();
  expect(before - (await bytesUsed('1 comic'))).toBe(first.buffer.length);

  await expect.poll(() => app.storedFiles('cache')).toEqual([]);
  expect(await app.storedFiles('documents')).toEqual([
    expect.stringMatching(/comics.*\.pdf$/),
    expect.stringContaining('covers'),
  ]);
  await app.page.goto('/workbench.html');
  const rows = await app.page.evaluate(async () => {
    const { db } = (await window.workbench).services;
    const tables = [
      'Page',
      'Bookmark',
      'ComicTag',
      'CollectionItem',
      'Tag',
      'Collection',
    ];
    return Promise.all(
      tables.map(
        async table => (await db.read(`SELECT * FROM ${table}`)).length,
      ),
    );
  });
  expect(rows).toEqual([0, 0, 0, 0, 1, 1]);
});
