import NetInfo from '@react-native-community/netinfo';

// By default, on iOS, the library polls a Google address for a value that Dapple does not read.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor = {
  /** Reports `{ isConnected, isWifi }` at once and on each change. Returns unsubscribe. */
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected, type }) =>
      listener({
        // Null means unknown, which counts as connected so that requests are attempted.
        isConnected: isConnected !== false,
        isWifi: type === 'wifi' || type === 'ethernet',
      }),
    ),
};
