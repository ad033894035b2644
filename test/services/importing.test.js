import { Buffer } from 'node:buffer';
import { UnreadableFile } from '../../src/rules/faults';
import { describedPdf, describedRar } from '../fakes/formats';
import { DAY, openLibrary, SCREEN } from '../fakes/library';
import { cbz, file, pageImage, zip } from '../support/comics';

let app;
beforeEach(async () => {
  app = await openLibrary();
});

async function importOne(picked) {
  const [job] = await app.importFiles(picked);
  return { ...job, comic: job.comicId && (await app.comic(job.comicId)) };
}

test('content decides the format, and no name decides a path', async () => {
  const picked = zip('What If? #1 100%.CBR', {
    '../../a?#%20.jpg': pageImage(1),
    'a?#%20.jpg': pageImage(2),
  });
  const { comic } = await importOne(picked);
  expect(comic).toMatchObject({
    format: 'cbz',
    title: 'What If? #1 100%',
    pageCount: 1,
    fileSizeBytes: picked.buffer.length,
    status: 'unread',
    addedAt: app.device.time,
  });
  expect(app.device.disk.paths()).toEqual([
    `/documents/library/comics/${comic.id}.cbz`,
    `/documents/library/covers/${comic.id}.img`,
  ]);
  expect(app.device.disk.read(`/documents/${comic.filePath}`)).toEqual(
    picked.buffer,
  );
});

test('a file costs one copy and one extraction', async () => {
  const calls = [];
  app.device.beforeCall = name => calls.push(name);
  await app.add('Long', 50);
  expect(calls.filter(name => /copyTo|extract/.test(name))).toEqual([
    'picked.copyTo',
    'cbz.extract',
  ]);
});

const UNSUPPORTED = 'Unsupported or damaged file';
test.each([
  [file('text.cbz', 'Hello'), UNSUPPORTED, 'not PDF, ZIP or RAR'],
  [file('empty.cbz', ''), UNSUPPORTED, 'empty'],
  [file('seven.cbz', Buffer.from('377abcaf271c', 'hex')), UNSUPPORTED, '7-Zip'],
  [zip('words.cbz', { 'a.txt': 'Hello' }), UNSUPPORTED, 'no images'],
  [
    describedRar('locked.cbr', [{ name: '1.png', isEncrypted: true }]),
    UNSUPPORTED,
    'password-protected',
  ],
  [
    describedRar('half.cbr', [{ name: '1.png', page: 1 }, { name: '2.png' }]),
    UNSUPPORTED,
    'incomplete',
  ],
  [describedPdf('none.pdf', { pageCount: 0 }), UNSUPPORTED, 'damaged'],
  [
    describedPdf('locked.pdf', { isLocked: true }),
    'This PDF is locked',
    'password',
  ],
])(
  '$name fails with its cause, and leaves nothing',
  async (picked, error, cause) => {
    expect(await importOne(picked)).toMatchObject({
      state: 'failed',
      error,
      cause: expect.stringContaining(cause),
    });
    expect(app.device.disk.paths()).toEqual([]);
    expect(await app.titles()).toEqual([]);
  },
);

test('a batch runs in natural order, takes more files, and skips its own duplicate', async () => {
  const two = cbz('2.cbz', 1);
  app.importFiles(cbz('10.cbz', 1), { ...two, name: '3.cbz' }, two);
  await app.importFiles(cbz('1.cbz', 1));
  expect(
    app.imports.getState().jobs.map(job => `${job.fileName} ${job.outcome}`),
  ).toEqual(['2.cbz added', '3.cbz duplicate', '10.cbz added', '1.cbz added']);
});

