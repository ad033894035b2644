/* eslint-env jest */
const disk = require('node:fs');
const os = require('node:os');
const { fileURLToPath } = require('node:url');
const { createFileStore } = require('../../../src/platform/device/files');

const SYSTEMS = ['ios', 'android'];

const rejection = (code, message = code, more) =>
  Object.assign(new Error(message), { code, ...more });

/** react-native-fs over a real folder. It has no `read`, which is unsafe. */
function fakeFs(system, root) {
  const excludedFromBackup = [];
  return {
    excludedFromBackup,
    DocumentDirectoryPath: `${root}/Documents`,
    CachesDirectoryPath: `${root}/Caches`,
    exists: async path => disk.existsSync(path),
    stat: async path => disk.statSync(path),
    async mkdir(path, options) {
      disk.mkdirSync(path, { recursive: true });
      if (options?.NSURLIsExcludedFromBackupKey) {
        excludedFromBackup.push(path);
      }
    },
    readDir: async folder =>
      disk
        .readdirSync(folder)
        .map(name =>
          Object.assign(disk.statSync(`${folder}/${name}`), { name }),
        ),
    async moveFile(from, to) {
      if (system === 'ios' && disk.existsSync(to)) {
        throw rejection('NSCocoaErrorDomain:516');
      }
      disk.renameSync(from, to);
    },
    async unlink(path) {
      if (!disk.existsSync(path)) {
        throw rejection(system === 'ios' ? 'ENOENT' : 'RNFS');
      }
      disk.rmSync(path, { recursive: true });
    },
    async setReadable(path) {
      if (system === 'ios') {
        throw rejection('NOT_IMPLEMENTED');
      }
      disk.chmodSync(path, 0o400);
    },
    touch: async (path, date) => disk.utimesSync(path, date, date),
  };
}

/** expo-file-system, which takes an encoded URI. */
const fakeExpoFiles = {
  FileMode: { ReadOnly: 'r' },
  File: class {
    constructor(uri) {
      this.path = fileURLToPath(uri);
    }

    open(mode) {
      const descriptor = disk.openSync(this.path, mode);
      return {
        readBytes(length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, disk.readSync(descriptor, bytes));
        },
        close: () => disk.closeSync(descriptor),
      };
    }
  },
};

/** Gives each test an empty tablet, whose paths need escaping in a URI. */
function setUpStorage(system) {
  const storage = {
    write(path, content) {
      disk.writeFileSync(`${storage.root}/${path}`, content);
      return `${storage.root}/${path}`;
    },
    read: path => disk.readFileSync(`${storage.root}/${path}`, 'utf8'),
    namesIn: folder => [...disk.readdirSync(`${storage.root}/${folder}`)],
  };
  beforeEach(() => {
    storage.root = disk.mkdtempSync(`${os.tmpdir()}/tablet #1 100%-`);
    for (const folder of ['Documents', 'Caches', 'tmp', 'Originals']) {
      disk.mkdirSync(`${storage.root}/${folder}`);
    }
    storage.fs = fakeFs(system, storage.root);
    storage.files = createFileStore(storage.fs, fakeExpoFiles);
  });
  afterEach(() => disk.rmSync(storage.root, { recursive: true }));
  return storage;
}

module.exports = { SYSTEMS, rejection, setUpStorage };
