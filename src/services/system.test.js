import * as WebBrowser from 'expo-web-browser';
import { system } from './system.js';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

it.each([
  [{ type: 'success', url: 'dapple://network-link?code=1' }, 'dapple://network-link?code=1'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('resolves the auth session result %j to %s', async (nativeResult, expectedUrl) => {
  WebBrowser.openAuthSessionAsync.mockResolvedValue(nativeResult);

  expect(await system.openAuthSession('https://example.com', 'dapple://network-link')).toBe(
    expectedUrl,
  );
});
