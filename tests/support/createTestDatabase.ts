import initSqlJs from 'sql.js';

import type { Database } from '@/data/Database';

import { createSqlJsDatabase } from '../../dev/createSqlJsDatabase';

export interface TestDatabase extends Database {
  /** Makes `count` writes throw, starting with the `ordinal`th from now. A commit is a write. */
  failWrites: (options?: { ordinal?: number; count?: number }) => void;
  restoreWrites: () => void;
  /** Returns the number of writes attempted so far. */
  getWriteCount: () => number;
}

/** An empty in-memory SQLite database with no schema. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const sqlJs = await initSqlJs();
  const database = createSqlJsDatabase(new sqlJs.Database());
  let writeCount = 0;
  let failingWrites = { first: 0, last: 0 };

  function attemptWrite(): void {
    writeCount += 1;
    if (writeCount >= failingWrites.first && writeCount <= failingWrites.last) {
      throw new Error('database or disk is full');
    }
  }

  return {
    query: database.query,
    execute(sql) {
      attemptWrite();
      database.execute(sql);
    },
    run(sql, parameters) {
      attemptWrite();
      return database.run(sql, parameters);
    },
    runTransaction(write) {
      database.runTransaction(() => {
        write();
        attemptWrite();
      });
    },
    failWrites({ ordinal = 1, count = Infinity } = {}) {
      failingWrites = { first: writeCount + ordinal, last: writeCount + ordinal + count - 1 };
    },
    restoreWrites() {
      failingWrites = { first: 0, last: 0 };
    },
    getWriteCount: () => writeCount,
  };
}
