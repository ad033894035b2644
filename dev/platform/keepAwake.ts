import { ignore } from '../../src/services/tasks';

let held: Promise<WakeLockSentinel | undefined> | undefined;

export function setKeepAwake(on: boolean): void {
  held?.then(lock => lock?.release());
  // A hidden page is refused the lock, and asks again when it is shown.
  held = on ? navigator.wakeLock.request('screen').catch(ignore) : undefined;
}
