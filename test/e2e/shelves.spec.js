const { PNG } = require('pngjs');
const { LANDSCAPE } = require('../support/chromium');
const { cbz, numbers, zip } = require('../support/comics');
const { growLibrary } = require('../support/largeLibrary');
const { expect, test } = require('./harness');

const HARBOR = [1, 2, 3].map(issue => `Night Harbor #${issue}`);
const [ONE, TWO, THREE] = HARBOR;
const stockHarbor = app =>
  app.stock(...HARBOR.map(title => cbz(`${title}.cbz`, 6)));
const counts = app => app.role('tablist', 'Shelves').getByRole('tab');
const expectCounts = (app, ...shown) =>
  expect(counts(app)).toHaveText(
    shown.map(number => new RegExp(`\\D${number}$`)),
  );

test('Reading: continue, set aside, undo and come back', async ({ app }) => {
  await stockHarbor(app);
  await app.open(TWO);
  await app.forward(2);
  await app.closeReader();
  await expect(app.id('continue-reading')).toContainText(TWO);
  await expectCounts(app, 3, 0, 1, 3);

  await app.id('shelf-reading').click();
  await expect(app.tile(TWO)).toContainText(
    /Night Harbor · #2Page 3 of 63 pages leftRead just now/,
  );
  await app.menu(TWO, 'Set aside');
  await expect(app.text('Nothing in progress')).toBeVisible();
  await app.button('Undo').click();
  await expectCounts(app, 3, 0, 1, 3);
  await app.menu(TWO, 'Set aside');
  await app.id('shelf-all').click();
  await expect(app.tile(TWO)).toContainText('Set aside at page 3');
  await expect(app.id('continue-reading')).toBeHidden();

  await app.open(TWO);
  await app.forward();
  await app.closeReader();
  await app.id('continue-reading').click();
  await expect(app.id('page-4')).toBeInViewport();
});

test('finishing leads to the end card and Up next', async ({ app }) => {
  await stockHarbor(app);
  await app.open(ONE);
  await app.forward(7);
  await expect(app.id('end-card')).toContainText('Finished');
  await app.button('Favorite').click();
  await app.tile(`Next issue: ${TWO}`, 'next-issue').click();
  await expect(app.id('page-1')).toBeInViewport();
  await app.closeReader();
  await expectCounts(app, 3, 1, 0, 3);

  await app.id('shelf-reading').click();
  await expect.poll(() => app.titles('up-next-tile')).toEqual([TWO]);
  await app.id('search-field').fill('harbor');
  await expect(app.text('No results')).toBeVisible();
  await expect(app.id('up-next-tile')).toBeHidden();
  await app.button('Clear search and filters').click();
  await app.button(`Dismiss ${TWO}`).click();
  await expect(app.id('up-next-tile')).toBeHidden();

  await app.id('shelf-all').click();
  await app.menu(TWO, 'Mark read');
  await app.id('shelf-reading').click();
  await app.tile(THREE, 'up-next-tile').click();
  await app.pageShown();
  await app.forward(6);
  await app.button('Read again').click();
  await expect(app.id('page-1')).toBeInViewport();
  await app.closeReader();
  await expect(app.tile(THREE, 'up-next-tile')).toHaveAccessibleName(/Unread/);
});

test('Favorites: the heart, Undo, and the shelf that is remembered', async ({
  app,
}) => {
  await stockHarbor(app);
  await app.menu(THREE, 'Favorite');
  await app.open(ONE);
  await app.overlay();
  await app.button('Favorite').click();
  await app.closeReader();
  await expect(app.id('heart')).toHaveCount(2);

  await app.id('shelf-favorites').click();
  await expect.poll(() => app.titles()).toEqual([ONE, THREE]);
  await app.menu(ONE, 'Remove favorite');
  await expect.poll(() => app.titles()).toEqual([THREE]);
  await app.button('Undo').click();
  await expectCounts(app, 3, 2, 0, 3);
  await app.forceQuitAndReopen();
  await expect.poll(() => app.titles()).toEqual([ONE, THREE]);
});

test('Select marks many comics, and Undo takes it back', async ({ app }) => {
  await stockHarbor(app);
  await app.button('Select').click();
  await app.button('Select all').click();
  await expect(app.tile(TWO)).toBeChecked();
  await app.tile(TWO).click();
  await expect(app.text('2 selected')).toBeVisible();
  await app.button('Mark read').click();
  const finished = app.button(/Finished/);
  await expect(finished).toHaveCount(2);
  await expect(app.tile(TWO)).toHaveAccessibleName(/Unread/);
  await app.button('Undo').click();
  await expect(finished).toHaveCount(0);
});

