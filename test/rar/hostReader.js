/* eslint-env jest */
const { spawn } = require('node:child_process');
const { createHash } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const readline = require('node:readline');
const { createRarReader } = require('../../src/platform/device/rar');
const { pagesOf } = require('../../src/rules/archivePages');
const { MAX_PAGE_BYTES } = require('../../src/rules/limits');

/** The module's interface, served by the compiled core in `driver`. */
function connectTo(driver) {
  const lines = readline.createInterface(driver.stdout)[Symbol.asyncIterator]();
  async function call(...words) {
    driver.stdin.write(`${words.join('\t')}\n`);
    const { error, ...answer } = JSON.parse((await lines.next()).value);
    if (error) {
      throw new Error(error);
    }
    return answer;
  }
  return {
    async list(...args) {
      const listing = await call('list', ...args);
      for (const entry of listing.entries) {
        entry.name = Buffer.from(entry.name, 'hex').toString();
      }
      return listing;
    },
    extract: (...args) => call('extract', ...args),
    close: archive => call('close', archive),
  };
}

/**
 * Gives each test the tablet's own adapter over a new process, and a folder.
 * The test fails if a sanitizer ends that process, or finds a leak as it exits.
 */
function setUpHost() {
  let driver;
  let closed;
  const host = {
    async read(archive, entry, maxBytes = MAX_PAGE_BYTES) {
      const target = `${host.folder}/page.tmp`;
      fs.rmSync(target, { force: true });
      await host.reader.extract(archive, entry, target, maxBytes);
      return fs.readFileSync(target);
    },
    pages: async archive => pagesOf((await host.reader.list(archive)).entries),
    async hashes(archive, entries) {
      const hashes = [];
      for (const entry of entries) {
        const bytes = await host.read(archive, entry);
        hashes.push(createHash('sha256').update(bytes).digest('hex'));
      }
      return hashes;
    },
  };

  beforeEach(() => {
    driver = spawn(process.env.RAR_DRIVER, {
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    closed = once(driver, 'close');
    host.folder = fs.mkdtempSync(`${os.tmpdir()}/panelloft-rar-`);
    host.reader = createRarReader(connectTo(driver));
  });
  afterEach(async () => {
    driver.stdin.end();
    fs.rmSync(host.folder, { recursive: true });
    expect(await closed).toEqual([0, null]);
  });
  return host;
}

module.exports = { setUpHost };
