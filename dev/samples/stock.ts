import { type Remote, wrap } from 'comlink';
import { subHours } from 'date-fns/subHours';
import type { PickedFile } from '../../src/platform/picker';
import { progressAfter, UNREAD } from '../../src/rules/progress';
import type { Services } from '../../src/services';
import {
  requireComic,
  updateProgress,
} from '../../src/services/database/comics';
import { applyMark } from '../../src/services/marking';
import type { Launched } from '../../src/stores';
import { pickedFile } from '../platform/picker';
import { fileNameOf, type Sample, SAMPLES } from './catalog';
import { PACKERS } from './containers';
import type { Press } from './press.worker';

const PRESS_COUNT = 3;

/** The id of each sample that is in the library. */
async function findSamples({ db }: Services): Promise<Map<Sample, string>> {
  const rows = await db.read<{ id: string; name: string }>(
    'SELECT id, originalFileName AS name FROM Comic',
  );
  return new Map(
    SAMPLES.flatMap(sample => {
      const row = rows.find(({ name }) => name === fileNameOf(sample));
      return row ? [[sample, row.id] as const] : [];
    }),
  );
}

/** Joins the queue while it is being drawn, so the samples are one batch. */
function promisedFile(sample: Sample, press: Remote<Press>): PickedFile {
  const name = fileNameOf(sample);
  const file = press
    .print(sample)
    .then(({ jpegs, comicInfo }) => PACKERS[sample.format](jpegs, comicInfo))
    .then(parts => new File(parts, name));
  return {
    name,
    size: null,
    stagedBytes: 0,
    copyTo: async (...job) => pickedFile(await file).copyTo(...job),
    release: async () => {},
  };
}

async function importSamples({ imports }: Launched, samples: Sample[]) {
  const workers = Array.from(
    { length: PRESS_COUNT },
    () =>
      new Worker(new URL('./press.worker.ts', import.meta.url), {
        type: 'module',
      }),
  );
  const files = workers.flatMap((worker, turn) => {
    const press = wrap<Press>(worker);
    return samples
      .filter((_, index) => index % PRESS_COUNT === turn)
      .map(sample => promisedFile(sample, press));
  });
  const jobs = await imports.add(files);
  workers.forEach(worker => worker.terminate());
  const failed = jobs.find(job => job.state === 'failed');
  if (failed) {
    throw new Error(`${failed.fileName}: ${failed.cause ?? failed.error}`);
  }
}

/** Gives the samples a past, except any that the reader has already begun. */
async function addHistory(services: Services) {
  const { db, platform } = services;
  const stocked = [...(await findSamples(services))];
  const updates = [];
  for (const [{ read }, id] of stocked) {
    const { pageCount, status } = await requireComic(db, id);
    if (read && status === 'unread') {
      const page = Math.round(read.share * (pageCount - 1));
      const arrival = { page, offset: 0, atEnd: read.share === 1 };
      const then = subHours(platform.now(), read.hoursAgo).getTime();
      updates.push(
        updateProgress(
          id,
          progressAfter(UNREAD, arrival, then),
          platform.now(),
        ),
      );
    }
  }
  await db.write(...updates);
  const favorites = stocked.filter(([sample]) => sample.isFavorite);
  await applyMark(
    services,
    favorites.map(([, id]) => id),
    'favorite',
  );
}

/** Draws and imports the samples that the library does not have yet. */
export async function stock(launched: Launched): Promise<void> {
  const stocked = await findSamples(launched.services);
  await importSamples(
    launched,
    SAMPLES.filter(sample => !stocked.has(sample)),
  );
  await addHistory(launched.services);
}