test('Recently Added: days, New, the cap and its link', async ({ app }) => {
  await stockHarbor(app);
  await app.menu(ONE, 'Mark read');
  await app.sheetsGone();
  await growLibrary(app, 312);
  await app.id('shelf-recent').click();
  await expect(app.role('heading', 'Today')).toBeVisible();
  await expect(app.tile(THREE)).toContainText('New');
  await expect(app.tile(ONE)).not.toContainText('New');
  await expect(app.button('Sort: Date added, descending')).toBeDisabled();
  await expect(app.text('Newest 50 of 312')).toBeVisible();

  await app.button('See all by date added').click();
  await expect(app.button('Sort: Date added, descending')).toBeEnabled();
  await expect(app.id('continue-reading')).toBeVisible();
  expect((await app.titles()).slice(0, 3)).toEqual([THREE, TWO, ONE]);
  await app.page.reload();
  await expect(app.button('Sort: Title, ascending')).toBeEnabled();
});

test('search ignores accents, and the sort works within it', async ({
  app,
}) => {
  await app.stock(
    ...['Astérix #10', 'Astérix #2', 'Other'].map(title =>
      cbz(`${title}.cbz`, 2),
    ),
  );
  await app.id('search-field').fill('ASTERIX');
  await expect.poll(() => app.titles()).toEqual(['Astérix #2', 'Astérix #10']);
  await expectCounts(app, 2, 0, 0, 2);
  await app.button('Sort: Title, ascending').click();
  await app.role('radio', 'Descending').click();
  await app.closeSheet();
  expect(await app.titles()).toEqual(['Astérix #10', 'Astérix #2']);
});

test('a cover with a clear ground lies on white in the dark', async ({
  app,
}) => {
  await app.page.emulateMedia({ colorScheme: 'dark' });
  const clear = PNG.sync.write(new PNG({ width: 40, height: 60, fill: true }));
  await app.stock(zip('Lines.cbz', { '1.png': clear }));
  const { x, y } = await app.tile('Lines').boundingBox();
  await expect
    .poll(() => app.colorAt(x + 80, y + 120))
    .toEqual([255, 255, 255]);
});

test('10,000 comics mount few cells, and a shelf keeps its place', async ({
  app,
}) => {
  await stockHarbor(app);
  await growLibrary(app, 10000);
  await expect(app.id('shelf-all')).toHaveAccessibleName('All, 10,000');
  await app.id('comic-list').evaluate(list => (list.scrollTop = 300000));
  const middle = () =>
    app.page.evaluate(
      () =>
        [500, 560]
          .map(y =>
            document
              .elementFromPoint(100, y)
              .closest('[data-testid="comic-tile"]'),
          )
          .find(Boolean)
          ?.ariaLabel.split(',')[0],
    );
  await expect.poll(middle).toMatch(/^[G-K]/);
  const title = await middle();
  const top = async () => Math.round((await app.tile(title).boundingBox()).y);
  const before = await top();

  await app.id('shelf-reading').click();
  await expect(app.role('heading', 'Up next')).toBeVisible();
  await app.id('shelf-all').click();
  await expect.poll(top).toBe(before);

  await app.open(title);
  await app.forward();
  expect(await app.id('comic-tile').count()).toBeLessThan(50);
  await app.closeReader();
  await expect.poll(top).toBe(before);

  await app.stock(...numbers(12).map(number => cbz(`A ${number}.cbz`, 1)));
  await expect.poll(top).toBe(before);

  await app.page.setViewportSize(LANDSCAPE);
  await expect(app.tile(title)).toBeInViewport();
  expect(await app.id('comic-tile').count()).toBeLessThan(50);
});

async function showLongReading(app) {
  await stockHarbor(app);
  await growLibrary(app, 3000);
  await app.id('shelf-reading').click();
}

test('Reading keeps its place when another shelf is sorted', async ({
  app,
}) => {
  await showLongReading(app);
  await expect(app.role('heading', 'Up next')).toBeVisible();
  await app.id('comic-list').evaluate(list => (list.scrollTop = 1e6));
  const oldest = app.tile('Nomad Fathom 1 #20');
  await expect(oldest).toBeInViewport();

  await app.id('shelf-all').click();
  await app.button('Sort: Title, ascending').click();
  await app.role('radio', 'Year').click();
  await app.closeSheet();
  await app.id('shelf-reading').click();
  await expect(oldest).toBeInViewport();
});

test('a long Up next scrolls to its end with few entries mounted', async ({
  app,
}) => {
  await showLongReading(app);
  const entries = app.id('up-next-tile');
  const [first, last] = ['Garnet Fathom 1 #15', 'Signal Brass 1 #3'];
  await expect(entries.first()).toContainText(first);
  const { y } = await entries.first().boundingBox();
  await app.touch([[780, y + 60, 40, y + 60]]);
  await expect(app.tile(first, 'up-next-tile')).not.toBeInViewport();

  await app.id('up-next').evaluate(strip => (strip.scrollLeft = 1e6));
  await expect(app.button(`Dismiss ${last}`)).toBeInViewport({ ratio: 1 });
  expect(await entries.count()).toBeLessThan(15);
  const others = (await app.titles('up-next-tile')).slice(-3, -1);
  await app.button(`Dismiss ${last}`).click();
  for (const title of others) {
    await expect(app.tile(title, 'up-next-tile')).toBeInViewport({ ratio: 1 });
  }
});
