import { FIELD_RULES } from '../../src/rules/comicForm';
import { parseComicInfo } from '../../src/rules/comicInfo';
import { importedDetails } from '../../src/rules/importedDetails';
import { validName, validNote } from '../../src/rules/validation';

const NOW = Date.UTC(2026, 5, 15);
const detailsOf = (name, xml = '') =>
  importedDetails(name, parseComicInfo(xml).info, NOW);

test.each([
  ['Night_Harbor_01.CBZ', 'Night Harbor 01'],
  ['v1.5.final.pdf', 'v1.5.final'],
  ['What If? #1 100%.cbz', 'What If? #1 100%'],
  ['Aste\u0301rix.cbr', 'Astérix'],
  [' _ .cbz', 'Untitled'],
  [`${'😀'.repeat(201)}.cbz`, '😀'.repeat(200)],
])('the title of %s', (name, title) => {
  expect(detailsOf(name).title).toBe(title);
});

test.each([
  ['Night Harbor #12', 'Night Harbor', '12', null, null],
  ['Night Harbor v03', 'Night Harbor', null, 3, null],
  ['Night Harbor 012 (2018) (digital)', 'Night Harbor', '12', null, 2018],
  ['Night Harbor 112 (2018)', 'Night Harbor', '112', null, 2018],
  ['Night Harbor Vol. 2 #1.5 - The Tide', 'Night Harbor', '1.5', 2, null],
  ['Night Harbor (2016) 100', 'Night Harbor', '100', null, 2016],
  ['Harbor 2099 001', 'Harbor 2099', '1', null, null],
  ['Night Harbor 1000 (2019)', 'Night Harbor', '1000', null, 2019],
  ['Night Harbor (2016) 1027', 'Night Harbor', '1027', null, 2016],
  ['Harbor 1602 (2003)', null, null, null, 2003],
  ['Harbor 2099 (2019)', null, null, null, 2019],
  ['2000 AD', null, null, null, null],
  ['100 Bullets', null, null, null, null],
  ['Chapter 012', null, null, null, null],
  ['Voyage (1492)', null, null, null, null],
])('the name %s', (name, series, issueNumber, volume, year) => {
  expect(detailsOf(`${name}.cbz`)).toMatchObject({
    title: name,
    series,
    issueNumber,
    volume,
    year,
  });
});

test('ComicInfo.xml fills everything but the title', () => {
  const xml = `<?xml version="1.0"?><ComicInfo xmlns:xsi="x"><Title>Other</Title><Series>Salt &amp; Smoke</Series>
    <Number>007</Number><Volume>0</Volume><Year>2027</Year><Writer>North Studio, South Studio</Writer>
    <Penciller>South Studio</Penciller><Publisher>1e3</Publisher><Summary><![CDATA[<b>Fog</b>]]></Summary>
    <Manga>YesAndRightToLeft</Manga></ComicInfo>`;
  expect(detailsOf('Harbor #2.cbz', xml)).toEqual({
    title: 'Harbor #2',
    series: 'Salt & Smoke',
    issueNumber: '7',
    volume: 0,
    year: 2027,
    authors: 'North Studio, South Studio',
    publisher: '1e3',
    summary: '<b>Fog</b>',
    directionOverride: 'rtl',
  });
});

test.each([
  '<ComicInfo><Year>-1</Year><Volume>10000</Volume><Manga>Yes</Manga><Series> </Series></ComicInfo>',
  '<ComicInfo><Series>\ufffdt\ufffd</Series></ComicInfo>',
  '<ComicInfo><Series',
  '\0\u0001 no XML',
])('what is invalid in %j is dropped', xml => {
  expect(detailsOf('Harbor #2.cbz', xml)).toEqual(detailsOf('Harbor #2.cbz'));
});

test('a stray line break tag costs no field', () => {
  const xml =
    '<ComicInfo><Summary>Fog.<br>Rain.</Summary><Year>2018</Year></ComicInfo>';
  expect(detailsOf('a.cbz', xml)).toMatchObject({
    summary: 'Fog.\nRain.',
    year: 2018,
  });
});

const RULES = { ...FIELD_RULES, name: validName, note: validNote };

test.each([
  ['title', ' x ', 'x'],
  ['title', '😀'.repeat(200), '😀'.repeat(200)],
  ['year', '1800', 1800],
  ['year', '2027', 2027],
  ['year', ' ', null],
  ['volume', '0', 0],
  ['volume', '9999', 9999],
  ['volume', '', null],
  ['name', '%', '%'],
  ['name', '😀'.repeat(50), '😀'.repeat(50)],
  ['name', 'e\u0301'.repeat(50), 'é'.repeat(50)],
  ['note', '', null],
  ['note', '"'.repeat(200), '"'.repeat(200)],
])('a %s may be %j', (rule, typed, stored) => {
  expect(RULES[rule](typed, NOW)).toBe(stored);
});

test.each([
  ['title', '  ', 'Enter a title.'],
  ['title', 'x'.repeat(201), 'at most 200'],
  ['year', '1799', '1800 to 2027'],
  ['year', '2028', '1800 to 2027'],
  ['year', '2e3', '1800 to 2027'],
  ['volume', '-1', '0 to 9999'],
  ['volume', '10000', '0 to 9999'],
  ['volume', '1.5', '0 to 9999'],
  ['name', ' ', 'Enter a name.'],
  ['name', '😀'.repeat(51), 'at most 50'],
  ['note', '_'.repeat(201), 'at most 200'],
])('a %s may not be %j', (rule, typed, message) => {
  expect(() => RULES[rule](typed, NOW)).toThrow(message);
});
