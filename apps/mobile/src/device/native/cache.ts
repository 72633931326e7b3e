import { getRandomValues } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Cache, KeyValueStorage } from '../device';
import { createSequentialRunner } from './sequential-runner';

const DATABASE_NAME = 'cache.db';
const ENCRYPTION_KEY_NAME = 'cacheEncryptionKey';
const ENCRYPTION_KEY_BYTES = 32;
/** SQLite's messages for SQLITE_NOTADB, which a wrong key causes, and SQLITE_CORRUPT. */
const UNREADABLE_DATABASE_PATTERN = /file is not a database|database disk image is malformed/;

async function getOrCreateKeyHex(keyStorage: KeyValueStorage): Promise<string> {
  const storedKeyHex = await keyStorage.getItem(ENCRYPTION_KEY_NAME);
  if (storedKeyHex !== null) return storedKeyHex;

  const keyBytes = getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTES));
  const keyHex = Array.from(keyBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await keyStorage.setItem(ENCRYPTION_KEY_NAME, keyHex);
  return keyHex;
}

async function openEncryptedDatabase(keyHex: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  try {
    // The x'…' form is a raw key, which skips SQLCipher's slow key derivation at start-up.
    await database.execAsync(`PRAGMA key = "x'${keyHex}'"`);
    await database.execAsync(
      'CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
    );
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

async function openOrRecreateDatabase(keyStorage: KeyValueStorage): Promise<SQLiteDatabase> {
  const keyHex = await getOrCreateKeyHex(keyStorage);
  try {
    return await openEncryptedDatabase(keyHex);
  } catch (error) {
    if (!UNREADABLE_DATABASE_PATTERN.test(String(error))) throw error;
    // A restored backup or a reset Keystore leaves the file without its key.
    await deleteDatabaseAsync(DATABASE_NAME);
    return openEncryptedDatabase(keyHex);
  }
}

/** Opens a SQLCipher database on first use, with a random key held in `keyStorage`. */
export function createCache(keyStorage: KeyValueStorage): Cache {
  const runSequentially = createSequentialRunner();
  let openDatabase: SQLiteDatabase | undefined;

  /** expo-sqlite runs calls on a thread pool, where a write could finish after a later `clear`. */
  function accessDatabase<Result>(task: (database: SQLiteDatabase) => Promise<Result>) {
    return runSequentially(async () => {
      openDatabase ??= await openOrRecreateDatabase(keyStorage);
      return task(openDatabase);
    });
  }

  async function runStatement(sql: string, ...parameters: string[]): Promise<void> {
    await accessDatabase((database) => database.runAsync(sql, parameters));
  }

  return {
    async getItem(key) {
      const row = await accessDatabase((database) =>
        database.getFirstAsync<{ value: string }>('SELECT value FROM entries WHERE key = ?', [key]),
      );
      return row?.value ?? null;
    },
    setItem: (key, value) =>
      runStatement('INSERT OR REPLACE INTO entries VALUES (?, ?)', key, value),
    removeItem: (key) => runStatement('DELETE FROM entries WHERE key = ?', key),
    clear: () => runStatement('DELETE FROM entries'),
  };
}
