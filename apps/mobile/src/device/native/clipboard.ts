import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../device';

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
  readText: () => getStringAsync(),
};
