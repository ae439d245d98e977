import NetInfo from '@react-native-community/netinfo';
import { networkMonitor } from './networkMonitor.js';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

it.each([
  [
    { type: 'wifi', isConnected: true },
    { isConnected: true, isWifi: true },
  ],
  [
    { type: 'cellular', isConnected: true },
    { isConnected: true, isWifi: false },
  ],
  [
    { type: 'none', isConnected: false },
    { isConnected: false, isWifi: false },
  ],
  [
    { type: 'unknown', isConnected: null },
    { isConnected: true, isWifi: false },
  ],
])('reports %j as %j', (nativeState, expectedState) => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](nativeState);

  expect(listener).toHaveBeenCalledWith({ ...expectedState, reconnectionCount: 0 });
});

it('counts a reconnection when a connected network becomes reachable again', () => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);

  for (const isInternetReachable of [true, false, true, true]) {
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, isInternetReachable });
  }

  expect(listener.mock.calls.map(([state]) => state.reconnectionCount)).toEqual([0, 0, 1, 1]);
});
