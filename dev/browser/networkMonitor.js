function getNetworkState() {
  const isConnected = navigator.onLine;
  return { isConnected, isWifi: isConnected && navigator.connection?.type !== 'cellular' };
}

export const networkMonitor = {
  subscribe(listener) {
    const reportState = () => listener(getNetworkState());
    const controller = new AbortController();
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    navigator.connection?.addEventListener('change', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};
