const { createPdfRenderer } = require('../../src/platform/device/pdf');
const { failureOf } = require('./failureOf');
const { fakePdfLibrary } = require('./fakes/pdf');
const { SYSTEMS, setUpStorage } = require('./fakes/storage');

describe.each(SYSTEMS)('PDF on %s', system => {
  const storage = setUpStorage(system);

  function openPdf(content) {
    const renderer = createPdfRenderer(
      fakePdfLibrary(system, storage),
      storage.files,
    );
    const path = storage.write('Documents/comic.pdf', content);
    let renders = 0;
    return {
      path,
      count: () => renderer.countPages(path),
      close: () => renderer.close(path),
      async render(index) {
        const target = `Caches/${renders++}.tmp`;
        await renderer.renderPage(
          path,
          index,
          900,
          `${storage.root}/${target}`,
        );
        return storage.read(target);
      },
    };
  }

  test('calls made at once take turns, closing included', async () => {
    const pdf = openPdf('one two');
    expect(
      await Promise.all([
        pdf.render(1),
        pdf.close(),
        pdf.count(),
        pdf.render(0),
      ]),
    ).toEqual(['two at 900', undefined, 2, 'one at 900']);
    expect(storage.namesIn('tmp')).toEqual([]);
  });

  test('the same page can be rendered again', async () => {
    const pdf = openPdf('one');
    await pdf.render(0);
    expect(await pdf.render(0)).toBe('one at 900');
  });

  test('locked and damaged documents are told apart', async () => {
    expect(await failureOf(openPdf('locked').count())).toBe('locked-pdf');
    expect(await failureOf(openPdf('locked').render(0))).toBe('locked-pdf');
    expect(await failureOf(openPdf('damaged').count())).toBe('damaged');
  });

  test('a broken page does not stop the next', async () => {
    const pdf = openPdf('one broken three');
    expect(await failureOf(pdf.render(1))).toBe('damaged');
    expect(await pdf.render(2)).toBe('three at 900');
  });

  test('a full disk and a missing file are not faults of the document', async () => {
    const pdf = openPdf('one full');
    const passedOn = { code: 'INTERNAL_ERROR' };
    await expect(pdf.render(1)).rejects.toMatchObject(passedOn);
    await storage.files.remove(pdf.path);
    await expect(pdf.count()).rejects.toMatchObject(passedOn);
  });
});
