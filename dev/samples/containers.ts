import { zipSync } from 'fflate';
import { crc32 } from 'hash-wasm';
import { PDFDocument } from 'pdf-lib';
import type { Format } from '../../src/rules/comic';

type Bytes = Uint8Array<ArrayBuffer>;
type Pack = (jpegs: Bytes[], comicInfo: string) => Promise<Bytes[]>;

const utf8 = (text: string) => new TextEncoder().encode(text);

const entriesOf = (jpegs: Bytes[], comicInfo: string) => ({
  ...Object.fromEntries(jpegs.map((jpeg, at) => [`page-${at + 1}.jpg`, jpeg])),
  'ComicInfo.xml': utf8(comicInfo),
});

const littleEndian = (value: number, length: number) =>
  Array.from({ length }, (_, at) => Math.floor(value / 256 ** at) % 256);

const checksum = async (bytes: Bytes, length: number) =>
  littleEndian(parseInt(await crc32(bytes), 16), length);

const RAR_BLOCKS = {
  archive: { type: 0x73, flags: 0 },
  file: { type: 0x74, flags: 0x8000 },
  end: { type: 0x7b, flags: 0x4000 },
};

async function rarBlock(kind: keyof typeof RAR_BLOCKS, fields: number[]) {
  const { type, flags } = RAR_BLOCKS[kind];
  const size = littleEndian(7 + fields.length, 2);
  const block = Uint8Array.of(
    type,
    ...littleEndian(flags, 2),
    ...size,
    ...fields,
  );
  return Uint8Array.of(...(await checksum(block, 2)), ...block);
}

async function rarFileHeader(name: Bytes, data: Bytes) {
  const fields = {
    packedSize: littleEndian(data.length, 4),
    unpackedSize: littleEndian(data.length, 4),
    madeOnWindows: [2],
    checksum: await checksum(data, 4),
    dosTime: littleEndian(0x5a210000, 4),
    versionNeeded: [20],
    storedMethod: [0x30],
    nameSize: littleEndian(name.length, 2),
    attributes: littleEndian(0x20, 4),
    name: [...name],
  };
  return rarBlock('file', Object.values(fields).flat());
}

/** Each gives the parts of a file in its format. */
export const PACKERS: Record<Format, Pack> = {
  cbz: async (...comic) => [
    zipSync(entriesOf(...comic), { level: 0 }) as Bytes,
  ],

  async cbr(...comic) {
    const parts = [
      utf8('Rar!\x1a\x07\0'),
      await rarBlock('archive', littleEndian(0, 6)),
    ];
    for (const [name, data] of Object.entries(entriesOf(...comic))) {
      parts.push(await rarFileHeader(utf8(name), data), data);
    }
    return [...parts, await rarBlock('end', [])];
  },

  async pdf(jpegs) {
    const pdf = await PDFDocument.create();
    for (const jpeg of jpegs) {
      const image = await pdf.embedJpg(jpeg);
      const size = image.scale(0.5);
      pdf.addPage([size.width, size.height]).drawImage(image, size);
    }
    return [(await pdf.save()) as Bytes];
  },
};
