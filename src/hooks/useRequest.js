import { useCallback } from 'react';
import { useSubscription } from './useSubscription.js';

/**
 * Like useSubscription, for a memoized async function `load`. `retry` runs it again. While
 * `isPaused`, the last result stays and nothing runs; `load` runs again afterwards.
 */
export function useRequest(load, { isPaused = false } = {}) {
  const subscribe = useCallback(
    (onChange, onError) => {
      let isActive = true;
      load().then(
        (data) => isActive && onChange(data),
        (error) => isActive && onError(error),
      );
      return () => {
        isActive = false;
      };
    },
    [load],
  );
  return useSubscription(load && !isPaused ? subscribe : null, subscribe);
}
