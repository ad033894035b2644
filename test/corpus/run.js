const fs = require('node:fs');
const path = require('node:path');
const { startPreview } = require('../support/preview');
const { Tablet } = require('../support/tablet');
const { isAllowedRefusal, mismatchesOf } = require('./compare');
const { observe } = require('./observe');

async function checkFile(tablet, folder, listed) {
  const input = tablet.page.locator('input[type=file]');
  await input.setInputFiles(path.join(folder, listed.file));
  const seen = await input.evaluate(observe);
  if (isAllowedRefusal(listed, seen)) {
    console.log(
      `note  ${listed.file}: refused, as it may be. ${seen.job.cause}`,
    );
    return [];
  }
  return mismatchesOf(listed, seen);
}

/** Imports each file of a folder's manifest.json. True if every answer is right. */
async function checkCorpus(folder) {
  if (!folder) {
    throw new Error('Usage: npm run test:corpus -- DIR');
  }
  const manifest = JSON.parse(
    fs.readFileSync(path.join(folder, 'manifest.json')),
  );
  const preview = await startPreview();
  const tablet = new Tablet(preview.origin);
  let rightCount = 0;
  try {
    await tablet.start('/workbench.html');
    for (const listed of manifest) {
      const mismatches = await checkFile(tablet, folder, listed).catch(error =>
        error.message.split('\n', 1),
      );
      mismatches.push(...tablet.faults.splice(0));
      mismatches.forEach(line => console.log(`WRONG ${listed.file}: ${line}`));
      rightCount += mismatches.length === 0 ? 1 : 0;
    }
  } finally {
    await tablet.discard();
    await preview.close();
  }
  console.log(`${rightCount} of ${manifest.length} files match the manifest.`);
  return rightCount > 0 && rightCount === manifest.length;
}

checkCorpus(process.argv[2])
  .catch(error => console.error(error.message))
  .then(isRight => {
    process.exitCode = isRight ? 0 : 1;
  });
