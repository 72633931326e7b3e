import { AppState } from 'react-native';

import { createAppState } from './app-state';

test.each([
  { state: 'active', expected: true },
  { state: 'inactive', expected: true },
  { state: 'background', expected: false },
])('isForeground is $expected in the state $state', ({ state, expected }) => {
  const appState = createAppState();
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(state);

  expect(appState.isForeground()).toBe(expected);
});
