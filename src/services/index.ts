import type { PlatformServices } from '../platform';
import { type Database, openDatabase } from './database/database';
import { createPageCache, type PageCache } from './pageCache';
import {
  createProgressWriter,
  type ProgressWriter,
} from './reading/progressWriter';
import { clearLeftovers } from './removal';
import { createSerial, ignore, type Serial } from './tasks';

export interface Services {
  platform: PlatformServices;
  db: Database;
  pageCache: PageCache;
  progress: ProgressWriter;
  /** Runs work that decodes a whole image, which can take 100 MB, in turn. */
  decoding: Serial;
  /** Settles once launch has cleared what an interruption left behind. */
  tidied: Promise<void>;
}

/** Rejects, with every file left alone, if the database cannot be used. */
export async function startServices(
  platform: PlatformServices,
): Promise<Services> {
  const db = await openDatabase(await platform.openDatabase());
  const storage = { platform, db, pageCache: createPageCache(platform) };
  return {
    ...storage,
    progress: createProgressWriter(db, platform.now),
    decoding: createSerial(),
    tidied: clearLeftovers(storage).catch(ignore),
  };
}
