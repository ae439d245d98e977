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

  expect(listener).toHaveBeenCalledWith(expectedState);
});
