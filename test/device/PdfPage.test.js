const { act, render } = require('@testing-library/react-native');
const { PixelRatio, StyleSheet } = require('react-native');
const { createPdfPage } = require('../../src/platform/device/PdfPage');

let screen;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function mount(system, initial) {
  const Pdf = jest.fn(() => null);
  const PdfPage = createPdfPage(system, Pdf);
  const props = {
    path: '/a b.pdf',
    index: 4,
    width: 400,
    height: 600,
    zoom: 1,
  };
  const page = changes => <PdfPage {...Object.assign(props, changes)} />;
  screen = render(page({ atRest: true, ...initial }));
  return {
    Pdf,
    update: changes => screen.rerender(page(changes)),
    report: event => act(() => Pdf.mock.lastCall[0][event]()),
  };
}

const wait = () => act(() => jest.advanceTimersByTime(1000));

/** The style of each native view's wrapper, from the bottom up. */
const layers = () =>
  [screen.toJSON() ?? []].flat().map(layer => ({
    opacity: 1,
    ...StyleSheet.flatten(layer.props.style),
  }));

test('a page starts to draw only at rest, and shows once it has drawn', () => {
  const { Pdf, update, report } = mount('android', { atRest: false });
  expect(layers()).toEqual([]);
  update({ atRest: true });
  expect(Pdf.mock.lastCall[0]).toMatchObject({
    source: { uri: 'file:///a%20b.pdf' },
    page: 5,
    singlePage: true,
  });
  wait();
  report('onLoadComplete');
  expect(layers()).toMatchObject([{ opacity: 0 }]);
  wait();
  expect(layers()).toMatchObject([{ opacity: 1, pointerEvents: 'none' }]);
});

test('a view that is drawing is neither updated nor removed when the page moves', () => {
  const { Pdf, update } = mount('android');
  update({ atRest: false, onError: jest.fn() });
  update({ atRest: true, width: 800, height: 1200 });
  expect(Pdf).toHaveBeenCalledTimes(1);
  expect(layers()).toMatchObject([
    { left: 200, top: 300, transform: [{ scaleX: 2 }, { scaleY: 2 }] },
  ]);
});

test('after a pinch a sharper view replaces the first, and stays', () => {
  const { Pdf, update, report } = mount('ios');
  report('onLoadComplete');
  wait();
  update({ zoom: 2 });
  expect(layers()).toMatchObject([
    { width: 400, opacity: 1 },
    { width: 800, opacity: 0 },
  ]);
  report('onLoadComplete');
  wait();
  update({ zoom: 1 });
  expect(layers()).toMatchObject([{ width: 800, opacity: 1 }]);
  expect(Pdf).toHaveBeenCalledTimes(2);
});

test("a view stays within 4,096 px, and within Android's 120 tiles", () => {
  const pixels = points => points * PixelRatio.get();
  mount('ios', { zoom: 20 });
  expect(pixels(layers()[0].height)).toBeCloseTo(4096);
  mount('android', { zoom: 20 });
  const [{ width, height }] = layers();
  const tiles = points => Math.ceil(pixels(points) / 256);
  expect(tiles(width) * tiles(height)).toBeLessThanOrEqual(120);
});

test('a failure is reported once, and the view stays hidden', () => {
  const onError = jest.fn();
  const { update, report } = mount('ios', { onError: jest.fn() });
  update({ onError });
  report('onError');
  wait();
  expect(onError).toHaveBeenCalledTimes(1);
  expect(layers()).toMatchObject([{ opacity: 0 }]);
});

test('another page never shows the drawing of the last', () => {
  const { update, report } = mount('ios');
  report('onLoadComplete');
  wait();
  update({ index: 5, atRest: false });
  expect(layers()).toEqual([]);
});
