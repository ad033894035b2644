import type { Format } from './comic';
import { UnreadableFile } from './faults';

export const SIGNATURE_LENGTH = 4;

const SIGNATURES: [string, Format][] = [
  ['%PDF', 'pdf'],
  ['PK', 'cbz'],
  ['Rar!', 'cbr'],
];

/** The format that a file's first bytes show, whatever its name says. */
export function sniffFormat(firstBytes: Uint8Array): Format {
  const head = String.fromCharCode(...firstBytes.subarray(0, SIGNATURE_LENGTH));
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
