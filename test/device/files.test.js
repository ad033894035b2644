const disk = require('node:fs');
const { SYSTEMS, setUpStorage } = require('./fakes/storage');

describe.each(SYSTEMS)('files on %s', system => {
  const storage = setUpStorage(system);

  test('a move never replaces a file', async () => {
    const paths = ['a', 'b'].map(name => storage.write(`tmp/${name}`, name));
    await expect(storage.files.move(...paths)).rejects.toThrow('exists');
    expect([storage.read('tmp/a'), storage.read('tmp/b')]).toEqual(['a', 'b']);
  });

  test('removing accepts a missing file, but not one that stays', async () => {
    await storage.files.remove(`${storage.root}/missing`);
    storage.fs.unlink = () => Promise.reject(new Error('read-only'));
    const kept = storage.write('tmp/kept', '');
    await expect(storage.files.remove(kept)).rejects.toThrow('read-only');
  });

  test('a file is read in pieces, and the last is empty', async () => {
    const reader = await storage.files.open(storage.write('tmp/a?#', 'abc'));
    const next = async () => Buffer.from(await reader.read(2)).toString();
    expect([await next(), await next(), await next()]).toEqual(['ab', 'c', '']);
    reader.close();
  });

  test('a file past 2 GiB has its size, and its time in milliseconds', async () => {
    const [size, modifiedAt] = [5 * 2 ** 30, 1_700_000_000_000];
    const path = storage.write('tmp/big', '');
    disk.truncateSync(path, size);
    disk.utimesSync(path, 0, modifiedAt / 1000);
    expect(await storage.files.size(path)).toBe(size);
    expect(await storage.files.list(`${storage.root}/tmp`)).toEqual([
      { name: 'big', isFolder: false, size, modifiedAt },
    ]);
  });
});
