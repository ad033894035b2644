import type { Rar } from '../../../modules/rar/src/Rar.nitro';
import { type Fault, messageOf, UnreadableFile } from '../../rules/faults';
import { MAX_ENTRIES, MEGABYTE } from '../../rules/limits';
import { createSerial } from '../../services/tasks';
import type { ArchiveReader } from '../archive';

/** UnRAR keeps the dictionary in memory, and RAR5 allows 64 GB. */
const MAX_DICTIONARY_BYTES = 256 * MEGABYTE;

const FAULTS: Record<string, Fault> = {
  locked: 'locked-archive',
  split: 'split',
  'too-large': 'page-too-large',
  'large-dictionary': 'large-dictionary',
  'unknown-method': 'compression',
  damaged: 'damaged',
};

const TABLET_FAILURES: Record<string, string> = {
  missing: 'The stored file could not be opened.',
  'cannot-write': 'The page could not be written to storage.',
  'no-memory': 'There is not enough memory to unpack the page.',
};

function translate(error: unknown): never {
  const reason = /\brar:([a-z-]+)/.exec(messageOf(error))?.[1] ?? '';
  const fault = FAULTS[reason];
  throw fault
    ? new UnreadableFile(fault)
    : new Error(TABLET_FAILURES[reason] ?? messageOf(error));
}

export function createRarReader(rar: Rar): ArchiveReader {
  // Calls that waited on UnRAR's lock would use up threads that SQLite shares.
  const inTurn = createSerial();
  return {
    async list(archive) {
      // One entry past the limit is enough to refuse the archive.
      const { entries, isSolid } = await inTurn(() =>
        rar.list(archive, MAX_ENTRIES + 1, MAX_DICTIONARY_BYTES),
      ).catch(translate);
      return {
        entries: entries.map((entry, index) => ({ ...entry, index })),
        isSolid,
      };
    },
    extract: (archive, { index }, target, maxBytes) =>
      inTurn(() =>
        rar.extract(archive, index, target, maxBytes, MAX_DICTIONARY_BYTES),
      ).catch(translate),
    close: archive => inTurn(() => rar.close(archive)),
  };
}
