import { Image } from 'expo-image';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { system } from './system.js';

// Like ExpoLinkingModule, this stores the latest URL whether or not JavaScript is listening.
jest.mock('expo-linking', () => {
  const listeners = new Set();
  let storedUrl = null;
  return {
    getLinkingURL: () => storedUrl,
    clearInitialURL() {
      storedUrl = null;
    },
    addEventListener(type, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    receiveUrl(url) {
      storedUrl = url;
      listeners.forEach((listener) => listener({ url }));
    },
  };
});
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const LINK = 'https://links.example.com/sign-in?code=1';

beforeEach(() => Linking.clearInitialURL());

it('returns a link that arrived before JavaScript was listening', async () => {
  Linking.receiveUrl(LINK);

  expect(await system.getInitialUrl()).toBe(LINK);
});

it('returns the initial link only once', async () => {
  Linking.receiveUrl(LINK);
  await system.getInitialUrl();

  expect(await system.getInitialUrl()).toBeNull();
});

it('reports each link until it is unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = system.subscribeToUrls(listener);

  Linking.receiveUrl(LINK);
  unsubscribe();
  Linking.receiveUrl('dapple://photos/1');

  expect(listener.mock.calls).toEqual([[LINK]]);
});

it('does not return a reported link as the initial link', async () => {
  const unsubscribe = system.subscribeToUrls(() => {});
  Linking.receiveUrl(LINK);
  unsubscribe();

  expect(await system.getInitialUrl()).toBeNull();
});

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

it('clears the images in memory and on disk', async () => {
  await system.clearImageCache();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
