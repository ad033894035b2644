import { createStore } from 'zustand';
import type { PickedFile } from '../platform/picker';
import { describeImportFailure, type ImportFailure } from '../rules/faults';
import { inNaturalOrder } from '../rules/naturalOrder';
import type { Services } from '../services';
import { importComic } from '../services/importing/importComic';
import type { Imported } from '../services/importing/shelve';
import { createSerial, ignore } from '../services/tasks';

export interface ImportJob extends Partial<ImportFailure>, Partial<Imported> {
  id: string;
  fileName: string;
  state: 'queued' | 'copying' | 'extracting' | 'done' | 'failed';
  /** How much of the copying is done, from 0 to 1. */
  fraction: number;
}

interface Batch {
  jobs: ImportJob[];
  /** The batch has ended, and the reader has seen how. */
  isReviewed: boolean;
}

export const isSettled = (job: ImportJob) =>
  job.state === 'done' || job.state === 'failed';

/** Drawing progress more often than this would slow the import. */
const PROGRESS_MS = 250;

export function createImportQueue(services: Services) {
  const store = createStore<Batch>(() => ({ jobs: [], isReviewed: true }));
  const inTurn = createSerial();
  let stagedBytes = 0;

  async function run(queued: ImportJob, file: PickedFile): Promise<ImportJob> {
    let job = queued;
    let updatedAt = 0;
    function update(changes: Partial<ImportJob>) {
      job = { ...job, ...changes };
      updatedAt = Date.now();
      store.setState(({ jobs }) => ({
        jobs: jobs.map(other => (other.id === job.id ? job : other)),
      }));
    }
    function onStep(state: ImportJob['state'], fraction: number) {
      if (
        state !== job.state ||
        Math.abs(Date.now() - updatedAt) >= PROGRESS_MS
      ) {
        update({ state, fraction });
      }
    }

    update({ state: 'copying' });
    const ending = await importComic(services, file, {
      stagedBytes,
      onStep,
    }).then(
      imported => ({ ...imported, state: 'done' as const }),
      error => ({ ...describeImportFailure(error), state: 'failed' as const }),
    );
    await file.release().catch(ignore);
    stagedBytes -= file.stagedBytes;
    update(ending);
    return job;
  }

  return {
    ...store,
    /** Joins the running batch or starts one. Resolves when these files end. */
    add(files: readonly PickedFile[]): Promise<ImportJob[]> {
      const added = inNaturalOrder(files, file => file.name ?? '').map(file => {
        const job: ImportJob = {
          id: services.platform.newId(),
          fileName: file.name ?? 'Untitled',
          state: 'queued',
          fraction: 0,
        };
        stagedBytes += file.stagedBytes;
        return { job, file };
      });
      store.setState(({ jobs }) => ({
        jobs: [
          ...(jobs.every(isSettled) ? [] : jobs),
          ...added.map(({ job }) => job),
        ],
        isReviewed: false,
      }));
      return Promise.all(
        added.map(({ job, file }) => inTurn(() => run(job, file))),
      );
    },
    markReviewed() {
      store.setState(({ jobs }) => ({ isReviewed: jobs.every(isSettled) }));
    },
  };
}
