const { isDeepStrictEqual } = require('node:util');

const REFUSAL = 'Unsupported or damaged file';
const OUTCOMES = {
  imported: 'added',
  locked: 'This PDF is locked',
  unsupported: REFUSAL,
  'no-images': REFUSAL,
};
const FORMATS = { zip: 'cbz', rar4: 'cbr', rar5: 'cbr', pdf: 'pdf' };
/** What a refusal's second line must say, by the file's outcome or trait. */
const CAUSES = {
  'no-images': 'no images',
  encrypted: 'password',
  'multi-volume': 'split archive',
};
const DETAILS = {
  Series: 'series',
  Number: 'issueNumber',
  Year: 'year',
  Publisher: 'publisher',
};
const LEAST_CONTRAST = 32;

const differs = (what, found, wanted) =>
  !isDeepStrictEqual(found, wanted) &&
  `${what} is ${JSON.stringify(found)}, not ${JSON.stringify(wanted)}`;

function* checkPdf({ expect }, pages) {
  for (const [index, points] of expect.pageSizesPt.entries()) {
    const { size, contrast, error } = pages[index];
    const page = `page ${index + 1}`;
    if (error) {
      yield `${page} fails: ${error}`;
      continue;
    }
    const scale = Math.max(...size) / Math.max(...points);
    yield points.some((side, at) => Math.abs(side * scale - size[at]) > 1) &&
      `${page} is ${size.join(' × ')} px, not the shape of ${points.join(
        ' × ',
      )} pt`;
    yield contrast < LEAST_CONTRAST && `${page} is blank`;
  }
}

function* checkArchive({ expect, alternative }, pages) {
  const inOrder = list => (alternative ? list.sort() : list);
  const found = inOrder(pages.map(({ sha256, size = null }) => [sha256, size]));
  const wanted = inOrder(
    expect.pageSha256.map((sha256, at) => [sha256, expect.pageSizesPx[at]]),
  );
  for (const [index, [sha256, size]] of wanted.entries()) {
    yield differs(`page ${index + 1}'s hash`, found[index][0], sha256);
    yield differs(`page ${index + 1}'s size`, found[index][1], size);
  }
}

function* checkImport(listed, { comic, pages, hasCover }) {
  const { container, expect } = listed;
  yield differs('the format', comic.format, FORMATS[container]);
  yield !hasCover && !pages[0].error && 'the cover is missing';
  for (const [element, field] of Object.entries(DETAILS)) {
    const wanted = expect.comicInfo?.[element];
    yield wanted && differs(field, String(comic[field]), wanted);
  }
  const miscount = differs('the page count', comic.pageCount, expect.pageCount);
  const checkPages = container === 'pdf' ? checkPdf : checkArchive;
  yield* miscount ? [miscount] : checkPages(listed, pages);
}

function* checkRefusal({ expect, traits }, { job }) {
  for (const kind of [expect.outcome, ...traits]) {
    yield kind in CAUSES &&
      !job.cause.includes(CAUSES[kind]) &&
      `the cause "${job.cause}" does not say "${CAUSES[kind]}"`;
  }
}

const isAllowedRefusal = (listed, { job }) =>
  Boolean(listed.mayBeRefused) && job.error === REFUSAL;

/** Each way in which what was seen differs from a file's entry in the manifest. */
function mismatchesOf(listed, seen) {
  const { error, outcome, cause } = seen.job;
  const wrong = differs(
    'the outcome',
    error ?? outcome,
    OUTCOMES[listed.expect.outcome],
  );
  if (wrong) {
    return [cause ? `${wrong}: ${cause}` : wrong];
  }
  return [...(error ? checkRefusal : checkImport)(listed, seen)].filter(
    Boolean,
  );
}

module.exports = { isAllowedRefusal, mismatchesOf };
