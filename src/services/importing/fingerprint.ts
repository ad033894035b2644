import type { PlatformServices } from '../../platform';
import type { Format } from '../../rules/comic';
import { MEGABYTE } from '../../rules/limits';
import { type Wholeness, wholenessOfRar } from '../../rules/rarEnding';
import { sniffFormat } from '../../rules/sniff';
import { withReader } from '../fileReading';

export interface Fingerprint {
  format: Format;
  contentHash: string;
  wholeness: Wholeness;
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
    const first = await reader.read(MEGABYTE);
    const format = sniffFormat(first);
    const hash = await platform.createSha256();
    let tail: [Uint8Array, Uint8Array] = [new Uint8Array(), new Uint8Array()];
    let bytes = 0;
    let pausedAt = Date.now();
    for (
      let chunk = first;
      chunk.length > 0;
      chunk = await reader.read(MEGABYTE)
    ) {
      hash.update(chunk);
      bytes += chunk.length;
      tail = [tail[1], chunk];
      if (Math.abs(Date.now() - pausedAt) >= WORK_MS) {
        onProgress(bytes);
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        pausedAt = Date.now();
      }
    }
    return {
      format,
      contentHash: hash.digest(),
      wholeness: format === 'cbr' ? wholenessOfRar(first, tail) : 'whole',
    };
  });
}
