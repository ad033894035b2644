import type { ByteReader } from '../../src/platform/files';

/** By slices: a read from a blob's byte stream now and then never ends. */
export function readerOf(blob: Blob): ByteReader {
  let position = 0;
  return {
    async read(length, spent) {
      (spent?.buffer as ArrayBuffer | undefined)?.transfer(0);
      position += length;
      return new Uint8Array(
        await blob.slice(position - length, position).arrayBuffer(),
      );
    },
    close() {},
  };
}
