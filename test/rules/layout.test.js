import fc from 'fast-check';
import { rangeInView } from '../../src/rules/listRows';
import {
  fitSpread,
  modeOf,
  stepOfSwipe,
  stepOfTap,
} from '../../src/rules/pageLayout';
import { slicesOf } from '../../src/rules/slices';
import { spreadAt, spreadBeside } from '../../src/rules/spreads';

const SEEDED = { seed: 21, numRuns: 300 };
const pairingOf = wides => ({
  pageCount: wides.length,
  isDouble: true,
  sizes: new Map(
    wides.map((isWide, page) => [page, { width: isWide ? 4 : 2, height: 3 }]),
  ),
});

function walk(start, step, pairingAt) {
  const spreads = [];
  for (
    let spread = start;
    spread;
    spread = spreadBeside(spread, step, pairingAt(spreads.length))
  ) {
    spreads.push(spread);
  }
  return spreads;
}

const wideFlags = fc.array(fc.boolean(), {
  minLength: 1,
  maxLength: 30,
  size: 'max',
});

test('every page is in exactly one spread, the same forward and back', () => {
  fc.assert(
    fc.property(wideFlags, wides => {
      const pairing = pairingOf(wides);
      const forward = walk([0], 1, () => pairing);
      expect(forward.flat()).toEqual([...wides.keys()]);
      expect(walk(forward.at(-1), -1, () => pairing).reverse()).toEqual(
        forward,
      );
      for (const spread of forward) {
        spread.forEach(page =>
          expect(spreadAt(page, pairing)).toEqual(
            wides[page] ? [page] : spread,
          ),
        );
      }
    }),
    SEEDED,
  );
});

test('no page is skipped or repeated while wide pages are still being found', () => {
  fc.assert(
    fc.property(wideFlags, wides => {
      const last = wides.length - 1;
      const knownAfter = turns =>
        pairingOf(
          wides.map((isWide, page) => isWide && page > last - 3 * turns),
        );
      expect(
        walk(spreadAt(last, knownAfter(0)), -1, knownAfter)
          .reverse()
          .flat(),
      ).toEqual([...wides.keys()]);
    }),
    SEEDED,
  );
});

test.each([
  ['screen', { width: 1067, height: 800, pageWidths: [534, 533] }],
  ['height', { width: 1067, height: 800, pageWidths: [534, 533] }],
  ['width', { width: 1200, height: 900, pageWidths: [600, 600] }],
])('two pages of different sizes fit the %s as one', (fit, fitted) => {
  expect(
    fitSpread(
      [
        { width: 200, height: 300 },
        { width: 1000, height: 1500 },
      ],
      fit,
      { width: 1200, height: 800 },
    ),
  ).toEqual(fitted);
});

test('automatic is double in landscape, and vertical ignores the layout', () => {
  const [wide, tall] = [
    { width: 4, height: 3 },
    { width: 3, height: 4 },
  ];
  expect([
    modeOf('ltr', 'auto', wide),
    modeOf('rtl', 'auto', tall),
    modeOf('ltr', 'single', wide),
    modeOf('vertical', 'double', wide),
  ]).toEqual(['double', 'single', 'single', 'vertical']);
});

test.each([
  ['ltr', [-1, null, 1]],
  ['rtl', [1, null, -1]],
  ['vertical', [-1, null, 1]],
])('taps in %s', (direction, steps) => {
  expect([0.1, 0.5, 0.9].map(across => stepOfTap(across, direction))).toEqual(
    steps,
  );
});

test.each([
  [0.3, 0, 1],
  [-0.3, 0, -1],
  [0.05, 0, null],
  [0.05, 1, 1],
  [0.3, -3, null],
])('a swipe of %d screens at %d a second turns %s', (moved, speed, step) => {
  expect(stepOfSwipe(moved, speed)).toBe(step);
});

test('only a very tall page is sliced, with nothing left over', () => {
  expect(slicesOf({ width: 690, height: 8000 })).toEqual([
    { top: 0, height: 8000 },
  ]);
  expect(slicesOf({ width: 690, height: 31200 }).at(-1)).toEqual({
    top: 30720,
    height: 480,
  });
});

test.each([
  ['at its start', 100, 0, [0, 5]],
  ['pulled past its start', 100, -1, [0, 5]],
  ['in its middle', 100, 40, [38, 45]],
  ['at its end', 100, 97, [95, 100]],
  ['that has shrunk under the view', 2, 97, [0, 2]],
])('what is mounted of a strip %s', (_, count, first, range) => {
  expect(rangeInView(count, { first, fitting: 3, spare: 2 })).toEqual(range);
});
