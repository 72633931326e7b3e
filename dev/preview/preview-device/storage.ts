import type { Cache } from '@chit/mobile/src/device';

export function createLocalStorage(keyPrefix: string): Cache {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(keyPrefix + key)),
    setItem(key, value) {
      localStorage.setItem(keyPrefix + key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      localStorage.removeItem(keyPrefix + key);
      return Promise.resolve();
    },
    clear() {
      for (const key of Object.keys(localStorage)) {
        if (key.startsWith(keyPrefix)) localStorage.removeItem(key);
      }
      return Promise.resolve();
    },
  };
}
