import { useEffect } from 'react';
import { toastFailure } from '../../src/components/common/Toasts';
import { useLaunched } from '../../src/contexts/launched';
import type { KeyValueStore } from '../../src/platform';

const SETTLED = 'samplesSettled';

const settle = (keyValues: KeyValueStore) => keyValues.setItem(SETTLED, 'true');

/** True until a stocking has run to its end, or `?samples=off` has refused it. */
export async function wantsSamples(keyValues: KeyValueStore): Promise<boolean> {
  if (await keyValues.getItem(SETTLED)) {
    return false;
  }
  const isRefused =
    new URLSearchParams(location.search).get('samples') === 'off';
  if (isRefused) {
    await settle(keyValues);
  }
  return !isRefused;
}

/** Stocks the open library with the sample comics, and draws nothing itself. */
export function FirstVisit() {
  const launched = useLaunched();
  useEffect(() => {
    import('./stock')
      .then(async ({ stock }) => {
        await stock(launched);
        await settle(launched.services.platform.keyValues);
        launched.imports.markReviewed();
      })
      .catch(toastFailure('Could not add the sample comics'));
  }, [launched]);
  return null;
}
