const { isUtf8 } = require('node:buffer');
const disk = require('node:fs');
const { dirname } = require('node:path');
const { rejection } = require('./storage');

const ARCHIVE_DATE = new Date('2004-05-06');
const slashed = name => name.replaceAll('\\', '/');

/**
 * react-native-zip-archive, over one archive whose entries are given as
 * `{ name, text }`. A name may be raw bytes, and `size` may misstate the size.
 */
function fakeZip(system, entries) {
  function nameOf(entry, charset) {
    const bytes = Buffer.from(entry.name);
    if (system === 'ios' && charset !== 'UTF-8') {
      throw rejection('ERR_UNSUPPORTED');
    }
    const asUtf8 = system === 'ios' ? isUtf8(bytes) : charset === 'UTF-8';
    return bytes.toString(asUtf8 ? 'utf8' : 'latin1');
  }

  return {
    listContents: async (_archive, charset) =>
      entries.map(entry => ({
        path: nameOf(entry, charset),
        size: entry.size ?? entry.text.length,
        isDirectory: nameOf(entry, charset).endsWith('/'),
        isEncrypted: entry.isEncrypted ?? false,
      })),
    async unzip(_archive, folder, { entries: [name], charset }) {
      const entry = entries
        .filter(other => slashed(nameOf(other, charset)) === slashed(name))
        .at(system === 'ios' ? -1 : 0);
      if (!entry) {
        throw rejection('ERR_INVALID_ARGS');
      }
      if (slashed(name).split('/').includes('..')) {
        throw rejection('ERR_UNSAFE_PATH');
      }
      const path = `${folder}/${system === 'ios' ? name : slashed(name)}`;
      disk.mkdirSync(dirname(path), { recursive: true });
      disk.writeFileSync(path, entry.text);
      if (system === 'android') {
        disk.utimesSync(path, ARCHIVE_DATE, ARCHIVE_DATE);
        disk.chmodSync(path, entry.mode ?? 0o644);
      }
      return folder;
    },
  };
}

module.exports = { fakeZip };
