import { setStringAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('copies text to the system clipboard', async () => {
  await clipboard.copyText('chits@bank');

  expect(setStringAsync).toHaveBeenCalledWith('chits@bank');
});
