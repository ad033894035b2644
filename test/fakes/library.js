import { setImmediate } from 'node:timers/promises';
import { NO_FILTERS, WHOLE_LIBRARY } from '../../src/rules/libraryQuery';
import { findComic } from '../../src/services/database/comics';
import { listCards } from '../../src/services/database/shelves';
import { applyMark } from '../../src/services/marking';
import { openComic } from '../../src/services/reading/openComic';
import { createReaderStore } from '../../src/stores/reader';
import { cbz } from '../support/comics';
import { createDevice } from './device';

export const DAY = 86400000;
export const SCREEN = { width: 820, height: 1180 };

/** The fakes wait on nothing, so all that is under way ends within one turn. */
export const settle = () => setImmediate();

/** The app without its screens, on a new device or on one that was used. */
export async function openLibrary(used) {
  const device = used ?? (await createDevice());
  const app = await device.launch();
  const { services } = app;
  const queryOf = ({ filters, ...query } = {}) => ({
    ...WHOLE_LIBRARY,
    ...query,
    filters: { ...NO_FILTERS, ...filters },
  });
  const importFiles = (...files) => app.imports.add(files.map(device.picked));
  return {
    ...app,
    device,
    db: services.db,
    queryOf,
    importFiles,
    /** Imports a CBZ, and gives its id. */
    add: async (title, pageCount = 3, options) =>
      (await importFiles(cbz(`${title}.cbz`, pageCount, options)))[0].comicId,
    comic: id => findComic(services.db, 'id', id),
    titles: async query =>
      (await listCards(services.db, queryOf(query), device.time)).map(
        card => card.title,
      ),
    mark: (mark, ...ids) => applyMark(services, ids, mark),
    async read(id, mode = 'single') {
      const reader = createReaderStore(
        services,
        await openComic(services, id),
        mode,
      );
      await settle();
      return reader;
    },
  };
}
