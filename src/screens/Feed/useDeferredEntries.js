import { useMemo, useState } from 'react';

const TOP_THRESHOLD = 80;

/**
 * Leaves new entries out of `shownEntries` while the list is scrolled down, so that the visible
 * cards do not move. `trackScroll` is the list's scroll handler.
 */
export function useDeferredEntries(entries) {
  const newestTimeMs = entries[0].createdAt;
  const [isAtTop, setIsAtTop] = useState(true);
  const [cutoffTimeMs, setCutoffTimeMs] = useState(newestTimeMs);
  if (isAtTop && cutoffTimeMs !== newestTimeMs) setCutoffTimeMs(newestTimeMs);

  const shownEntries = useMemo(
    () => entries.filter((entry) => entry.createdAt <= cutoffTimeMs),
    [entries, cutoffTimeMs],
  );
  return {
    shownEntries,
    showAllEntries: () => setCutoffTimeMs(newestTimeMs),
    trackScroll: ({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < TOP_THRESHOLD),
  };
}
