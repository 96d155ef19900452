export type SqlValue = string | number | null;

/** One synchronous SQLite connection. A write has committed by the time its call returns. */
export interface Database {
  /** Runs one or more statements that take no parameters. */
  execute: (sql: string) => void;
  /** Runs one statement and returns the number of rows that it changed. */
  run: (sql: string, parameters?: SqlValue[]) => number;
  query: <Row>(sql: string, parameters?: SqlValue[]) => Row[];
  /** Commits when `write` returns and rolls back when it throws. Transactions do not nest. */
  runTransaction: (write: () => void) => void;
}