test('importing again changes nothing, but restores a missing file', async () => {
  const picked = cbz('Again.cbz');
  const { comicId } = await importOne(picked);
  const reader = await app.read(comicId);
  reader.jump(7);
  await reader.close(SCREEN);
  const before = await app.comic(comicId);
  app.device.time += DAY;
  expect(await importOne(picked)).toMatchObject({
    outcome: 'duplicate',
    comic: before,
  });

  await app.device.disk.files.remove('/documents/library/comics');
  expect((await app.read(comicId)).pages.getState().isMissing).toBe(true);
  expect(await importOne(picked)).toMatchObject({
    outcome: 'restored',
    comic: before,
  });
  expect(app.device.disk.read(`/documents/${before.filePath}`)).toEqual(
    picked.buffer,
  );
});

describe.each([
  ['a size', {}],
  ['no size', { size: null }],
])('when the picker gives %s', (_, overrides) => {
  const picked = { ...cbz('Room.cbz'), ...overrides };
  test.each([
    [0, undefined],
    [-1, 'Not enough storage'],
  ])('twice the size %d', async (spare, error) => {
    app.device.disk.capacity = 2 * picked.buffer.length + spare;
    expect((await importOne(picked)).error).toBe(error);
  });
});

test.each([
  [[40, 60], 60],
  [[40, 900], 60],
  [[90, 60], 60],
])(
  'a first page of %j gives a cover of its top %d rows',
  async (size, height) => {
    const { comic } = await importOne(
      cbz('Cover.cbz', 1, { sizes: { 1: size } }),
    );
    expect(
      JSON.parse(app.device.disk.read(`/documents/${comic.coverPath}`)),
    ).toEqual({ top: 0, height, width: 300, format: 'png' });
  },
);

test('a first page that will not decode costs only the cover', async () => {
  const { comic } = await importOne(
    cbz('Torn.cbz', 2, { extra: { 'page1.png': 'torn' } }),
  );
  expect(comic.pageCount).toBe(2);
  expect(app.device.disk.paths()).toHaveLength(1);
});

const XML =
  '<?xml version="1.0"?>\r\n<ComicInfo>\r\n<Series>Été</Series></ComicInfo>';
test.each([
  ['UTF-8', XML],
  ['UTF-8 with a byte order mark', `\ufeff${XML}`],
])('ComicInfo.xml is read in %s', async (_, xml) => {
  const { comic } = await importOne(
    cbz('Info.cbz', 1, { extra: { 'ComicInfo.xml': xml } }),
  );
  expect(comic).toMatchObject({ title: 'Info', series: 'Été' });
});

const notedImport = async xml => {
  const { comic, note } = await importOne(
    cbz('Harbor #2.cbz', 1, { extra: { 'ComicInfo.xml': xml } }),
  );
  return [comic.series, comic.year, note];
};
const DATED = XML.replace('<Series>', '<Year>2018</Year><Series>');
const utf16 = text => Buffer.from(text, 'utf16le');

test.each([
  ['in UTF-16', utf16(`\ufeff${DATED}`), null, 'not UTF-8'],
  [
    'in UTF-16 with no mark',
    utf16(DATED.replace('Été', 'A')),
    null,
    'not UTF-8',
  ],
  ['in Latin-1', Buffer.from(DATED, 'latin1'), 2018, 'not UTF-8'],
  ['cut short', DATED.slice(0, -5), null, 'damaged'],
  ['that is no XML', 'Series: Été', null, 'damaged'],
])('a ComicInfo.xml %s imports, and says why', async (_, xml, year, cause) => {
  expect(await notedImport(xml)).toEqual([
    'Harbor',
    year,
    expect.stringContaining(cause),
  ]);
});

test.each([
  [DATED, 'Été', 2018],
  [`${DATED}\0\0`, 'Été', 2018],
  ['<ComicInfo />', 'Harbor', null],
])('nothing is said of %j', async (xml, series, year) => {
  expect(await notedImport(xml)).toEqual([series, year, undefined]);
});

test('an archive that lists but cannot be unpacked is refused', async () => {
  app.device.beforeCall = name =>
    name === 'cbz.extract' && Promise.reject(new UnreadableFile('compression'));
  expect((await importOne(cbz('Odd.cbz'))).cause).toContain(
    'unknown compression',
  );
  expect(app.device.disk.paths()).toEqual([]);
});
