import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { openLibrary, settle } from '../fakes/library';

let app, device, stored;
beforeEach(async () => {
  app = await openLibrary();
  device = app.device;
  await app.add('Kept');
  stored = device.disk.paths();
});

test('a library from a newer version is explained and left untouched', async () => {
  device.sqlite.run('PRAGMA user_version = 99');
  const bytes = device.sqlite.export();
  render(<App platform={device.platform} />);
  await act(settle);
  expect(
    screen.getByText('Update Panelloft to open this library'),
  ).toBeVisible();
  expect(device.sqlite.export().join()).toBe(bytes.join());
  expect(device.disk.paths()).toEqual(stored);
});

test('a damaged database is explained, costs no file, and can be tried again', async () => {
  const sound = device.sqlite;
  device.sqlite = new sound.constructor(sound.export().fill(7, 100, 4000));
  render(<App platform={device.platform} />);
  await act(settle);
  expect(screen.getByText('The library could not be opened')).toBeVisible();
  expect(device.disk.paths()).toEqual(stored);

  device.sqlite = sound;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await act(settle);
  expect(screen.getByText('Kept')).toBeOnTheScreen();
});

test('a database that has been emptied costs no comic file', async () => {
  device.sqlite = new device.sqlite.constructor();
  await openLibrary(device);
  expect(device.disk.paths()).toEqual(stored);
});

test.each([
  '{"direction":',
  'null',
  '[3]',
  '{"direction":"up","tapZones":"no"}',
])('the settings %s give the defaults', async json => {
  device.values.set('readerSettings', json).set('appSettings', json);
  const { readerSettings, appSettings } = await openLibrary(device);
  expect(readerSettings.getState()).toEqual({
    direction: 'ltr',
    layout: 'auto',
    fit: 'screen',
    background: 'black',
    tapZones: true,
    keepAwake: true,
    hideStatusBar: true,
  });
  expect(appSettings.getState()).toEqual({
    librarySort: 'title',
    sortAscending: true,
    shelf: 'all',
  });
});
