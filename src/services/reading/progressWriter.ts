import type { Progress } from '../../rules/comic';
import { updateProgress } from '../database/comics';
import type { Database } from '../database/database';
import { coalesce, createListeners, ignore } from '../tasks';

/** It outlives the Reader, so a place that failed to save is still tried. */
export interface ProgressWriter {
  save(comicId: string, progress: Progress): void;
  /** For a stream of changes: writes the latest a few times a second. */
  saveSoon(comicId: string, progress: Progress): void;
  /** Resolves once every place is stored. */
  flush(): Promise<void>;
  unsavedOf(comicId: string): Progress | undefined;
  /** Tells once of each run of failures. */
  onFailure(listener: (error: unknown) => void): () => void;
}

const STREAM_MS = 300;
const RETRY_MS = 1000;

export function createProgressWriter(
  db: Database,
  now: () => number,
): ProgressWriter {
  const unsaved = new Map<string, Progress>();
  const failures = createListeners<[unknown]>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isFailing = false;

  function flushIn(delay: number) {
    timer ??= setTimeout(() => flush().catch(ignore), delay);
  }

  const flush = coalesce(async () => {
    clearTimeout(timer);
    timer = undefined;
    const batch = [...unsaved];
    if (batch.length === 0) {
      return;
    }
    try {
      await db.write(
        ...batch.map(([id, progress]) => updateProgress(id, progress, now())),
      );
    } catch (error) {
      if (!isFailing) {
        failures.tell(error);
      }
      isFailing = true;
      flushIn(RETRY_MS);
      throw error;
    }
    isFailing = false;
    for (const [id, progress] of batch) {
      if (unsaved.get(id) === progress) {
        unsaved.delete(id);
      }
    }
  });

  return {
    save(comicId, progress) {
      unsaved.set(comicId, progress);
      flush().catch(ignore);
    },
    saveSoon(comicId, progress) {
      unsaved.set(comicId, progress);
      flushIn(STREAM_MS);
    },
    flush,
    unsavedOf: comicId => unsaved.get(comicId),
    onFailure: failures.add,
  };
}
