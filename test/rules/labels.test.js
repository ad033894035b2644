import { execFileSync } from 'node:child_process';
import { lastReadLabel } from '../../src/rules/labels';
import { fractionRead } from '../../src/rules/progress';
import { formatBytes } from '../../src/rules/text';
import { breakBeforeEnding } from '../../src/rules/titleLines';

/** A test cannot change its own time zone, so another process has it. */
function dayLabelsIn(TZ, now, times) {
  const script = `
    const { runnerImport } = await import('vite');
    const { module } = await runnerImport('./src/rules/labels.ts');
    const label = time => module.dayLabel(Date.parse(time), ${Date.parse(now)});
    console.log(JSON.stringify(${JSON.stringify(times)}.map(label)));`;
  return JSON.parse(
    execFileSync(process.execPath, ['--input-type=module', '-e', script], {
      env: { ...process.env, TZ },
    }),
  );
}

test.each([
  ['Etc/GMT-13', '+13:00'],
  ['Etc/GMT+8', '-08:00'],
])('days change at local midnight in %s', (zone, offset) => {
  const times = [
    '2027-01-03T00:00:00',
    '2027-01-02T23:59:59',
    '2027-01-02T00:00:00',
    '2027-01-01T23:59:59',
    '2026-12-31T23:59:59',
    '2027-01-04T00:00:00',
  ];
  expect(
    dayLabelsIn(
      zone,
      `2027-01-03T00:00:01${offset}`,
      times.map(time => time + offset),
    ),
  ).toEqual([
    'Today',
    'Yesterday',
    'Yesterday',
    'January 1',
    'December 31, 2026',
    'January 4',
  ]);
});

test.each([
  [0.5, 'Read just now'],
  [1, 'Read 1 minute ago'],
  [150, 'Read 2 hours ago'],
  [24 * 60, 'Read yesterday'],
  [6 * 24 * 60, 'Read 6 days ago'],
  [7 * 24 * 60, 'Read June 8'],
  [-24 * 60, 'Read June 16'],
])('%d minutes ago is "%s"', (minutes, label) => {
  const noon = new Date(2026, 5, 15, 12).getTime();
  expect(lastReadLabel(noon - minutes * 60000, noon)).toBe(label);
});

test('the bar is empty until started, and full only when finished', () => {
  const bar = (status, currentPage, isSetAside = false) =>
    fractionRead({ status, currentPage, isSetAside, pageCount: 20 });
  expect([
    bar('unread', 0),
    bar('reading', 4),
    bar('unread', 9, true),
    bar('finished', 3),
  ]).toEqual([0, 0.25, 0.5, 1]);
  expect(bar('reading', 19)).toBeLessThan(1);
});

test.each([
  [0, '0 bytes'],
  [999, '999 bytes'],
  [1000, '1 kB'],
  [999999, '1 MB'],
  [12345678, '12.3 MB'],
  [3.21e9, '3.21 GB'],
])('%d bytes are %s', (bytes, label) => {
  expect(formatBytes(bytes)).toBe(label);
});

test('a long title keeps its ending, and a short one is left alone', () => {
  expect(breakBeforeEnding('Night Harbor #12', 13)).toBeNull();
  expect(
    breakBeforeEnding(`${'Very long words '.repeat(9)}at sea #112`, 8)[1],
  ).toBe('at sea #112');
  expect(
    breakBeforeEnding(`${'very-long-words-'.repeat(9)}at-sea-112`, 8)[1],
  ).toBe('at-sea-112');
});
