const { cbz, colorOfPage, fixture, pageImage } = require('../support/comics');
const { expect, test } = require('./harness');

test('a solid RAR shows the right pages across a jump and a cleared cache', async ({
  app,
}) => {
  await app.stock(
    fixture('rar4-solid.cbr', 'Solid.cbr'),
    fixture('rar5-stored.cbr', 'Plain.cbr'),
  );
  async function imageOf(title, number) {
    await app.open(title);
    await app.slideTo(number, 20);
    const hash = await app
      .id(`page-${number}`)
      .locator('img')
      .evaluate(async image => {
        await image.decode();
        const bytes = await (await fetch(image.src)).arrayBuffer();
        return new Uint8Array(
          await crypto.subtle.digest('SHA-256', bytes),
        ).join();
      });
    await app.closeReader();
    return hash;
  }

  const eighteen = await imageOf('Solid', 18);
  await app.role('tab', 'Settings').click();
  await app.button('Clear thumbnail cache').click();
  await expect(app.text(/^Freed \d+ kB$/)).toBeVisible();
  expect(await app.storedFiles('cache')).toEqual([]);
  await app.role('tab', 'Library').click();
  const three = await imageOf('Solid', 3);

  expect(three).not.toBe(eighteen);
  expect([eighteen, three]).toEqual([
    await imageOf('Plain', 18),
    await imageOf('Plain', 3),
  ]);
});

test('200 pages keep few mounted, and closing releases them', async ({
  app,
}) => {
  await app.stock(cbz('Long.cbz', 200));
  await app.open('Long');
  const mounted = app.id(/^page-\d+$/);
  for (let turn = 1; turn < 200; turn += 1) {
    await app.forward();
    expect(await mounted.count()).toBeLessThanOrEqual(4);
  }
  await expect.poll(() => app.colorAt(400, 600)).toEqual(colorOfPage(200));
  await app.closeReader();
  await expect(mounted).toHaveCount(0);
  await expect(app.page.locator('img[src*="/cache/"]')).toHaveCount(0);
});

test('a broken page offers Retry, and the comic stays open', async ({
  app,
}) => {
  const extra = {
    'page2.png': 'no image',
    'page3.png': pageImage(3).subarray(0, 30),
  };
  await app.stock(cbz('Torn.cbz', 4, { extra }));
  await app.open('Torn');
  for (const number of [2, 3]) {
    await app.forward();
    await app.button('Retry').click();
    await expect(
      app.text(`Page ${number} could not be shown`),
    ).toBeInViewport();
  }
  await expect(app.id('page-label')).toBeHidden();
  await app.forward();
  await expect.poll(() => app.colorAt(400, 600)).toEqual(colorOfPage(4));
});

test('a missing cover is rebuilt, and a missing file can be removed', async ({
  app,
}) => {
  const lose = folder =>
    app.page.evaluate(async name => {
      const documents = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('documents');
      await (
        await documents.getDirectoryHandle('library')
      ).removeEntry(name, { recursive: true });
    }, folder);
  await app.stock(cbz('Gone.cbz'));
  await lose('covers');
  await app.forceQuitAndReopen();
  await expect(app.tile('Gone').locator('img')).toHaveJSProperty(
    'naturalWidth',
    300,
  );

  await lose('comics');
  await app.tile('Gone').click();
  await app.button('Remove from library').click();
  await app.button('Delete').click();
  await expect(app.text('Your library is empty')).toBeVisible();
});
