import type { PlatformServices } from '../../platform';
import type { Format } from '../../rules/comic';
import { MEGABYTE } from '../../rules/limits';
import { hasRarEnding, sniffFormat } from '../../rules/sniff';
import { withReader } from '../fileReading';

export interface Fingerprint {
  format: Format;
  contentHash: string;
  /** A RAR without its end block: written by an old tool, or half a download. */
  mayBeCutShort: boolean;
}

/** Hashing holds the JavaScript thread, so it pauses this often for touches. */
const WORK_MS = 8;

/** Sniffs and hashes a file in one pass, a megabyte at a time. */
export function fingerprint(
  platform: PlatformServices,
  path: string,
  onProgress: (bytes: number) => void,
): Promise<Fingerprint> {
  return withReader(platform.files, path, async reader => {
    let chunk = await reader.read(MEGABYTE);
    const format = sniffFormat(chunk);
    const hash = await platform.createSha256();
    let lastChunk = chunk;
    let bytes = 0;
    let pausedAt = Date.now();
    while (chunk.length > 0) {
      hash.update(chunk);
      bytes += chunk.length;
      if (Math.abs(Date.now() - pausedAt) >= WORK_MS) {
        onProgress(bytes);
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        pausedAt = Date.now();
      }
      lastChunk = chunk;
      chunk = await reader.read(MEGABYTE);
    }
    return {
      format,
      contentHash: hash.digest(),
      mayBeCutShort: format === 'cbr' && !hasRarEnding(lastChunk),
    };
  });
}
