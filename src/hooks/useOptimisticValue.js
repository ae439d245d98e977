import { useRef, useState } from 'react';
import { showErrorToast } from '../components/Toasts.js';

/**
 * Returns `[value, changeValue]` for a primitive that the server stores. A change shows at once and
 * rolls back with a message if `saveValue` fails. Saves run in sequence, so fast changes end in the
 * last value. In a recycled list row, `itemId` keeps one item's change from showing on another.
 */
export function useOptimisticValue(storedValue, saveValue, itemId) {
  const [change, setChange] = useState(null);
  const lastSave = useRef(Promise.resolve());

  const isPending = change !== null && change.itemId === itemId;
  if (change?.isSaved && (!isPending || change.value === storedValue)) setChange(null);

  function changeValue(value) {
    const nextChange = { itemId, value, isSaved: false };
    const replaceChange = (replacement) =>
      setChange((current) => (current === nextChange ? replacement : current));

    setChange(nextChange);
    lastSave.current = lastSave.current.then(async () => {
      try {
        await saveValue(value);
        replaceChange({ ...nextChange, isSaved: true });
      } catch (error) {
        replaceChange(null);
        showErrorToast(error);
      }
    });
  }

  return [isPending ? change.value : storedValue, changeValue];
}
