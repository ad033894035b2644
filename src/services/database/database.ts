import type { SqlConnection, SqlValue, Statement } from '../../platform/sql';
import { createListeners } from '../tasks';
import { migrate } from './migrations';

export interface Database {
  read<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** One transaction. Whatever shows the library then loads again. */
  write(...statements: Statement[]): Promise<void>;
  /** One transaction of bookkeeping that no screen shows. */
  writeQuietly(...statements: Statement[]): Promise<void>;
  /** The same database, keeping its latest answers for any reader until the next write. */
  ahead(): Database;
  /** Returns the function that stops listening. */
  onWrite(listener: () => void): () => void;
}

const MAX_KEPT = 16;

export async function openDatabase(
  connection: SqlConnection,
): Promise<Database> {
  // First, so that a database which is refused has not been written to.
  await migrate(connection);
  for (const pragma of [
    'foreign_keys = ON',
    'journal_mode = WAL',
    'temp_store = MEMORY',
    'cache_size = -16384',
  ]) {
    await connection.execute({ sql: `PRAGMA ${pragma}` });
  }

  const writes = createListeners<[]>();
  const kept = new Map<string, Promise<unknown[]>>();

  function read<Row>(sql: string, params?: readonly SqlValue[], keeps = false) {
    const question = sql + JSON.stringify(params);
    const answer = kept.get(question) ?? connection.execute({ sql, params });
    if (keeps) {
      kept.delete(question);
      kept.set(question, answer);
      [...kept.keys()].slice(0, -MAX_KEPT).forEach(old => kept.delete(old));
      answer.catch(() => kept.delete(question));
    }
    return answer as Promise<Row[]>;
  }

  const db: Database = {
    read,
    async write(...statements) {
      await db.writeQuietly(...statements);
      writes.tell();
    },
    writeQuietly: (...statements) =>
      connection.transact(statements).finally(() => kept.clear()),
    ahead: () => ({ ...db, read: (sql, params) => read(sql, params, true) }),
    onWrite: writes.add,
  };
  return db;
}
