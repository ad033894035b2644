import { createHash } from 'node:crypto';
import { launch } from '../../src/stores';
import { createDisk } from './disk';
import { createFormats } from './formats';
import { connect, createSqlite } from './sqlite';

/**
 * A tablet whose storage outlives the app. Set `beforeCall` to watch, fail or
 * stall any file, archive or database call.
 */
export async function createDevice() {
  const disk = createDisk();
  const formats = createFormats(disk);
  let ids = 0;

  const watched = (area, methods) =>
    Object.fromEntries(
      Object.entries(methods).map(([name, method]) => [
        name,
        async (...args) => {
          await device.beforeCall?.(`${area}.${name}`, ...args);
          return method(...args);
        },
      ]),
    );

  const device = {
    disk,
    sqlite: await createSqlite(),
    values: new Map(),
    time: Date.UTC(2026, 5, 15, 12),
    isKeptAwake: false,
    beforeCall: undefined,
    /** What the picker gives next. */
    picks: [],
    picked: ({ name, buffer, ...overrides }) => ({
      name,
      size: buffer.length,
      stagedBytes: 0,
      ...watched('picked', {
        copyTo: path => disk.write(path, buffer),
        release() {},
      }),
      ...overrides,
    }),
    async launch() {
      const app = await launch(device.platform);
      await app.services.tidied;
      return app;
    },
  };

  device.platform = {
    openDatabase: async () => watched('sql', connect(device.sqlite)),
    keyValues: watched('values', {
      getItem: key => device.values.get(key) ?? null,
      setItem: (key, value) => device.values.set(key, value),
    }),
    files: {
      ...watched('files', disk.files),
      documentsFolder: '/documents',
      cacheFolder: '/cache',
      uri: path => path,
    },
    picker: watched('picker', {
      pick: () => device.picks.splice(0).map(device.picked),
      sweep() {},
    }),
    async createSha256() {
      const hash = createHash('sha256');
      return {
        update: bytes => hash.update(bytes),
        digest: () => hash.digest('hex'),
      };
    },
    archives: {
      cbz: watched('cbz', formats.cbz),
      cbr: watched('cbr', formats.cbr),
    },
    pdf: watched('pdf', formats.pdf),
    PdfPage: () => null,
    images: watched('images', formats.images),
    setKeepAwake: on => (device.isKeptAwake = on),
    now: () => device.time,
    newId: () => `id${(ids += 1)}`,
  };
  return device;
}
