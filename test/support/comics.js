const { Buffer } = require('node:buffer');
const fs = require('node:fs');
const path = require('node:path');
const { zipSync } = require('fflate');
const { PNG } = require('pngjs');

/** Each page is one flat colour, so a pixel tells which page is on screen. */
const colorOfPage = number => [
  (number * 10) % 250,
  200 - 20 * Math.floor(number / 25),
  120,
];

/** `colorAt` takes how far down the image a row is, from 0 to 1. */
function png([width, height], colorAt) {
  const data = Buffer.alloc(width * height * 3);
  for (let row = 0; row < height; row += 1) {
    data.fill(
      Buffer.from(colorAt(row / height)),
      row * width * 3,
      (row + 1) * width * 3,
    );
  }
  return PNG.sync.write(
    { width, height, data },
    {
      colorType: 2,
      inputColorType: 2,
      inputHasAlpha: false,
      filterType: 0,
      deflateLevel: 1,
      deflateStrategy: 0,
    },
  );
}

const pageImage = (number, size = [40, 60]) =>
  png(size, () => colorOfPage(number));

/** A file as a picker gives it. */
const file = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

function zip(name, entries) {
  const contents = Object.entries(entries).map(([entry, content]) => [
    entry,
    new Uint8Array(Buffer.from(content)),
  ]);
  return file(
    name,
    zipSync(Object.fromEntries(contents), { level: 1, mtime: '2020-01-02' }),
  );
}

const numbers = count => Array.from({ length: count }, (_, index) => index + 1);

/** `sizes` gives some pages, by number, a size of their own. */
function cbz(name, pageCount = 20, { sizes = {}, extra } = {}) {
  const pages = numbers(pageCount).map(number => [
    `page${number}.png`,
    pageImage(number, sizes[number]),
  ]);
  return zip(name, {
    ...Object.fromEntries(pages),
    'name.txt': name,
    ...extra,
  });
}

async function pdf(name, pageCount = 20, [width, height] = [400, 600]) {
  const { PDFDocument, rgb } = require('pdf-lib');
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(name);
  for (const number of numbers(pageCount)) {
    const color = rgb(...colorOfPage(number).map(part => part / 255));
    document.addPage([width, height]).drawRectangle({ width, height, color });
  }
  return file(name, await document.save());
}

const fixture = (stored, name = stored) =>
  file(name, fs.readFileSync(path.join(__dirname, '../fixtures', stored)));

module.exports = {
  cbz,
  colorOfPage,
  file,
  fixture,
  numbers,
  pageImage,
  pdf,
  png,
  zip,
};
