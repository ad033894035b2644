const fc = require('fast-check');
const { cbz, file, fixture, pdf } = require('../support/comics');
const { expect, test } = require('./harness');

const ORIGINALS = [
  cbz('a.cbz'),
  pdf('b.pdf'),
  fixture('rar4-compressed.cbr'),
  fixture('rar5-solid.cbr'),
  fixture('rar5-stored.cbr'),
];
const shares = seed =>
  fc
    .sample(fc.integer({ min: 1, max: 989 }), {
      seed,
      numRuns: 6,
      unbiased: true,
    })
    .map(n => n / 1000);

/** Runs in the page: imports one file, then asks for each of its pages. */
async function importAndRead({ name, base64 }) {
  const { services, imports, pickedFile, openComic, createPageSource } =
    await window.workbench;
  const bytes = Uint8Array.from(atob(base64), character =>
    character.charCodeAt(0),
  );
  const [job] = await imports.add([pickedFile(new File([bytes], name))]);
  if (job.state === 'failed') {
    return job.error;
  }
  const opened = await openComic(services, job.comicId);
  const imageOf = createPageSource(services, opened);
  const { pageCount, format } = opened.comic;
  const faults = new Set();
  for (let page = 0; page < (format === 'pdf' ? 1 : pageCount); page += 1) {
    await imageOf(page).catch(error => faults.add(error.message));
  }
  return [`${pageCount} pages`, ...faults].join(': ');
}

const outcomeOf = (app, { name, buffer }) =>
  app.page.evaluate(importAndRead, { name, base64: buffer.toString('base64') });

test.use({ address: '/workbench.html' });

test('a file cut short is refused, and leaves nothing', async ({ app }) => {
  for (const { name, buffer } of await Promise.all(ORIGINALS)) {
    for (const share of shares(1)) {
      const cut = file(name, buffer.subarray(0, buffer.length * share));
      expect(await outcomeOf(app, cut), `${name} cut at ${share}`).toBe(
        'Unsupported or damaged file',
      );
    }
  }
  expect(await app.storedFiles('documents')).toEqual([]);
});

test('a file with bytes changed keeps every page or is refused', async ({
  app,
}) => {
  for (const { name, buffer } of await Promise.all(ORIGINALS)) {
    for (const share of shares(2)) {
      const changed = file(name, buffer);
      const at = Math.floor(buffer.length * share);
      changed.buffer.fill(0x55, at, at + 4);
      expect(
        [
          'Unsupported or damaged file',
          '20 pages',
          '20 pages: Its data is damaged or incomplete.',
        ],
        `${name} changed at ${at}`,
      ).toContain(await outcomeOf(app, changed));
    }
  }
});
