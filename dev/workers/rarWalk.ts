import type { ArchiveEntry } from '../../src/platform/archive';
import { type Fault, UnreadableFile } from '../../src/rules/faults';

interface State {
  errCode: number;
}

/** UnRAR's library interface, as node-unrar-js compiles it to WebAssembly. */
export interface Unrar {
  HEAPU8: Uint8Array;
  /** Answers its file calls. There is one, so only one walk may be open. */
  extractor: object;
  RarArchive: new () => {
    open(
      name: string,
      password: string,
      listOnly: boolean,
    ): { state: State; flags: number };
    getFileHeader(): {
      state: State;
      flags: number;
      name: string;
      unpSize: number;
    };
    readFile(skip: boolean): State;
    delete(): void;
  };
}

type Append = (bytes: Uint8Array) => void;

// These numbers are UnRAR's own, from its dll.hpp.
const ARCHIVE_FLAGS = { volume: 0x01, solid: 0x08 };
const ENTRY_FLAGS = { encrypted: 0x04, folder: 0x20 };
const END_OF_ARCHIVE = 10;
const FAULTS: Record<number, Fault> = {
  14: 'compression',
  22: 'locked-archive',
  24: 'locked-archive',
};

const NAME = 'comic.rar';
const INPUT = 1;
const OUTPUT = 2;

// eslint-disable-next-line no-bitwise
const has = (flags: number, flag: number) => (flags & flag) !== 0;

function check({ errCode }: State) {
  if (errCode !== 0) {
    throw new UnreadableFile(FAULTS[errCode] ?? 'damaged');
  }
}

/** UnRAR's file calls over a stored file, so the archive is never in memory. */
function fileCalls(
  unrar: Unrar,
  input: FileSystemSyncAccessHandle,
  append: Append,
) {
  const memory = (address: number, length: number) =>
    unrar.HEAPU8.subarray(address, address + length);
  let position = 0;
  return {
    open: (name: string) => (name === NAME ? INPUT : 0),
    create: () => OUTPUT,
    close() {},
    tell: () => position,
    seek(file: number, offset: number, from: 'SET' | 'CUR' | 'END') {
      if (file === INPUT) {
        position =
          offset + { SET: 0, CUR: position, END: input.getSize() }[from];
      }
      return true;
    },
    read(_file: number, address: number, length: number) {
      // A damaged header can send UnRAR anywhere.
      const isInside = position >= 0 && position < input.getSize();
      const count = isInside
        ? input.read(memory(address, length), { at: position })
        : 0;
      position += count;
      return count;
    },
    write(_file: number, address: number, length: number) {
      // An error thrown through UnRAR would skip its own tidying.
      try {
        append(memory(address, length));
        return true;
      } catch {
        return false;
      }
    },
  };
}

/** One pass over an archive's entries. It holds memory until it is ended. */
export function startWalk(
  unrar: Unrar,
  input: FileSystemSyncAccessHandle,
  purpose: 'list' | 'extract',
) {
  let output: Append | undefined;
  let nextIndex = 0;
  unrar.extractor = fileCalls(unrar, input, bytes => output?.(bytes));
  const archive = new unrar.RarArchive();
  const opened = archive.open(NAME, '', purpose === 'list');
  return {
    isSolid: has(opened.flags, ARCHIVE_FLAGS.solid),
    nextIndex: () => nextIndex,
    /** Passes one entry, unpacking it if given somewhere to. Null at the end. */
    step(append?: Append): ArchiveEntry | null {
      check(opened.state);
      if (has(opened.flags, ARCHIVE_FLAGS.volume)) {
        throw new UnreadableFile('split');
      }
      const { state, name, unpSize, flags } = archive.getFileHeader();
      if (state.errCode === END_OF_ARCHIVE) {
        return null;
      }
      check(state);
      output = append;
      check(archive.readFile(!append));
      return {
        index: nextIndex++,
        name,
        size: unpSize,
        isFolder: has(flags, ENTRY_FLAGS.folder),
        isEncrypted: has(flags, ENTRY_FLAGS.encrypted),
      };
    },
    end: () => archive.delete(),
  };
}

export type Walk = ReturnType<typeof startWalk>;
