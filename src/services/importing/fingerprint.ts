import type { PlatformServices } from '../../platform';
import type { ComicFile } from '../../rules/comic';
import { MEGABYTE } from '../../rules/limits';
import {
  RAR_HEAD_LENGTH,
  type Wholeness,
  wholenessOfRar,
} from '../../rules/rarEnding';
import { withReader } from '../fileReading';
import { inDocuments } from '../paths';
import { createBreather } from '../tasks';

export interface Fingerprint {
  contentHash: string;
  wholeness: Wholeness;
}

/** Reads a file through once, a megabyte at a time. */
export function fingerprint(
  platform: PlatformServices,
  file: ComicFile,
  onProgress: (bytes: number) => void,
): Promise<Fingerprint> {
  const { files } = platform;
  return withReader(files, inDocuments(files, file.filePath), async reader => {
    const hash = await platform.createSha256();
    const breathe = createBreather();
    let chunk = await reader.read(MEGABYTE);
    const head = chunk.slice(0, RAR_HEAD_LENGTH);
    const tail: Uint8Array[] = [];
    let bytes = 0;
    while (chunk.length > 0) {
      tail.unshift(chunk);
      const [spent] = tail.splice(2);
      const next = reader.read(MEGABYTE, spent);
      hash.update(chunk);
      bytes += chunk.length;
      onProgress(bytes);
      chunk = await next;
      await breathe();
    }
    return {
      contentHash: hash.digest(),
      wholeness:
        file.format === 'cbr' ? wholenessOfRar(head, ...tail) : 'whole',
    };
  });
}
