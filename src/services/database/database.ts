import type { SqlConnection, SqlValue, Statement } from '../../platform/sql';
import { createListeners } from '../tasks';
import { migrate } from './migrations';

export interface Database {
  read<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** One transaction. Whatever shows the library then loads again. */
  write(...statements: Statement[]): Promise<void>;
  /** One transaction of bookkeeping that no screen shows. */
  writeQuietly(...statements: Statement[]): Promise<void>;
  /** Returns the function that stops listening. */
  onWrite(listener: () => void): () => void;
}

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
  return {
    read: <Row>(sql: string, params?: readonly SqlValue[]) =>
      connection.execute({ sql, params }) as Promise<Row[]>,
    async write(...statements) {
      await connection.transact(statements);
      writes.tell();
    },
    writeQuietly: (...statements) => connection.transact(statements),
    onWrite: writes.add,
  };
}
