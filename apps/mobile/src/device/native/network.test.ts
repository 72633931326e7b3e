import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitState(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener(state);
}

test.each([
  { isConnected: false, isInternetReachable: false, expected: false },
  { isConnected: true, isInternetReachable: false, expected: true },
  { isConnected: null, isInternetReachable: null, expected: true },
])('isOnline is $expected when isConnected is $isConnected', ({ expected, ...state }) => {
  const network = createNetwork();

  emitState(state);

  expect(network.isOnline()).toBe(expected);
});

test('notifies a subscriber of changes only', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  emitState({ isConnected: false, type: 'none' });
  emitState({ isConnected: true, type: 'cellular' });
  emitState({ isConnected: true, type: 'wifi' });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('stops notifying after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = createNetwork().subscribe(listener);

  unsubscribe();
  emitState({ isConnected: false });

  expect(listener).not.toHaveBeenCalled();
});
