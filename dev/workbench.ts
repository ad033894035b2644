import { insertComic } from '../src/services/database/comics';
import { createPageSource } from '../src/services/reading/pageSource';
import { openComic } from '../src/services/reading/openComic';
import { launch } from '../src/stores';
import { createBrowserPlatform } from './platform';
import { pickedFile } from './platform/picker';

/**
 * The app's services over the preview's own library, with no screens. Tests
 * and benchmarks use it to stock a library and to look inside one.
 */
async function openWorkbench() {
  return {
    ...(await launch(await createBrowserPlatform())),
    createPageSource,
    insertComic,
    openComic,
    pickedFile,
  };
}

Object.assign(window, { workbench: openWorkbench() });
