import { useCallback } from 'react';
import { useSubscription } from './useSubscription.js';

/** Like useSubscription, for a memoized async function `load`. `retry` runs it again. */
export function useRequest(load) {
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
  return useSubscription(load ? subscribe : null);
}
