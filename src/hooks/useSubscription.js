import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectAudienceKeys, selectUserId } from '../store/sessionSlice.js';

/**
 * Renders the live result of `subscribe(onChange, onError)`, which must be memoized and return its
 * unsubscribe function; null subscribes to nothing. The last result stays until `resultKey` changes.
 *
 * Firestore does not re-evaluate an open listener when only the user's access changes, so this
 * resubscribes then.
 */
export function useSubscription(subscribe, resultKey = subscribe) {
  const userId = useSelector(selectUserId);
  const audienceKeys = useSelector(selectAudienceKeys);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(
    () =>
      subscribe?.(
        (data) => setResult({ resultKey, userId, data }),
        (error) => setResult({ resultKey, userId, error }),
      ),
    [subscribe, resultKey, userId, audienceKeys, attemptCount],
  );

  const retry = useCallback(() => {
    setResult((previousResult) => (previousResult?.error ? null : previousResult));
    setAttemptCount((count) => count + 1);
  }, []);

  const isCurrent = result !== null && result.resultKey === resultKey && result.userId === userId;
  return {
    data: isCurrent ? result.data : undefined,
    error: isCurrent ? result.error : undefined,
    isLoading: Boolean(subscribe) && !isCurrent,
    retry,
  };
}
