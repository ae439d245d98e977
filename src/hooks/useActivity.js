import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectHiddenItemIds, selectHiddenUserIds, selectUserId } from '../store/sessionSlice.js';
import { filterVisibleActivity } from '../utilities/activityItems.js';
import { usePagedSubscription } from './usePagedSubscription.js';
import { useApi } from './useServices.js';

/** Returns the signed-in user's live, paged activity `items`, without any that they cannot open. */
export function useActivity({ pageSize, isUnreadOnly = false }) {
  const api = useApi();
  const userId = useSelector(selectUserId);
  const hiddenUserIds = useSelector(selectHiddenUserIds);
  const hiddenItemIds = useSelector(selectHiddenItemIds);
  const subscribe = useCallback(
    (maxCount, ...listeners) =>
      api.activity.subscribeToActivity({ userId, maxCount, isUnreadOnly }, ...listeners),
    [api, userId, isUnreadOnly],
  );
  const { data, ...subscription } = usePagedSubscription(userId ? subscribe : null, pageSize);
  const items = useMemo(
    () => filterVisibleActivity(data ?? [], { hiddenUserIds, hiddenItemIds }),
    [data, hiddenUserIds, hiddenItemIds],
  );
  return { ...subscription, items };
}
