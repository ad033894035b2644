export type Serial = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in order. A failure does not stop the next. */
export function createSerial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(ignore);
    return result;
  };
}

/**
 * Runs a task on request. Requests made while it runs share one more run, so
 * each is answered by a run that began after it.
 */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const serial = createSerial();
  let waiting: Promise<void> | null = null;
  return () => {
    waiting ??= serial(() => {
      waiting = null;
      return task();
    });
    return waiting;
  };
}

/** For a failure that costs nothing, such as tidying that launch repeats. */
export function ignore(): undefined {
  return undefined;
}

export function createListeners<Args extends unknown[]>() {
  const listeners = new Set<(...args: Args) => void>();
  return {
    /** Returns the function that stops listening. */
    add(listener: (...args: Args) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    tell: (...args: Args) => listeners.forEach(listener => listener(...args)),
  };
}

const WORK_MS = 8;

/**
 * For a long loop on the JavaScript thread. Awaiting the function pauses only
 * when timers, and so touches, have been kept waiting.
 */
export function createBreather(): () => Promise<void> {
  let waiting: { since: number; served: Promise<void> } | undefined;
  return async () => {
    waiting ??= {
      since: Date.now(),
      served: new Promise(resolve =>
        setTimeout(() => {
          waiting = undefined;
          resolve();
        }, 0),
      ),
    };
    if (Math.abs(Date.now() - waiting.since) >= WORK_MS) {
      await waiting.served;
    }
  };
}
