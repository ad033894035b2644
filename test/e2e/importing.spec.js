const { createHash } = require('node:crypto');
const { cbz, file, fixture, pdf } = require('../support/comics');
const { expect, test } = require('./harness');

test('acceptance 1: a PDF, a CBZ and a CBR import at once', async ({ app }) => {
  await expect(app.text('Your library is empty')).toBeVisible();
  await app.stock(
    pdf('Paper.pdf', 3),
    cbz('Zipped_Up.cbz', 5),
    fixture('rar4-compressed.cbr', 'Rare.cbr'),
  );

  for (const [title, format, pages] of [
    ['Paper', 'PDF', 3],
    ['Zipped Up', 'CBZ', 5],
    ['Rare', 'CBR', 20],
  ]) {
    const tile = app.tile(title);
    await expect(tile.getByText(format, { exact: true })).toBeVisible();
    await expect(tile.locator('img')).toHaveJSProperty('naturalWidth', 300);
    await app.open(title);
    await expect(await app.overlay()).toHaveText(`Page 1 of ${pages}`);
    await app.closeReader();
  }
});

test('acceptance 2: the same file again is skipped', async ({ app }) => {
  const comic = cbz('Once.cbz');
  await app.stock(comic);
  await app.pick([comic]);
  await expect(app.id('import-row')).toContainText('Already in library');
  await expect(app.text('1 skipped')).toBeVisible();
  await app.closeSheet();
  expect(await app.titles()).toEqual(['Once']);
});

test('acceptance 3: a bad file fails and the rest import', async ({ app }) => {
  await app.pick([
    cbz('c.cbz'),
    file('b.cbz', 'Just some text'),
    cbz('a.cbz'),
    fixture('rar4-password.cbr', 'd.cbr'),
  ]);
  await expect(app.id('import-row')).toHaveText([
    /a\.cbzDone/,
    /b\.cbzUnsupported or damaged file/,
    /c\.cbzDone/,
    /d\.cbrUnsupported or damaged file.*password-protected/,
  ]);
  await app.closeSheet();
  expect(await app.titles()).toEqual(['a', 'c']);
});

test('a batch goes on behind its sheet, which can be opened again', async ({
  app,
}) => {
  await app.id('shelf-recent').click();
  await app.pick(
    Array.from({ length: 120 }, (_, index) => cbz(`Batch ${index + 1}.cbz`, 2)),
  );
  await app.id('sheet-close').click();
  await expect(app.button(/^Importing \d+ of 120$/)).toBeVisible();
  await expect(app.id('comic-tile').first()).toBeVisible();
  await app.button('Import finished').click({ timeout: 100000 });
  await expect(app.text('120 imported')).toBeVisible();
  await app.closeSheet();
  await expect(app.button('Import finished')).toBeHidden();
  await expect(app.id('shelf-all')).toHaveAccessibleName('All, 120');
});

test('a file of many chunks gets its true SHA-256', async ({ app }) => {
  const noise = createHash('shake256', { outputLength: 7500000 })
    .update('seed')
    .digest();
  const comic = cbz('Large.cbz', 2, { extra: { 'noise.bin': noise } });
  await app.stock(comic);
  await app.page.goto('/workbench.html');
  expect(
    await app.page.evaluate(async () =>
      (
        await window.workbench
      ).services.db.read('SELECT contentHash FROM Comic'),
    ),
  ).toEqual([
    { contentHash: createHash('sha256').update(comic.buffer).digest('hex') },
  ]);
});
