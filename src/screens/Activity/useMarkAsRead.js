import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useApi } from '../../hooks/useServices.js';
import { selectUserId } from '../../store/sessionSlice.js';

/** Marks `items` as read while the screen is focused, and returns the ids that arrived unread. */
export function useMarkAsRead(items) {
  const api = useApi();
  const userId = useSelector(selectUserId);
  const unreadIds = useMemo(
    () => items.filter(({ isRead }) => !isRead).map(({ id }) => id),
    [items],
  );
  const [newItemIds, setNewItemIds] = useState(() => new Set());
  if (unreadIds.some((id) => !newItemIds.has(id)))
    setNewItemIds(new Set([...newItemIds, ...unreadIds]));

  useFocusEffect(
    useCallback(() => {
      api.activity.markAsRead(userId, unreadIds);
    }, [api, userId, unreadIds]),
  );
  return newItemIds;
}
