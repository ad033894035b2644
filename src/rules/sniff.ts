import type { Format } from './comic';
import { UnreadableFile } from './faults';

const SIGNATURES: [string, Format][] = [
  ['%PDF', 'pdf'],
  ['PK', 'cbz'],
  ['Rar!', 'cbr'],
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
