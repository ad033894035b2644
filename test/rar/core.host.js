/* eslint-env jest */
const fs = require('node:fs');
const { failureOf } = require('../device/failureOf');
const { setUpHost } = require('./hostReader');
const { writeStoredRar } = require('./storedRar');

const GIGABYTE = 2 ** 30;
const host = setUpHost();
const fixture = name => `${__dirname}/../fixtures/${name}.cbr`;
const made = entries => writeStoredRar(`${host.folder}/made.cbr`, entries);

function altered(name, change) {
  const path = `${host.folder}/altered.cbr`;
  fs.writeFileSync(path, change(fs.readFileSync(fixture(name))));
  return path;
}

async function pageHashes(name) {
  return host.hashes(fixture(name), await host.pages(fixture(name)));
}

test('a stored page is the bytes that lie in the archive', async () => {
  const archive = fixture('rar5-stored');
  const pages = await host.pages(archive);
  expect(pages).toHaveLength(20);
  for (const page of pages) {
    const bytes = await host.read(archive, page);
    expect(bytes).toHaveLength(page.size);
    expect(fs.readFileSync(archive).includes(bytes)).toBe(true);
  }
  expect(new Set(await host.hashes(archive, pages)).size).toBe(20);
});

test.each([
  ['rar4-compressed', false],
  ['rar4-solid', true],
  ['rar5-solid', true],
])('%s gives the same pages, forward and back', async (name, isSolid) => {
  const expected = await pageHashes('rar5-stored');
  const archive = fixture(name);
  expect(await host.reader.list(archive)).toMatchObject({ isSolid });
  expect(await pageHashes(name)).toEqual(expected);
  const lastFirst = (await host.pages(archive)).reverse();
  expect(await host.hashes(archive, lastFirst)).toEqual(expected.reverse());
});

test('calls made at once on two archives each get their own page', async () => {
  const sources = [fixture('rar4-solid'), made([{ name: 'a', text: 'other' }])];
  const first = await host.read(sources[0], { index: 0 });
  const targets = [0, 1, 2, 3].map(turn => `${host.folder}/${turn}.tmp`);
  await Promise.all(
    targets.flatMap((target, turn) => [
      host.reader.extract(sources[turn % 2], { index: 0 }, target, GIGABYTE),
      host.reader.close(sources[0]),
    ]),
  );
  expect(targets.map(target => fs.readFileSync(target, 'latin1'))).toEqual(
    [first, 'other', first, 'other'].map(page => page.toString('latin1')),
  );
});

test('a solid archive stays open between pages, until it is closed', async () => {
  const archive = altered('rar5-solid', bytes => bytes);
  const { entries } = await host.reader.list(archive);
  await host.read(archive, entries[0]);
  fs.rmSync(archive);
  expect(await host.read(archive, entries[5])).toHaveLength(entries[5].size);
  await host.reader.close(archive);
  expect(await failureOf(host.read(archive, entries[6]))).toMatch(/opened/);
});

test.each(['rar4-password', 'rar5-password-headers'])(
  '%s is locked',
  async name => {
    expect(await failureOf(host.pages(fixture(name)))).toBe('locked-archive');
    expect(await failureOf(host.read(fixture(name), { index: 0 }))).toBe(
      'locked-archive',
    );
  },
);

test.each(['rar5-stored', 'rar4-compressed', 'rar4-solid', 'rar5-solid'])(
  'half of %s lists short, and only the cut entry fails',
  async name => {
    const archive = altered(name, bytes => bytes.subarray(0, bytes.length / 2));
    const { entries } = await host.reader.list(archive);
    expect(entries.length).toBeLessThan(20);
    expect(await failureOf(host.read(archive, entries.at(-1)))).toBe('damaged');
    expect(await host.read(archive, entries[0])).toHaveLength(entries[0].size);
  },
);

test('changed bytes fail their own page and no other', async () => {
  const archive = altered('rar5-stored', bytes => bytes.fill(7, 2000, 2010));
  expect(await failureOf(host.read(archive, { index: 0 }))).toBe('damaged');
  expect(await failureOf(host.read(archive, { index: 1 }))).toBe('none');
});

test('a file that is no RAR, and an entry past the end, are damaged', async () => {
  const text = altered(
    'rar5-stored',
    () => 'Rar! is how this sentence starts.',
  );
  expect(await failureOf(host.reader.list(text))).toBe('damaged');
  const past = host.read(fixture('rar5-solid'), { index: 500 });
  expect(await failureOf(past)).toBe('damaged');
});

test('a missing file and an unwritable target are not faults of the comic', async () => {
  expect(await failureOf(host.reader.list(`${host.folder}/gone.cbr`))).toBe(
    'The stored file could not be opened.',
  );
  const taken = `${host.folder}/taken.tmp`;
  fs.writeFileSync(taken, 'kept');
  for (const target of [taken, `${host.folder}/no/folder.tmp`]) {
    const job = [fixture('rar5-stored'), { index: 0 }, target, GIGABYTE];
    expect(await failureOf(host.reader.extract(...job))).toBe(
      'The page could not be written to storage.',
    );
  }
  expect(fs.readFileSync(taken, 'utf8')).toBe('kept');
});

test('a page may reach the size limit but not pass it', async () => {
  const archive = made([{ name: 'a.png', text: '12345' }]);
  expect(await host.read(archive, { index: 0 }, 5)).toHaveLength(5);
  expect(await failureOf(host.read(archive, { index: 0 }, 4))).toBe(
    'page-too-large',
  );
});

test('a page that lies past 4 GiB is found', async () => {
  const archive = made([
    { name: 'film.bin', hole: 5 * GIGABYTE },
    { name: 'a.png', text: 'far in' },
  ]);
  const { entries } = await host.reader.list(archive);
  expect(entries.map(entry => entry.size)).toEqual([5 * GIGABYTE, 6]);
  expect(String(await host.read(archive, entries[1]))).toBe('far in');
});

test('names keep their characters, and decide nothing on disk', async () => {
  const names = ['é/頁 😀.png', '../escape.png', 'a?#%20.png'];
  const archive = made(names.map(name => ({ name, text: 'x' })));
  const { entries } = await host.reader.list(archive);
  expect(entries.map(entry => entry.name)).toEqual(names);
  await host.hashes(archive, entries);
  expect(fs.readdirSync(host.folder).sort()).toEqual(['made.cbr', 'page.tmp']);
});

test('a page stored as a copy of another gives that page', async () => {
  const archive = made([
    { name: '1.png', text: 'blank' },
    { name: '2.png', text: 'story' },
    { name: '3.png', copyOf: '1.png' },
    { name: '4.png', copyOf: '4.png' },
  ]);
  expect(String(await host.read(archive, { index: 2 }))).toBe('blank');
  expect(await failureOf(host.read(archive, { index: 3 }))).toBe('damaged');
});

test('a listing stops just past the limit on entries', async () => {
  const names = Array.from({ length: 20050 }, (_, index) => `${index}.png`);
  const archive = made(names.map(name => ({ name })));
  expect((await host.reader.list(archive)).entries).toHaveLength(20001);
  expect(await failureOf(host.pages(archive))).toBe('too-many-entries');
});

test.each([
  [256, 'none'],
  [512, 'large-dictionary'],
])('with a dictionary of %d MB the fault is %s', async (megabytes, fault) => {
  const normalMethod = 3 * 2 ** 7;
  const compression = normalMethod + Math.log2(megabytes * 8) * 2 ** 10;
  const archive = made([{ name: 'a.png', text: 'x', compression }]);
  expect(await failureOf(host.reader.list(archive))).toBe(fault);
});
