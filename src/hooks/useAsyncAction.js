import { useRef, useState } from 'react';
import { showErrorToast } from '../components/Toasts.js';

/**
 * Returns `[runAction, isRunning]` for an async `action`. A call made while it runs is ignored, and
 * a failure goes to `onError`.
 */
export function useAsyncAction(action, onError = showErrorToast) {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
