import { get, set } from 'idb-keyval';

const STORAGE_KEY = 'storey.database';

/** Below the quota of localStorage, at one character a byte. */
const MAX_UNLOAD_COPY_BYTES = 4_000_000;

export function saveDatabaseFile(bytes: Uint8Array): Promise<void> {
  return set(STORAGE_KEY, bytes);
}

/**
 * The browser may abort an IndexedDB write when the page unloads. localStorage is synchronous, so a
 * file that fits is written there.
 */
export function saveDatabaseFileOnUnload(bytes: Uint8Array): void {
  if (bytes.length > MAX_UNLOAD_COPY_BYTES) void saveDatabaseFile(bytes);
  else
    localStorage.setItem(
      STORAGE_KEY,
      Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''),
    );
}

export async function loadDatabaseFile(): Promise<Uint8Array | undefined> {
  const unloadCopy = localStorage.getItem(STORAGE_KEY);
  if (unloadCopy === null) return get<Uint8Array>(STORAGE_KEY);
  const bytes = Uint8Array.from(unloadCopy, (character) => character.charCodeAt(0));
  await saveDatabaseFile(bytes);
  localStorage.removeItem(STORAGE_KEY);
  return bytes;
}
