export type SqlValue = string | number | null;

/** Exactly one SQL statement: the tablet's engine drops any that follow it. */
export interface Statement {
  sql: string;
  params?: readonly SqlValue[];
}

export interface SqlConnection {
  execute(statement: Statement): Promise<unknown[]>;
  /**
   * Runs one or more statements, all or none. It takes a list and not a
   * callback, so no query can wait on the transaction that contains it.
   */
  transact(statements: readonly Statement[]): Promise<void>;
}
