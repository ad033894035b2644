import startSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { Statement } from '../../src/platform/sql';
import './carryFaults';

const run = (db: Database, { sql, params = [] }: Statement) =>
  db.exec({
    sql,
    bind: params.length > 0 ? [...params] : undefined,
    rowMode: 'object',
    returnValue: 'resultRows',
  });

async function openDatabases() {
  const sqlite = await startSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: '/sqlite' });
  function open(name: string) {
    const db = new pool.OpfsSAHPoolDb(name);
    // This driver has no shared memory, so it can keep a write-ahead log only alone.
    db.exec('PRAGMA locking_mode = EXCLUSIVE');
    // As on a tablet, a commit outlives the app without waiting for the disk.
    db.exec('PRAGMA synchronous = NORMAL');
    return db;
  }
  const library = open('/library.db');
  // `localStorage` can lose its last write when the browser is killed.
  const values = open('/values.db');
  values.exec('PRAGMA journal_mode = WAL');
  values.exec(
    'CREATE TABLE IF NOT EXISTS Item (key TEXT PRIMARY KEY, value TEXT)',
  );
  return { library, values };
}

let opening: ReturnType<typeof openDatabases> | undefined;
const databases = () => (opening ??= openDatabases());

const engine = {
  execute: async (statement: Statement): Promise<unknown[]> =>
    run((await databases()).library, statement),
  async transact(statements: readonly Statement[]) {
    const { library } = await databases();
    library.transaction(() =>
      statements.forEach(statement => run(library, statement)),
    );
  },
  async getItem(key: string) {
    const value = (await databases()).values.selectValue(
      'SELECT value FROM Item WHERE key = ?',
      [key],
    );
    return typeof value === 'string' ? value : null;
  },
  async setItem(key: string, value: string) {
    run((await databases()).values, {
      sql: 'REPLACE INTO Item VALUES (?, ?)',
      params: [key, value],
    });
  },
};

export type SqlEngine = typeof engine;
expose(engine);
