export const networkMonitor = {
  subscribe(listener) {
    const reportState = () => listener({ isConnected: navigator.onLine, isWifi: navigator.onLine });
    const controller = new AbortController();
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};
