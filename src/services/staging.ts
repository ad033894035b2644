import type { Services } from '.';
import { folderOf, inDocuments, STAGING_FOLDER } from './paths';
import { ignore } from './tasks';

/** Lends a free path in staging, and removes whatever is left there. */
export async function withStagedPath<T>(
  { platform, tidied }: Services,
  work: (path: string) => Promise<T>,
): Promise<T> {
  const { files } = platform;
  const folder = inDocuments(files, STAGING_FOLDER);
  const path = `${folder}/${platform.newId()}.tmp`;
  await tidied;
  await files.makeFolder(folder);
  try {
    return await work(path);
  } finally {
    await files.remove(path).catch(ignore);
  }
}

/** Moves a finished file to its place in the documents folder. */
export async function moveIntoLibrary(
  { platform: { files } }: Services,
  staged: string,
  path: string,
): Promise<void> {
  const target = inDocuments(files, path);
  await files.makeFolder(folderOf(target));
  await files.move(staged, target);
}
