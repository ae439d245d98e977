import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { haptics } from './haptics.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  ['playImpact', 'impactAsync', ['light']],
  ['playSelection', 'selectionAsync', []],
  ['playSuccess', 'notificationAsync', ['success']],
])('%s calls %s on iOS', async (method, nativeMethod, expectedArguments) => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await haptics[method]();

  expect(Haptics[nativeMethod].mock.calls).toEqual([expectedArguments]);
});

it.each([
  ['playImpact', 'virtual-key'],
  ['playSelection', 'clock-tick'],
  ['playSuccess', 'long-press'],
])('%s performs the touch feedback %s on Android', async (method, expectedType) => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await haptics[method]();

  expect(Haptics.performAndroidHapticsAsync.mock.calls).toEqual([[expectedType]]);
});
