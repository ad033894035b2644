const initSqlJs = require('sql.js');
const { createDatabaseOpener } = require('../../src/platform/device/sql');
const { openDatabase } = require('../../src/services/database/database');
const { setUpStorage } = require('./fakes/storage');

const storage = setUpStorage('ios');

/** nitro-sqlite over a real engine. It has no `transaction`, which can hang. */
async function fakeSqlite() {
  const engine = new (await initSqlJs()).Database();
  const run = (query, params) => {
    const statement = engine.prepare(query, params);
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return { rows: { _array: rows } };
  };
  const connection = {
    executeAsync: async (query, params) => run(query, params),
    async executeBatchAsync(commands) {
      if (commands.length === 0) {
        throw new Error('No SQL batch commands provided');
      }
      try {
        run('BEGIN EXCLUSIVE');
        commands
          .filter(({ params }) => params?.length !== 0)
          .forEach(({ query, params }) => run(query, params));
        run('COMMIT');
      } catch (error) {
        run('ROLLBACK');
        throw error;
      }
    },
  };
  const opened = new Map();
  return {
    opened,
    native: { close: name => opened.delete(name) },
    open({ name, location }) {
      if (opened.has(name)) {
        throw new Error(`Database ${name} is already open.`);
      }
      opened.set(name, `${storage.fs.DocumentDirectoryPath}/${location}`);
      return connection;
    },
  };
}

test('foreign keys hold, and a failed write keeps none of its statements', async () => {
  const open = createDatabaseOpener(await fakeSqlite(), storage.fs);
  const db = await openDatabase(await open());
  await db.write(
    { sql: 'CREATE TABLE parent (id PRIMARY KEY)', params: [] },
    { sql: 'CREATE TABLE child (id REFERENCES parent)' },
    { sql: 'INSERT INTO parent VALUES (?)', params: ['kept'] },
  );
  await expect(
    db.write(
      { sql: 'INSERT INTO parent VALUES (?)', params: ['undone'] },
      { sql: 'INSERT INTO child VALUES (?)', params: ['orphan'] },
    ),
  ).rejects.toThrow('FOREIGN KEY');
  await db.write();
  expect(await db.read('SELECT id FROM parent')).toEqual([{ id: 'kept' }]);
});

test('the database lies in the library folder, which is kept out of backups', async () => {
  const sqlite = await fakeSqlite();
  await createDatabaseOpener(sqlite, storage.fs)();
  const folders = [`${storage.root}/Documents/library`];
  expect([...sqlite.opened.values()]).toEqual(folders);
  expect(storage.fs.excludedFromBackup).toEqual(folders);
});

test('it opens after a failure, a second time, and after a reload', async () => {
  const sqlite = await fakeSqlite();
  const open = createDatabaseOpener(sqlite, storage.fs);
  jest.spyOn(sqlite, 'open').mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(open()).rejects.toThrow('unable to open');

  const close = jest.spyOn(sqlite.native, 'close');
  for (const again of [open, open, createDatabaseOpener(sqlite, storage.fs)]) {
    const connection = await again();
    expect(await connection.execute({ sql: 'SELECT 1 AS n' })).toEqual([
      { n: 1 },
    ]);
  }
  expect(close).toHaveBeenCalledTimes(1);
});
