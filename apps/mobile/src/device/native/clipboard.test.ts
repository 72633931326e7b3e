import { setStringAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => '700944182635',
  setStringAsync: jest.fn(async () => true),
}));

test('copies text to the system clipboard', async () => {
  await clipboard.copyText('chits@bank');

  expect(setStringAsync).toHaveBeenCalledWith('chits@bank');
});

test('reads the text of the system clipboard', async () => {
  expect(await clipboard.readText()).toBe('700944182635');
});
