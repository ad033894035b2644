import startSqlJs from 'sql.js';

const engine = startSqlJs();

export const createSqlite = async () => new (await engine).Database();

/** Like the tablet's: foreign keys start off, and a call runs one statement. */
export function connect(sqlite) {
  function run({ sql, params = [] }) {
    const statement = sqlite.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  run({ sql: 'PRAGMA foreign_keys = OFF' });
  return {
    execute: async statement => run(statement),
    async transact(statements) {
      run({ sql: 'BEGIN' });
      try {
        statements.forEach(run);
        run({ sql: 'COMMIT' });
      } catch (error) {
        run({ sql: 'ROLLBACK' });
        throw error;
      }
    },
  };
}
