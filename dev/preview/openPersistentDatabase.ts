import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '@/data/Database';

import { createSqlJsDatabase } from '../createSqlJsDatabase';
import type { DevHost } from '../DevHost';
import { loadDatabaseFile, saveDatabaseFile, saveDatabaseFileOnUnload } from './databaseStorage';

/** Saving copies the whole database, so it waits until the frame after a write has been painted. */
const SAVE_DELAY_MS = 250;

interface PersistentDatabase extends Pick<DevHost, 'flushDatabase' | 'disableDatabaseSaving'> {
  database: Database;
}

/** sql.js in memory, saved to IndexedDB after writes and when the page unloads. */
export async function openPersistentDatabase(): Promise<PersistentDatabase> {
  const [sqlJs, bytes] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    loadDatabaseFile(),
  ]);
  const connection = new sqlJs.Database(bytes);
  const database = createSqlJsDatabase(connection);
  performance.mark('database-open');
  let saveTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let latestSave = Promise.resolve();
  let pendingSaveCount = 0;
  let isSavingEnabled = true;

  function exportFile(): Uint8Array {
    const file = connection.export();
    // `export` reopens the connection, which resets its pragmas.
    connection.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    return file;
  }

  function flushDatabase(): Promise<void> {
    if (saveTimeoutId === undefined) return latestSave;
    clearTimeout(saveTimeoutId);
    saveTimeoutId = undefined;
    pendingSaveCount += 1;
    latestSave = saveDatabaseFile(exportFile()).finally(() => (pendingSaveCount -= 1));
    return latestSave;
  }

  function scheduleSave(): void {
    if (isSavingEnabled) saveTimeoutId ??= setTimeout(() => void flushDatabase(), SAVE_DELAY_MS);
  }

  window.addEventListener('pagehide', () => {
    if (saveTimeoutId !== undefined || pendingSaveCount > 0) saveDatabaseFileOnUnload(exportFile());
  });

  return {
    flushDatabase,
    disableDatabaseSaving() {
      isSavingEnabled = false;
      return flushDatabase();
    },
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
