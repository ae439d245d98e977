/** Wraps `callAction` so that each subscriber receives the name of an action that succeeded. */
export function observeActions(callAction) {
  const listeners = new Set();
  return {
    async callAction(action, input) {
      const result = await callAction(action, input);
      listeners.forEach((listener) => listener(action));
      return result;
    },

    subscribeToActions(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
