import type * as Fs from '@dr.pogodin/react-native-fs';
import type * as Zip from 'react-native-zip-archive';
import { type Fault, messageOf, UnreadableFile } from '../../rules/faults';
import { createSerial, ignore } from '../../services/tasks';
import type { ArchiveEntry, ArchiveReader, EntryRef } from '../archive';
import type { FileStore } from '../files';
import type { System } from './system';

interface Directory {
  charset: string;
  /** By `selector`. */
  entries: Map<string, ArchiveEntry>;
}

/** Android quotes the name of an errno, such as ENOSPC. */
const STORAGE_FAILURE = /\bE[A-Z]+ \(|failed to write|(not|to) create /;

const FAULTS: [RegExp, Fault][] = [
  [/compression method|failed to open file in zip/i, 'compression'],
  [/split file/i, 'split'],
];

/** The library finds an entry by name, and takes either slash for the other. */
const selector = (name: string) => name.replaceAll('\\', '/');

/** Each system lays an entry's name out as folders in its own way. */
async function onlyFileUnder(
  files: FileStore,
  folder: string,
): Promise<{ path: string; size: number }> {
  const [item] = await files.list(folder);
  if (!item) {
    throw new UnreadableFile('damaged');
  }
  const path = `${folder}/${item.name}`;
  return item.isFolder ? onlyFileUnder(files, path) : { path, size: item.size };
}

export function createZipReader(
  system: System,
  zip: Pick<typeof Zip, 'listContents' | 'unzip'>,
  fs: Pick<typeof Fs, 'setReadable' | 'touch'>,
  files: FileStore,
): ArchiveReader {
  const inTurn = createSerial();
  const directories = new Map<string, Directory>();

  /** The codes mislead: iOS calls a truncated archive "not found". */
  const translating = (archive: string) => async (error: unknown) => {
    const message = messageOf(error);
    if (STORAGE_FAILURE.test(message) || !(await files.exists(archive))) {
      throw error;
    }
    const known = FAULTS.find(([wording]) => wording.test(message));
    throw new UnreadableFile(known?.[1] ?? 'damaged');
  };

  async function readDirectory(
    archive: string,
    charset: string,
  ): Promise<Directory> {
    const listed = await zip
      .listContents(archive, charset)
      .catch(translating(archive));
    // Read as UTF-8, names in a legacy encoding collapse into one on Android.
    // Latin-1 keeps them apart, but would make long UTF-8 names too long.
    if (
      system === 'android' &&
      charset === 'UTF-8' &&
      listed.some(entry => entry.path.includes('\uFFFD'))
    ) {
      return readDirectory(archive, 'ISO-8859-1');
    }

    const entries = new Map<string, ArchiveEntry>();
    listed.forEach(({ path: name, size, isDirectory, isEncrypted }, index) => {
      // Of entries that share a name, iOS can give only the last, and Android
      // only the first.
      if (system === 'ios' || !entries.has(selector(name))) {
        const entry = { index, name, size, isFolder: isDirectory, isEncrypted };
        entries.set(selector(name), entry);
      }
    });
    return { charset, entries };
  }

  async function directoryOf(archive: string) {
    const directory =
      directories.get(archive) ?? (await readDirectory(archive, 'UTF-8'));
    directories.set(archive, directory);
    return directory;
  }

  async function extract(
    archive: string,
    { name }: EntryRef,
    target: string,
    maxBytes: number,
  ) {
    const { charset, entries } = await directoryOf(archive);
    const entry = entries.get(selector(name));
    if (!entry || entry.isEncrypted) {
      throw new UnreadableFile(entry ? 'locked-archive' : 'damaged');
    }
    if (entry.size > maxBytes) {
      throw new UnreadableFile('page-too-large');
    }

    // The library names its output after the entry.
    const folder = `${target}.unzip`;
    try {
      await files.makeFolder(folder);
      await zip
        .unzip(archive, folder, { entries: [name], charset })
        .catch(translating(archive));
      const { path, size } = await onlyFileUnder(files, folder);
      if (size > maxBytes) {
        throw new UnreadableFile('page-too-large');
      }
      // On iOS the library does not notice if its last write fails.
      if (size < entry.size) {
        throw new Error('Only part of the page was written to storage.');
      }
      await files.move(path, target);
    } finally {
      await files.remove(folder).catch(ignore);
    }
    // Android applies the entry's mode, which may forbid reading, and its
    // date, which would make a new page the first to leave the cache.
    if (system === 'android') {
      await fs.setReadable(target, true, true);
      await fs.touch(target, new Date());
    }
  }

  return {
    list: archive =>
      inTurn(async () => {
        const { entries } = await directoryOf(archive);
        return {
          entries: [...entries.values()].sort((a, b) => a.index - b.index),
          isSolid: false,
        };
      }),
    extract: (...job) => inTurn(() => extract(...job)),
    close: archive =>
      inTurn(async () => {
        directories.delete(archive);
      }),
  };
}
