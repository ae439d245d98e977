import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline, selectUserId } from '../store/sessionSlice.js';
import { loadUserSummary, selectUserSummary } from '../store/userSummariesSlice.js';

/** Returns `{ id, displayName, avatarUrl }`, or undefined while it loads. */
export function useUserSummary(userId) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const viewerId = useSelector(selectUserId);

  useEffect(() => {
    if (userId && isOnline) dispatch(loadUserSummary(userId));
  }, [dispatch, userId, isOnline, viewerId]);

  return useSelector((state) => selectUserSummary(state, userId));
}
