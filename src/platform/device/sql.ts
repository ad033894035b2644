import type * as Fs from '@dr.pogodin/react-native-fs';
import type {
  NitroSQLite,
  NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import { messageOf } from '../../rules/faults';
import { LIBRARY_FOLDER } from '../../services/paths';
import type { SqlConnection, Statement } from '../sql';

/** Beside the comics, so that a backup never holds one without the other. */
const DATABASE = { name: 'library.db', location: LIBRARY_FOLDER };

/** A batch can take an empty list as "run this statement no times". */
const paramsOf = ({ params }: Statement) =>
  params?.length ? [...params] : undefined;

export function createDatabaseOpener(
  sqlite: Pick<typeof NitroSQLite, 'open' | 'native'>,
  fs: Pick<typeof Fs, 'mkdir' | 'DocumentDirectoryPath'>,
): () => Promise<SqlConnection> {
  /** A name opens only once, so another try at launch shares the connection. */
  let opened: NitroSQLiteConnection | undefined;

  function connect() {
    try {
      return sqlite.open(DATABASE);
    } catch (error) {
      if (!messageOf(error).includes('already open')) {
        throw error;
      }
      // The native connection outlives a reload of the JavaScript.
      sqlite.native.close(DATABASE.name);
      return sqlite.open(DATABASE);
    }
  }

  return async () => {
    await fs.mkdir(`${fs.DocumentDirectoryPath}/${LIBRARY_FOLDER}`, {
      NSURLIsExcludedFromBackupKey: true,
    });
    const db = (opened ??= connect());
    return {
      execute: async statement =>
        (await db.executeAsync(statement.sql, paramsOf(statement))).rows._array,
      // Not `transaction`: it hangs on a query made from inside it, and does
      // not roll back a COMMIT that fails.
      async transact(statements) {
        if (statements.length > 0) {
          await db.executeBatchAsync(
            statements.map(statement => ({
              query: statement.sql,
              params: paramsOf(statement),
            })),
          );
        }
      },
    };
  };
}
