import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

test('returns a stored value', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(await secureStorage.getItem('token')).toBe('secret');
});

test('returns null for a removed value', async () => {
  await secureStorage.setItem('token', 'secret');

  await secureStorage.removeItem('token');

  expect(await secureStorage.getItem('token')).toBeNull();
});

test('prevents a value from migrating to another phone', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
