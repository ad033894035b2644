import type { SqlValue, Statement } from '../../platform/sql';

/** Column names come from our own code. Only the values come from outside. */
export type Columns = Record<string, SqlValue | boolean>;

/** Matches a list of any length, bound as one JSON parameter. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

const valuesOf = (columns: Columns) =>
  Object.values(columns).map(value =>
    typeof value === 'boolean' ? Number(value) : value,
  );

export function insertRow(table: string, columns: Columns): Statement {
  const names = Object.keys(columns);
  return {
    sql: `INSERT INTO ${table} (${names.join()}) VALUES (${names
      .map(() => '?')
      .join()})`,
    params: valuesOf(columns),
  };
}

export function updateRows(
  table: string,
  ids: readonly string[],
  columns: Columns,
): Statement {
  const assignments = Object.keys(columns).map(name => `${name} = ?`);
  return {
    sql: `UPDATE ${table} SET ${assignments.join()} WHERE id ${IN_LIST}`,
    params: [...valuesOf(columns), JSON.stringify(ids)],
  };
}

/** A row as SQLite returns it, with 0 and 1 for booleans. */
export type Stored<T> = {
  [K in keyof T]: T[K] extends boolean ? number : T[K];
};
