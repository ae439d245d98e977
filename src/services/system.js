import { Image } from 'expo-image';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

export const system = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  getInitialUrl: () => Linking.getInitialURL(),

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  /** Resolves to the URL that the browser was redirected to, or null if the user closed it. */
  async openAuthSession(url, redirectUrl) {
    const result = await WebBrowser.openAuthSessionAsync(url, redirectUrl);
    return result.type === 'success' ? result.url : null;
  },

  clearImageCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
};
