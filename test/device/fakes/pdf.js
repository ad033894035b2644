const disk = require('node:fs');
const { pathToFileURL } = require('node:url');
const { rejection } = require('./storage');

const FAILURES = {
  ios: {
    locked: ['Error', 'Password required'],
    damaged: ['Error', 'Data is not a valid PDF'],
    missing: ['Error', 'Data is not a valid PDF'],
    broken: ['Error', 'Could not load page 1'],
    full: ['Error', 'The volume is out of space.'],
  },
  android: {
    locked: ['java.lang.SecurityException', 'cannot create document'],
    damaged: ['java.io.IOException', 'file not in PDF format or corrupted'],
    missing: ['java.io.FileNotFoundException', 'open failed: ENOENT'],
    broken: ['java.lang.IllegalStateException', 'cannot load page'],
    full: ['java.io.FileNotFoundException', 'open failed: ENOSPC'],
    stuck: ['java.lang.IllegalStateException', 'Current page not closed'],
  },
};

/**
 * react-native-pdf-page-image with our patch. A document is a text file of
 * one word a page, where the name of a failure causes it.
 */
function fakePdfLibrary(system, storage) {
  const documents = new Map();
  let isBusy = false;
  let imageCount = 0;

  function failOn(word) {
    const [name, message] = FAILURES[system][word] ?? [];
    if (name) {
      throw rejection('INTERNAL_ERROR', message, { name });
    }
  }

  const alone =
    call =>
    async (...args) => {
      if (isBusy) {
        throw new Error('Two calls ran at once.');
      }
      isBusy = true;
      await new Promise(setImmediate);
      isBusy = false;
      return call(...args);
    };

  function documentAt(path) {
    if (!documents.has(path)) {
      const text = disk.existsSync(path)
        ? disk.readFileSync(path, 'utf8')
        : 'missing';
      failOn(text);
      documents.set(path, { pages: text.split(' '), images: {} });
    }
    return documents.get(path);
  }

  return {
    open: alone(path => ({ pageCount: documentAt(path).pages.length })),
    generate: alone((path, index, _scale, { maxDimension }) => {
      const opened = documentAt(path);
      failOn(opened.state);
      opened.state = 'stuck';
      failOn(opened.pages[index]);
      opened.state = 'ready';
      const drawn = `${opened.pages[index]} at ${maxDimension}`;
      opened.images[drawn] ??= storage.write(`tmp/${imageCount++}.jpg`, drawn);
      return { uri: pathToFileURL(opened.images[drawn]).href };
    }),
    close: alone(path => {
      for (const image of Object.values(documents.get(path)?.images ?? {})) {
        disk.rmSync(image, { force: true });
      }
      documents.delete(path);
    }),
  };
}

module.exports = { fakePdfLibrary };
