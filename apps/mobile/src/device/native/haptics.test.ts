import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

test.each(['success', 'warning', 'error'])('plays %s as notification feedback', (kind) => {
  haptics.playFeedback(kind);

  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});

test('plays selection feedback', () => {
  haptics.playFeedback('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
