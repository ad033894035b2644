import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState, Modal } from 'react-native';
import { App } from '../../App';
import { MAX_LOADED } from '../../src/hooks/useComicWindow';
import { insertComic } from '../../src/services/database/comics';
import { DAY, openLibrary, settle } from '../fakes/library';
import { numbers } from '../support/comics';

let app, device, id;
beforeEach(async () => {
  jest.clearAllMocks();
  app = await openLibrary();
  device = app.device;
  id = await app.add('Comic', 9);
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

const rest = () => act(settle);

async function start() {
  render(<App platform={device.platform} />);
  await rest();
}

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await rest();
}

/** As VoiceOver does it. */
async function activate(name) {
  act(() => screen.getByRole('button', { name }).props.onAccessibilityTap());
  await rest();
}

async function moveApp(state) {
  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener(state),
  );
  await rest();
}

test('a screen reader turns pages; the Reader gives the screen back on closing', async () => {
  const isBarHidden = () =>
    screen.UNSAFE_queryAllByProps({ statusBarHidden: true }).length > 0;
  await start();
  await press(/^Comic,/);
  expect([device.isKeptAwake, isBarHidden()]).toEqual([true, true]);
  await activate('Next page');
  await activate('Show or hide controls');
  expect(screen.getByTestId('page-label')).toHaveTextContent('Page 2 of 9');

  await press('Reader settings');
  for (const isOn of [false, true]) {
    await press('Keep the screen awake', 'switch');
    await press('Hide the status bar', 'switch');
    expect([device.isKeptAwake, isBarHidden()]).toEqual([isOn, isOn]);
  }

  // Android sends its back button to the modal that is showing.
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await waitFor(() => expect(screen.queryByTestId('sheet-close')).toBeNull());
  await press('Close comic');
  expect([device.isKeptAwake, isBarHidden()]).toEqual([false, false]);
});

test('going to the background saves a scroll at once', async () => {
  await app.readerSettings.change({ direction: 'vertical' });
  await start();
  await press(/^Comic,/);
  fireEvent.scroll(screen.getByTestId('strip'), {
    nativeEvent: { contentOffset: { y: 4000 } },
  });
  await rest();
  expect((await app.comic(id)).currentPage).toBe(0);
  await moveApp('background');
  expect((await app.comic(id)).currentPage).toBe(3);
});

test('coming to the foreground brings the shelves up to date', async () => {
  await start();
  await press('Recently Added, 1', 'tab');
  device.time += 31 * DAY;
  await moveApp('active');
  expect(screen.getByRole('tab', { name: 'Recently Added, 0' })).toBeSelected();
  expect(screen.getByText('Nothing new lately')).toBeVisible();
});

test('a cancelled pick does nothing', async () => {
  await start();
  device.beforeCall = jest.fn();
  await press('Import');
  expect(device.beforeCall.mock.calls).toEqual([['picker.pick']]);
  expect(screen.queryByTestId('sheet-close')).toBeNull();
});

test('a library of 3,000 loads a bounded number of rows', async () => {
  const comic = await app.comic(id);
  await app.db.write(
    ...numbers(2999).map(n =>
      insertComic({
        ...comic,
        importOrder: null,
        id: `copy${n}`,
        contentHash: `${n}`,
      }),
    ),
  );
  const connection = await device.platform.openDatabase();
  const execute = jest.fn(connection.execute);
  device.platform.openDatabase = async () => ({ ...connection, execute });
  await start();
  expect(screen.getByRole('tab', { name: 'All, 3,000' })).toBeSelected();
  const rows = (
    await Promise.all(execute.mock.results.map(result => result.value))
  ).flat();
  expect(rows.length).toBeLessThan(MAX_LOADED + 20);
});

test('a scroll that stops short during a rotation is not taken for reading', async () => {
  await app.readerSettings.change({ direction: 'vertical' });
  await app.db.write({ sql: 'UPDATE Comic SET currentPage = 7' });
  await start();
  await press(/^Comic,/);
  fireEvent(screen.getByTestId('reader'), 'layout', {
    nativeEvent: { layout: { width: 1334, height: 750 } },
  });
  const [contentSize, layoutMeasurement] = [
    { height: 9 * 1125 },
    { height: 1334 },
  ];
  fireEvent.scroll(screen.getByTestId('strip'), {
    nativeEvent: {
      contentOffset: { y: 9 * 1125 - 1334 },
      contentSize,
      layoutMeasurement,
    },
  });
  await moveApp('background');
  expect(await app.comic(id)).toMatchObject({ currentPage: 7, pageOffset: 0 });
});
