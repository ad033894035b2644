import type { ByteReader, FileStore } from '../platform/files';

export async function withReader<T>(
  files: FileStore,
  path: string,
  work: (reader: ByteReader) => Promise<T>,
): Promise<T> {
  const reader = await files.open(path);
  try {
    return await work(reader);
  } finally {
    reader.close();
  }
}

export function readStart(
  files: FileStore,
  path: string,
  length: number,
): Promise<Uint8Array> {
  return withReader(files, path, reader => reader.read(length));
}
