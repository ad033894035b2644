const WORDS = [
  'Amber',
  'Brass',
  'Cinder',
  'Delta',
  'Échos',
  'Fathom',
  'Garnet',
  'Hollow',
  'Iron',
  'Juniper',
  'Kestrel',
  'Lantern',
  'Meridian',
  'Nomad',
  'Orbit',
  'Paper',
  'Quartz',
  'River',
  'Signal',
  'Tundra',
];

/** Runs in the page, on the workbench. */
async function multiply({ total, words }) {
  const { services, insertComic } = await window.workbench;
  const originals = await services.db.read('SELECT * FROM Comic');
  const HOUR = 3600000;
  const statements = [];
  for (let n = originals.length; n < total; n += 1) {
    const original = originals[n % originals.length];
    const [run, issue] = [Math.floor(n / 25), (n % 25) + 1];
    const series = `${words[(run * 7) % 20]} ${
      words[Math.floor(run / 20) % 20]
    } ${Math.floor(run / 400) + 1}`;
    const readTo = run % 3 === 0 ? 0 : (run * 5) % 24;
    const isFinished = issue <= readTo;
    const isReading = issue === readTo + 1 && run % 2 === 1;
    const readAt =
      isFinished || isReading
        ? Date.now() - (run * 30 - issue + 30) * HOUR
        : null;
    const comic = {
      ...original,
      importOrder: null,
      id: `copy-${n}`,
      contentHash: `copy-${n}`,
      title: `${series} #${issue}`,
      series,
      issueNumber: `${issue}`,
      year: n % 9 ? 1960 + ((n * 13) % 65) : null,
      publisher: `${words[run % 20]} Press`,
      summary: words.join(' ').repeat(2),
      fileSizeBytes: 1e7 + ((n * 7919) % 1e5) * 900,
      isFavorite: n % 5 === 0,
      status:
        (isFinished && 'finished') || (isReading && 'reading') || 'unread',
      currentPage: Number(isReading),
      lastReadAt: readAt,
      finishedAt: isFinished ? readAt : null,
      addedAt: Date.now() - ((total - n) * HOUR) / 2,
    };
    statements.push(insertComic(comic), {
      sql: `INSERT INTO Page SELECT ?, "index", entryIndex, entryName, NULL FROM Page WHERE comicId = ?`,
      params: [comic.id, original.id],
    });
  }
  while (statements.length > 0) {
    await services.db.write(...statements.splice(0, 2000));
  }
}

/**
 * Grows the library to `total` comics in series of 25: a fifth are favorites
 * and about a third are finished. The new rows share the files of those there.
 */
async function growLibrary(tablet, total) {
  await tablet.page.goto('/workbench.html');
  await tablet.page.evaluate(multiply, { total, words: WORDS });
  await tablet.page.goto('/?samples=off');
}

module.exports = { growLibrary };
