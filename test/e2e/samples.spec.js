const { expect, test } = require('./harness');

const batchButton = app =>
  app.page.getByRole('button', { name: /^Import(ing| finished)/ });

async function expectStocked(app) {
  await expect(app.id('shelf-favorites')).toHaveText(/\D4$/, {
    timeout: 60000,
  });
  await expect(batchButton(app)).toBeHidden();
  await expect(app.id('shelf-all')).toHaveText(/\D12$/);
  await expect(app.id('shelf-reading')).toHaveText(/\D3$/);
}

/** Opens an address, and fails if the samples' code is so much as fetched. */
async function visitWithoutStocking(app, address) {
  const fetched = [];
  app.context.on('request', request => fetched.push(request.url()));
  await app.page.goto(address);
  await app.id('import-button').waitFor();
  await app.page.waitForTimeout(1000);
  expect(fetched.filter(url => /\/(stock|press)\b/.test(url))).toEqual([]);
  expect(await batchButton(app).count()).toBe(0);
}

test.describe('a first visit', () => {
  test.use({ address: '/' });

  test('is stocked with comics that can be read in each format', async ({
    app,
  }) => {
    await expectStocked(app);
    for (const [title, format] of [
      ['Comet Couriers #3', 'CBZ'],
      ['Foxglove Wood #2', 'PDF'],
      ['Neon Alibi #2', 'CBR'],
    ]) {
      await expect(app.tile(title)).toContainText(format);
      await app.open(title);
      await app.forward();
      await expect(app.id('page-2')).toBeInViewport({ ratio: 1 });
      await expect(
        app.id('page-2').locator('img').first(),
      ).not.toHaveJSProperty('naturalWidth', 0);
      await expect(await app.overlay()).toHaveText(/^Page 2 of (8|9|1[0-4])$/);
      await app.closeReader();
    }
  });

  test('has comics up next, and a manga that reads right to left', async ({
    app,
  }) => {
    await expectStocked(app);
    await app.id('shelf-reading').click();
    await expect
      .poll(async () => (await app.titles('up-next-tile')).sort())
      .toEqual(['Comet Couriers #2', 'Neon Alibi #2']);

    await app.open('Ink Ronin #1');
    await expect(app.id('page-3')).toBeInViewport();
    await app.tap(0.1);
    await expect(app.id('page-4')).toBeInViewport({ ratio: 1 });
  });

  test('completes after an interruption, and is never repeated', async ({
    app,
  }) => {
    await app.tile('Comet Couriers #1').waitFor();
    expect(await batchButton(app).getAttribute('aria-label')).toMatch(
      /^Importing/,
    );
    await app.page.reload();
    await expectStocked(app);

    await app.menu('Comet Couriers #2', 'Delete');
    await app.button('Cancel').waitFor();
    await app.button('Delete').click();
    await expect(app.id('shelf-all')).toHaveText(/\D11$/);
    await visitWithoutStocking(app, '/');
    await expect(app.id('shelf-all')).toHaveText(/\D11$/);
  });
});

test('a library first opened with samples off stays empty', async ({ app }) => {
  await expect(app.text('Your library is empty')).toBeVisible();
  await visitWithoutStocking(app, '/');
  await expect(app.text('Your library is empty')).toBeVisible();
});
