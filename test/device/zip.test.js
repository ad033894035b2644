const disk = require('node:fs');
const { createZipReader } = require('../../src/platform/device/zip');
const { failureOf } = require('./failureOf');
const { SYSTEMS, rejection, setUpStorage } = require('./fakes/storage');
const { fakeZip } = require('./fakes/zip');

const MAX_BYTES = 10;
/** What fails, the outcome, and how iOS and Android word it. */
const REJECTIONS = [
  [
    'listContents',
    'damaged',
    'failed to open zip file',
    'Zip headers not found. Probably not a zip file',
  ],
  [
    'unzip',
    'damaged',
    'failed to extract zip entry (wrong password or corrupt archive)',
    'Reached end of entry, but crc verification failed for a.jpg',
  ],
  [
    'unzip',
    'compression',
    'failed to open file in zip archive',
    'Unknown compression method',
  ],
  [
    'unzip',
    'passed on',
    'failed to write extracted file',
    'java.io.IOException: write failed: ENOSPC (No space left on device)',
  ],
];

describe.each(SYSTEMS)('ZIP on %s', system => {
  const storage = setUpStorage(system);

  function openZip(entries, overrides) {
    const library = { ...fakeZip(system, entries), ...overrides };
    const reader = createZipReader(system, library, storage.fs, storage.files);
    const path = storage.write('Documents/comic.cbz', 'PK');
    return {
      path,
      list: async () => (await reader.list(path)).entries,
      async read({ index = 0, name }) {
        const target = `Caches/${index}.tmp`;
        await reader.extract(
          path,
          { index, name },
          `${storage.root}/${target}`,
          MAX_BYTES,
        );
        return storage.read(target);
      },
    };
  }

  /** Lists with one reader and extracts with another, as after a restart. */
  async function textsOf(entries) {
    const listed = await openZip(entries).list();
    return Promise.all(listed.map(openZip(entries).read));
  }

  test('names in Shift-JIS each give their own page', async () => {
    const names = ['\x82\xa0.jpg', '\x82\xa2.jpg', '\x95\x5c\x8e\x86.jpg'];
    const entries = names.map((name, index) => ({
      name: Buffer.from(name, 'latin1'),
      text: `page ${index}`,
    }));
    expect(await textsOf(entries)).toEqual(['page 0', 'page 1', 'page 2']);
  });

  test('any name lands at the target, and nothing else stays', async () => {
    const names = [
      'a/b/c?#%20.jpg',
      'd\\e.jpg',
      './f.jpg',
      `${'頁'.repeat(80)}.jpg`,
    ];
    const entries = names.map(name => ({ name, text: 'page' }));
    expect(await textsOf(entries)).toEqual(names.map(() => 'page'));
    expect(storage.namesIn('Caches')).toEqual(
      names.map((_, index) => `${index}.tmp`),
    );
  });

  test('entries that share a name make one page', async () => {
    const entries = [
      { name: 'a/1.jpg', text: 'the first' },
      { name: 'a\\1.jpg', text: 'the last' },
    ];
    expect(await textsOf(entries)).toEqual([
      system === 'ios' ? 'the last' : 'the first',
    ]);
  });

  test("a page is readable and new, whatever its entry's mode and date", async () => {
    await textsOf([{ name: 'a.jpg', text: 'page', mode: 0 }]);
    const { mode, mtimeMs } = disk.statSync(`${storage.root}/Caches/0.tmp`);
    expect(mode % 0o1000).toBeGreaterThanOrEqual(0o400);
    expect(Date.now() - mtimeMs).toBeLessThan(60_000);
  });

  test.each([
    ['locked-archive', { isEncrypted: true }],
    ['page-too-large', { size: MAX_BYTES + 1 }],
    ['page-too-large', { size: 1, text: 'more than it declares' }],
    ['damaged', { name: '../a.jpg' }],
    ['Only part of the page was written to storage.', { size: 9 }],
  ])('extraction fails with "%s" for %j', async (failure, traits) => {
    const entry = { name: 'a.jpg', text: 'page', ...traits };
    expect(await failureOf(openZip([entry]).read(entry))).toBe(failure);
    expect(storage.namesIn('Caches')).toEqual([]);
  });

  test.each(REJECTIONS)(
    'a failure of %s is %s',
    async (call, outcome, ...words) => {
      const message = words[SYSTEMS.indexOf(system)];
      const entry = { name: 'a.jpg', text: 'page' };
      const zip = openZip([entry], {
        [call]: () => Promise.reject(rejection('ERR_UNZIP', message)),
      });
      expect(await failureOf(zip.read(entry))).toBe(
        outcome === 'passed on' ? message : outcome,
      );
    },
  );

  test('a missing archive is not called damaged', async () => {
    const zip = openZip([], {
      listContents: () => Promise.reject(rejection('ERR_FILE_NOT_FOUND')),
    });
    disk.rmSync(zip.path);
    expect(await failureOf(zip.list())).toBe('ERR_FILE_NOT_FOUND');
  });
});
