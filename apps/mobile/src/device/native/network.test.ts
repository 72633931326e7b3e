import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const appState = { subscribe: jest.fn() };

function emitState(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener(state);
}

test.each([
  { isConnected: false, isInternetReachable: false, expected: false },
  { isConnected: true, isInternetReachable: false, expected: true },
  { isConnected: null, isInternetReachable: null, expected: true },
])('isOnline is $expected when isConnected is $isConnected', ({ expected, ...state }) => {
  const network = createNetwork(appState);

  emitState(state);

  expect(network.isOnline()).toBe(expected);
});

test('notifies a subscriber of changes only', () => {
  const listener = jest.fn();
  createNetwork(appState).subscribe(listener);

  emitState({ isConnected: false, type: 'none' });
  emitState({ isConnected: true, type: 'cellular' });
  emitState({ isConnected: true, type: 'wifi' });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('stops notifying after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = createNetwork(appState).subscribe(listener);

  unsubscribe();
  emitState({ isConnected: false });

  expect(listener).not.toHaveBeenCalled();
});

test('detects a connection that returned while the app was in the background', () => {
  const network = createNetwork(appState);
  const [emitForeground] = appState.subscribe.mock.lastCall;
  emitState({ isConnected: false });
  NetInfo.refresh.mockImplementation(() => emitState({ isConnected: true }));

  emitForeground(true);

  expect(network.isOnline()).toBe(true);
});
