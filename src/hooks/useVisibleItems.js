import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectHiddenItemIds, selectHiddenUserIds } from '../store/sessionSlice.js';

/** Filters out the `items` that the user reported, or whose `userField` is a blocked user. */
export function useVisibleItems(items, userField) {
  const hiddenUserIds = useSelector(selectHiddenUserIds);
  const hiddenItemIds = useSelector(selectHiddenItemIds);
  return useMemo(
    () =>
      (items ?? []).filter(
        (item) => !hiddenUserIds.includes(item[userField]) && !hiddenItemIds.includes(item.id),
      ),
    [items, userField, hiddenUserIds, hiddenItemIds],
  );
}
