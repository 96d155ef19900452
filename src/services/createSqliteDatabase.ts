import { openDatabaseSync } from 'expo-sqlite';

import type { Database, SqlValue } from '@/data/Database';

export function createSqliteDatabase(): Database {
  const connection = openDatabaseSync('storey.db');

  return {
    execute: (sql) => connection.execSync(sql),
    run: (sql, parameters = []) => connection.runSync(sql, parameters).changes,
    query: <Row>(sql: string, parameters: SqlValue[] = []) =>
      connection.getAllSync<Row>(sql, parameters),
    runTransaction: (write) => connection.withTransactionSync(write),
  };
}
