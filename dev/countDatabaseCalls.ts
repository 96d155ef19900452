import type { Database, SqlValue } from '@/data/Database';

export interface DatabaseCounts {
  /** Reads and writes. */
  queryCount: number;
  /** Rows returned by reads and changed by writes. */
  rowCount: number;
}

/** Returns a database that adds each of its calls to `counts`. */
export function countDatabaseCalls(database: Database, counts: DatabaseCounts): Database {
  return {
    ...database,
    run(sql, parameters) {
      const changedRowCount = database.run(sql, parameters);
      counts.queryCount += 1;
      counts.rowCount += changedRowCount;
      return changedRowCount;
    },
    query<Row>(sql: string, parameters?: SqlValue[]): Row[] {
      const rows = database.query<Row>(sql, parameters);
      counts.queryCount += 1;
      counts.rowCount += rows.length;
      return rows;
    },
  };
}
