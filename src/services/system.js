import { Image } from 'expo-image';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

/**
 * Returns, once, the link that opened the app. React Native's getInitialURL would miss it when
 * Android restores a killed app, where it arrives as a new intent before JavaScript has loaded.
 */
function takeInitialUrl() {
  const url = Linking.getLinkingURL();
  Linking.clearInitialURL();
  return url;
}

export const system = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  getInitialUrl: async () => takeInitialUrl(),

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      // expo-linking also stores this URL, and a remounted navigator would open it again.
      Linking.clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },

  /** Resolves to the URL that the browser was redirected to, or null if the user closed it. */
  async openAuthSession(url, redirectUrl) {
    const result = await WebBrowser.openAuthSessionAsync(url, redirectUrl);
    return result.type === 'success' ? result.url : null;
  },

  clearImageCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
};
