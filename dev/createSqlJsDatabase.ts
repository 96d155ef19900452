import type { Database as SqlJsConnection } from 'sql.js';

import type { Database, SqlValue } from '@/data/Database';

/** Real SQLite compiled to WebAssembly, where expo-sqlite cannot run: in the preview and in Jest. */
export function createSqlJsDatabase(connection: SqlJsConnection): Database {
  return {
    execute(sql) {
      connection.exec(sql);
    },
    run: (sql, parameters) => connection.run(sql, parameters).getRowsModified(),
    query<Row>(sql: string, parameters?: SqlValue[]): Row[] {
      const [result] = connection.exec(sql, parameters);
      if (!result) return [];
      return result.values.map(
        (values) => Object.fromEntries(result.columns.map((name, i) => [name, values[i]])) as Row,
      );
    },
    runTransaction(write) {
      connection.exec('BEGIN');
      try {
        write();
        connection.exec('COMMIT');
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
