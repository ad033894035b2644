import { Buffer } from 'node:buffer';
import { comicInfoEntryOf, pagesOf } from '../../src/rules/archivePages';
import { wholenessOfRar } from '../../src/rules/rarEnding';
import { sniffFormat } from '../../src/rules/sniff';

const MB = 1024 * 1024;
const entry = (name, more) => ({
  index: 0,
  name,
  size: 400,
  isFolder: name.endsWith('/'),
  isEncrypted: false,
  ...more,
});
const order = names =>
  pagesOf(names.map(name => entry(name))).map(page => page.name);

test.each([
  [['2.jpg', '10.jpg']],
  [['Ch 23/9.jpg', 'Ch 23.5/1.jpg', 'Ch 24/1.jpg']],
  [['Ch 2\\9.jpg', 'Ch 2.5\\1.jpg', 'Ch 10\\1.jpg']],
  [['p1.png', 'p1_b.jpg', 'p2.gif']],
  [['000a.jpg', '000b.jpg', '001.jpg']],
  [['a.JPG', 'B.jpeg', 'c.WebP']],
  [['9'.repeat(25) + '.jpg', '1' + '0'.repeat(25) + '.jpg']],
])('pages run %j', names => {
  expect(order([...names].reverse())).toEqual(names);
});

test('only visible images are pages', () => {
  const others = [
    '__MACOSX/a/1.jpg',
    'a/__MACOSX/1.jpg',
    'a/._1.jpg',
    '.thumbs/1.jpg',
    'folder.jpg/',
    'Thumbs.db',
    '1.jpg.txt',
    '1.bmp',
  ];
  expect(order([...others, './1.jpg', 'a/2.jpg'])).toEqual([
    './1.jpg',
    'a/2.jpg',
  ]);
});

test('limits are named, and hold exactly', () => {
  const many = count =>
    Array.from({ length: count }, (_, n) => entry(`${n}.jpg`));
  expect(pagesOf(many(20000))).toHaveLength(20000);
  expect(() => pagesOf(many(20001))).toThrow('20,000 entries');
  expect(pagesOf([entry('1.jpg', { size: 256 * MB })])).toHaveLength(1);
  expect(() => pagesOf([entry('1.jpg', { size: 256 * MB + 1 })])).toThrow(
    '256 MB',
  );
  expect(
    comicInfoEntryOf([entry('a/COMICINFO.XML', { size: MB })]),
  ).toBeDefined();
  expect(
    comicInfoEntryOf([entry('ComicInfo.xml', { size: MB + 1 })]),
  ).toBeUndefined();
});

test.each([
  ['%PDF-1.7', 'pdf'],
  ['PK\x03\x04', 'cbz'],
  ['Rar!\x1a', 'cbr'],
])('%j is %s', (start, format) => {
  expect(sniffFormat(new TextEncoder().encode(start))).toBe(format);
});

describe('the end block of a RAR', () => {
  const hex = text => Buffer.from(text, 'hex');
  const [RAR4, RAR5] = [hex('526172211a0700'), hex('526172211a0701')];
  test.each([
    ['at the very end', RAR5, 'ff1d77565103050400', '', 'whole'],
    [
      'before padding',
      RAR5,
      `1d77565103050400${'00'.repeat(100000)}`,
      '',
      'whole',
    ],
    ['across two chunks', RAR5, '050400', 'ff1d77565103', 'whole'],
    ['missing from a RAR5', RAR5, 'ff1d775651', '', 'cut'],
    ['in a RAR4', RAR4, 'c43d7b00400700', '', 'whole'],
    ['missing from a RAR4', RAR4, 'ffff', '', 'unsure'],
  ])('%s', (_, head, last, before, wholeness) => {
    expect(wholenessOfRar(head, hex(last), hex(before))).toBe(wholeness);
  });
});
