import { createFakeDevice } from '@chit/test/fakes/fake-device.ts';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { DatabaseSync } from 'node:sqlite';

import { createCache } from './cache';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

let databaseFile;
let keyStorage;

function resetDatabaseFile() {
  databaseFile = { sqlite: new DatabaseSync(':memory:'), keyHex: undefined };
}

/** Runs real SQLite. Like SQLCipher, it accepts any key and fails on the next statement. */
async function openConnection() {
  let keyHex = null;

  function prepareStatement(sql) {
    if (databaseFile.keyHex === undefined) databaseFile.keyHex = keyHex;
    if (databaseFile.keyHex !== keyHex) throw new Error('Error code 26: file is not a database');
    return databaseFile.sqlite.prepare(sql);
  }

  return {
    async execAsync(sql) {
      const keyMatch = /^PRAGMA key = "x'(.*)'"$/.exec(sql);
      if (keyMatch) keyHex = keyMatch[1];
      else prepareStatement(sql).run();
    },
    runAsync: async (sql, parameters) => prepareStatement(sql).run(...parameters),
    getFirstAsync: async (sql, parameters) => prepareStatement(sql).get(...parameters) ?? null,
    closeAsync: async () => {},
  };
}

beforeEach(() => {
  resetDatabaseFile();
  keyStorage = createFakeDevice().secureStorage;
  openDatabaseAsync.mockImplementation(openConnection);
  deleteDatabaseAsync.mockImplementation(async () => resetDatabaseFile());
});

test('returns the latest value after a restart', async () => {
  const cache = createCache(keyStorage);
  await cache.setItem('name', 'Meena');
  await cache.setItem('name', "மீனா D'Souza");

  expect(await createCache(keyStorage).getItem('name')).toBe("மீனா D'Souza");
});

test('clears a value whose write is still running', async () => {
  const connection = await openConnection();
  const { runAsync } = connection;
  jest.spyOn(connection, 'runAsync').mockImplementationOnce(async (sql, parameters) => {
    await new Promise((resolve) => setTimeout(resolve));
    return runAsync(sql, parameters);
  });
  openDatabaseAsync.mockResolvedValueOnce(connection);
  const cache = createCache(keyStorage);

  await Promise.all([cache.setItem('draft', '{}'), cache.clear()]);

  expect(await cache.getItem('draft')).toBeNull();
});

test('removes only the given key', async () => {
  const cache = createCache(keyStorage);
  await Promise.all([cache.setItem('draft', '{}'), cache.setItem('language', 'ta')]);

  await cache.removeItem('draft');

  expect([await cache.getItem('draft'), await cache.getItem('language')]).toEqual([null, 'ta']);
});

test('clears every key', async () => {
  const cache = createCache(keyStorage);
  await cache.setItem('language', 'ta');

  await cache.clear();

  expect(await cache.getItem('language')).toBeNull();
});

test('sets a 256-bit key before the first statement', async () => {
  await createCache(keyStorage).setItem('language', 'ta');

  expect(databaseFile.keyHex).toMatch(/^[0-9a-f]{64}$/);
});

test('starts empty when a backup restores the database without its key', async () => {
  await createCache(keyStorage).setItem('language', 'ta');

  const restoredCache = createCache(createFakeDevice().secureStorage);

  expect(await restoredCache.getItem('language')).toBeNull();
});

test('starts empty when a reinstall keeps the key without its database', async () => {
  await createCache(keyStorage).setItem('language', 'ta');

  resetDatabaseFile();

  expect(await createCache(keyStorage).getItem('language')).toBeNull();
});

test('keeps its data when opening fails for a transient reason', async () => {
  await createCache(keyStorage).setItem('language', 'ta');
  openDatabaseAsync.mockResolvedValueOnce({
    execAsync: () => Promise.reject(new Error('database is locked')),
    closeAsync: async () => {},
  });
  const cache = createCache(keyStorage);

  await expect(cache.getItem('language')).rejects.toThrow('database is locked');

  expect(await cache.getItem('language')).toBe('ta');
});
