/**
 * Half a RAR lists as a shorter comic, so its end block is looked for. RAR5
 * always has one. A RAR4 without one may just come from an old tool.
 */
export type Wholeness = 'whole' | 'cut' | 'unsure';

const RAR4_END = [0xc4, 0x3d, 0x7b, 0x00, 0x40, 0x07, 0x00];
const RAR5_ENDS = [
  [0x1d, 0x77, 0x56, 0x51, 0x03, 0x05, 0x04, 0x00],
  [0x19, 0xb2, 0x3a, 0x35, 0x03, 0x05, 0x00, 0x00],
];
const VERSION_BYTE = 6;
const MAX_PADDING = 128 * 1024;

export const RAR_HEAD_LENGTH = VERSION_BYTE + 1;

/** Takes the file's start, its last chunk, and the chunk before that one. */
export function wholenessOfRar(
  head: Uint8Array,
  last: ArrayLike<number> = [],
  before: ArrayLike<number> = [],
): Wholeness {
  const isRar5 = head[VERSION_BYTE] === 1;
  const blocks = isRar5 ? RAR5_ENDS : [RAR4_END];
  const byteAt = (at: number) =>
    at < 0 ? before[before.length + at] : last[at];
  for (let at = last.length; at >= last.length - MAX_PADDING; at -= 1) {
    if (
      blocks.some(block => block.every((byte, n) => byte === byteAt(at + n)))
    ) {
      return 'whole';
    }
  }
  return isRar5 ? 'cut' : 'unsure';
}
