import type { Format } from './comic';
import { UnreadableFile } from './faults';

const SIGNATURES: [string, Format][] = [
  ['%PDF', 'pdf'],
  ['PK', 'cbz'],
  ['Rar!', 'cbr'],
];

const RAR_END_BLOCKS = [
  '\xc4\x3d\x7b\x00\x40\x07\x00',
  '\x1d\x77\x56\x51\x03\x05\x04\x00',
];

const latin1 = (bytes: Uint8Array) => String.fromCharCode(...bytes);

/** The format that a file's first bytes show, whatever its name says. */
export function sniffFormat(firstBytes: Uint8Array): Format {
  const head = latin1(firstBytes.subarray(0, 4));
  const match = SIGNATURES.find(([signature]) => head.startsWith(signature));
  if (match) {
    return match[1];
  }
  if (head === '') {
    throw new UnreadableFile('empty');
  }
  throw new UnreadableFile(
    head === '7z\xbc\xaf' ? 'seven-zip' : 'unknown-type',
  );
}

/** Whether a file closes with the end block of RAR4 or RAR5. */
export function hasRarEnding(lastBytes: Uint8Array): boolean {
  const tail = latin1(lastBytes.subarray(-8));
  return RAR_END_BLOCKS.some(block => tail.endsWith(block));
}
