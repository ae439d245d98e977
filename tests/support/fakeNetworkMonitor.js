export function createFakeNetworkMonitor() {
  const listeners = new Set();
  let state = { isConnected: true, isWifi: true };
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
    setState(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener(state));
    },
  };
}
