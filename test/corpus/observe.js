/**
 * Imports the file in a file input and reads every page of it. This runs in
 * the workbench page, so it can use nothing from outside itself.
 */
async function observe(input) {
  const { createPageSource, imports, openComic, pickedFile, services } =
    await window.workbench;
  const { archives, files } = services.platform;
  const load = async uri => (await fetch(uri)).blob();

  async function sha256(blob) {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await blob.arrayBuffer(),
    );
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  }

  /** How far the lightest pixel is from the darkest, from 0 to 255. */
  async function contrastOf(blob) {
    const side = 256;
    const bitmap = await createImageBitmap(blob);
    const context = new OffscreenCanvas(side, side).getContext('2d');
    context.imageSmoothingQuality = 'high';
    // The edge is left off: a blank page may still have a line along it.
    context.drawImage(bitmap, -2, -2, side + 4, side + 4);
    bitmap.close();
    const { data } = context.getImageData(0, 0, side, side);
    const greens = data.filter((_, at) => at % 4 === 1).sort();
    return greens.at(-1) - greens[0];
  }

  const [job] = await imports.add([pickedFile(input.files[0])]);
  if (job.state === 'failed') {
    return { job };
  }
  const opened = await openComic(services, job.comicId);
  const { comic } = opened;
  const stored = path => `${files.documentsFolder}/${path}`;
  const imageOf = createPageSource(services, opened);

  async function describe({ width, height, slices }) {
    const blob = await load(slices[0].uri);
    return {
      size: [width, height],
      contrast: await contrastOf(blob),
      sha256: slices.length === 1 ? await sha256(blob) : undefined,
    };
  }

  /** A page that is sliced, or is no image, is never handed out whole. */
  async function hashEntry(entry) {
    const path = await services.pageCache.obtain(
      `${comic.id}/${entry.index}.entry`,
      target =>
        archives[comic.format].extract(
          stored(comic.filePath),
          entry,
          target,
          Infinity,
        ),
    );
    return sha256(await load(files.uri(path)));
  }

  const pages = [];
  for (let index = 0; index < comic.pageCount; index += 1) {
    const page = await imageOf(index)
      .then(describe)
      .catch(error => ({ error: error.message }));
    if (comic.format !== 'pdf') {
      page.sha256 ??= await hashEntry(comic.entries[index]);
    }
    pages.push(page);
  }
  return {
    job,
    comic,
    pages,
    hasCover: await files.exists(stored(comic.coverPath)),
  };
}

module.exports = { observe };
