import { showToast } from '../../src/components/Toasts.js';

const POPUP_POLL_INTERVAL_MS = 500;

async function noop() {}

export const haptics = { playImpact: noop, playSelection: noop, playSuccess: noop };

export const systemShare = {
  async shareFile(uri) {
    Object.assign(document.createElement('a'), { href: uri, download: 'dapple.jpg' }).click();
  },
  shareLink: async (url) => showToast(`A phone opens its share sheet with ${url}`),
  copyText: (text) => navigator.clipboard.writeText(text),
};

export const system = {
  openSettings: async () => showToast('A phone opens Dapple’s page in Settings.'),
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  // In a browser, React Navigation reads links from the address bar.
  getInitialUrl: async () => null,
  subscribeToUrls: () => noop,
  clearImageCache: noop,

  /** A browser cannot follow a dapple:// redirect, so the fake approval page posts it here. */
  openAuthSession(url) {
    const popup = window.open(url);
    return new Promise((resolve) => {
      const timer = setInterval(() => popup.closed && endSession(null), POPUP_POLL_INTERVAL_MS);
      function receiveMessage({ source, data }) {
        if (source === popup) endSession(data.redirectUrl);
      }
      function endSession(redirectUrl) {
        popup.close();
        clearInterval(timer);
        window.removeEventListener('message', receiveMessage);
        resolve(redirectUrl);
      }
      window.addEventListener('message', receiveMessage);
    });
  },
};
