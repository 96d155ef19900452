import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '@/data/Database';

import { createSqlJsDatabase } from '../createSqlJsDatabase';

const STORAGE_KEY = 'storey.database';

/** Saving copies the whole database, so it waits until the frame after a write has been painted. */
const SAVE_DELAY_MS = 250;

interface PersistentDatabase {
  database: Database;
  flushDatabase: () => Promise<void>;
}

/** sql.js in memory, saved to IndexedDB after writes and before the page unloads. */
export async function openPersistentDatabase(): Promise<PersistentDatabase> {
  const [sqlJs, bytes] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Uint8Array>(STORAGE_KEY),
  ]);
  const connection = new sqlJs.Database(bytes);
  const database = createSqlJsDatabase(connection);
  let saveTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let latestSave = Promise.resolve();

  function flushDatabase(): Promise<void> {
    if (saveTimeoutId === undefined) return latestSave;
    clearTimeout(saveTimeoutId);
    saveTimeoutId = undefined;
    const startMs = performance.now();
    latestSave = set(STORAGE_KEY, connection.export());
    // `export` reopens the connection, which resets its pragmas.
    connection.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    performance.measure('stand-in', { start: startMs });
    return latestSave;
  }

  function scheduleSave(): void {
    saveTimeoutId ??= setTimeout(() => void flushDatabase(), SAVE_DELAY_MS);
  }

  window.addEventListener('beforeunload', () => void flushDatabase());

  return {
    flushDatabase,
    database: {
      ...database,
      execute(sql) {
        database.execute(sql);
        scheduleSave();
      },
      run(sql, parameters) {
        const changedRowCount = database.run(sql, parameters);
        scheduleSave();
        return changedRowCount;
      },
    },
  };
}
