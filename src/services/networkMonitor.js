import NetInfo from '@react-native-community/netinfo';

// By default, on iOS, the library polls a Google address for `isInternetReachable`.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor = {
  /**
   * Reports `{ isConnected, isWifi, reconnectionCount }` at once and on each change. Returns
   * unsubscribe. On Android a network without coverage can stay connected, and only
   * `reconnectionCount` changes when the coverage returns.
   */
  subscribe(listener) {
    let wasReachable = true;
    let reconnectionCount = 0;
    return NetInfo.addEventListener(({ isConnected, isInternetReachable, type }) => {
      if (isInternetReachable && !wasReachable) reconnectionCount += 1;
      wasReachable = isInternetReachable;
      listener({
        // Null means unknown, which counts as connected so that requests are attempted.
        isConnected: isConnected !== false,
        isWifi: type === 'wifi' || type === 'ethernet',
        reconnectionCount,
      });
    });
  },
};
