import { type ReactNode, useEffect, useState } from 'react';
import { BlankArea } from '../../components/common/Blank';
import { Screen } from '../../components/common/Screen';
import { toastFailure } from '../../components/common/Toasts';
import { Button } from '../../components/ui/Button';
import { LaunchedContext } from '../../contexts/launched';
import type { PlatformServices } from '../../platform';
import { messageOf } from '../../rules/faults';
import { NewerLibrary } from '../../services/database/migrations';
import { launch, type Launched } from '../../stores';

const running = new WeakMap<PlatformServices, Promise<Launched>>();

/**
 * Android mounts the app again after a change of font size or language. A
 * second launch would take a running import's files for leftovers.
 */
function launchOnce(platform: PlatformServices): Promise<Launched> {
  const launching = running.get(platform) ?? launch(platform);
  running.set(platform, launching);
  launching.catch(() => running.delete(platform));
  return launching;
}

/** Shows its children once the library is open, or says why it will not open. */
export function LaunchGate({
  platform,
  children,
}: {
  platform: PlatformServices;
  children: ReactNode;
}) {
  const [outcome, setOutcome] = useState<{
    launched?: Launched;
    error?: unknown;
  }>();

  useEffect(() => {
    if (outcome) {
      return outcome.launched?.services.progress.onFailure(
        toastFailure('Your place is not saved yet, and will be tried again'),
      );
    }
    launchOnce(platform).then(
      launched => setOutcome({ launched }),
      error => setOutcome({ error }),
    );
  }, [outcome, platform]);

  if (outcome?.launched) {
    return (
      <LaunchedContext value={outcome.launched}>{children}</LaunchedContext>
    );
  }
  const isNewer = outcome?.error instanceof NewerLibrary;
  return (
    <Screen>
      {outcome && (
        <BlankArea
          icon={isNewer ? 'arrow-up-circle-outline' : 'warning-outline'}
          title={
            isNewer
              ? 'Update Panelloft to open this library'
              : 'The library could not be opened'
          }
          message={`Nothing in it has been changed or removed. ${messageOf(
            outcome.error,
          )}`}
        >
          {!isNewer && (
            <Button
              label="Try again"
              kind="accent"
              onPress={() => setOutcome(undefined)}
            />
          )}
        </BlankArea>
      )}
    </Screen>
  );
}
