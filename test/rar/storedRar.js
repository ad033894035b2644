const fs = require('node:fs');
const { crc32 } = require('node:zlib');

const SIGNATURE = Buffer.from('Rar!\x1a\x07\x01\x00', 'latin1');
const [MAIN, FILE, END] = [1, 2, 5];

/** Seven bits a byte, lowest first. */
const vint = value =>
  value < 128
    ? [value]
    : [128 + (value % 128), ...vint(Math.floor(value / 128))];

const counted = bytes => [...vint(bytes.length), ...bytes];

function checksum(bytes) {
  const sum = Buffer.alloc(4);
  sum.writeUInt32LE(crc32(Buffer.from(bytes)));
  return [...sum];
}

function block(...fields) {
  const header = counted(fields.flat());
  return Buffer.from([...checksum(header), ...header]);
}

function fileBlock({ name, text = '', hole = 0, copyOf, compression = 0 }) {
  const size = text.length + hole;
  const extra = copyOf
    ? counted([5, 5, 0, ...counted(Buffer.from(copyOf))])
    : [];
  return block(
    [FILE, 3, ...vint(extra.length), ...vint(size)],
    [4, ...vint(size), 0, ...checksum(text)],
    [...vint(compression), 1, ...counted(Buffer.from(name))],
    extra,
  );
}

/**
 * Writes a RAR5 container without compressing anything, for cases that no
 * fixture has. An entry holds `text`, or is a `hole` of so many bytes that
 * takes no space on disk, or is a `copyOf` another entry.
 */
function writeStoredRar(path, entries) {
  fs.writeFileSync(path, Buffer.concat([SIGNATURE, block(MAIN, 0, 0)]));
  for (const entry of entries) {
    const { text = '', hole } = entry;
    fs.appendFileSync(
      path,
      Buffer.concat([fileBlock(entry), Buffer.from(text)]),
    );
    if (hole) {
      fs.truncateSync(path, fs.statSync(path).size + hole);
    }
  }
  fs.appendFileSync(path, block(END, 0, 0));
  return path;
}

module.exports = { writeStoredRar };
