const { randomUUID } = require('node:crypto');
const disk = require('node:fs');
const { fileURLToPath, pathToFileURL } = require('node:url');

/** The documents picker. The reader chooses everything in `Originals`. */
function fakePicker(system, { root, namesIn }) {
  function keep(uri, target) {
    if (system === 'ios') {
      return disk.renameSync(fileURLToPath(uri), target);
    }
    disk.copyFileSync(fileURLToPath(uri.replace('content:', 'file:')), target);
    if (picker.isDiskFull) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
    if (disk.statSync(target).size === 0) {
      throw new Error('No data was copied to the destination file');
    }
  }

  const picker = {
    isDiskFull: false,
    knownTypes: {},
    errorCodes: {
      OPERATION_CANCELED: 'OPERATION_CANCELED',
      IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
    },
    isErrorWithCode: error => 'code' in error,
    isKnownType: ({ value }) => ({
      UTType: null,
      mimeType: null,
      ...picker.knownTypes[value],
    }),
    async pick({ mode, type }) {
      picker.askedTypes = type;
      return namesIn('Originals').map(name => {
        const original = `${root}/Originals/${name}`;
        const isCopy = system === 'ios' && mode === 'import';
        const path = isCopy ? `${root}/tmp/${name}` : original;
        if (isCopy) {
          disk.copyFileSync(original, path);
        }
        const { href } = pathToFileURL(path);
        const uri = system === 'ios' ? href : href.replace('file:', 'content:');
        return { uri, name, size: disk.statSync(path).size };
      });
    },
    async keepLocalCopy({ files, destination }) {
      const id = system === 'ios' ? randomUUID().toUpperCase() : randomUUID();
      const parent =
        destination === 'documentDirectory' ? 'Documents' : 'Caches';
      disk.mkdirSync(`${root}/${parent}/${id}`);
      return files.map(({ uri, fileName }) => {
        const target = `${root}/${parent}/${id}/${fileName}`;
        try {
          keep(uri, target);
          return { status: 'success', localUri: pathToFileURL(target).href };
        } catch (error) {
          return { status: 'error', copyError: error.message };
        }
      });
    },
  };
  return picker;
}

module.exports = { fakePicker };
