import type { PlatformServices } from '../platform';
import { APP_CHOICES, READER_CHOICES } from '../rules/settings';
import { startServices } from '../services';
import { createCoverRepair } from '../services/covers';
import { createStandby } from '../services/reading/standby';
import { createImportQueue } from './importQueue';
import { createLibraryStore } from './library';
import { loadSettings } from './settings';
import { createSheetTurns } from './sheetTurns';

/** Opens the library and builds everything that the screens share. */
export async function launch(platform: PlatformServices) {
  const [services, appSettings, readerSettings] = await Promise.all([
    startServices(platform),
    loadSettings(platform.keyValues, 'appSettings', APP_CHOICES),
    loadSettings(platform.keyValues, 'readerSettings', READER_CHOICES),
  ]);
  return {
    services,
    appSettings,
    readerSettings,
    library: createLibraryStore(appSettings),
    imports: createImportQueue(services),
    repairCover: createCoverRepair(services),
    standby: createStandby(services),
    sheetTurns: createSheetTurns(),
  };
}

export type Launched = Awaited<ReturnType<typeof launch>>;
