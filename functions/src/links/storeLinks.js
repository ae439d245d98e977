/** Returns where a visitor without the app can install it. `appStoreUrl` is optional. */
export function getStoreLinks({ appStoreUrl, androidPackage }) {
  const playUrl = `https://play.google.com/store/apps/details?id=${androidPackage}`;
  return [
    { label: 'App Store', url: appStoreUrl },
    { label: 'Google Play', url: playUrl },
  ].filter(({ url }) => url);
}
