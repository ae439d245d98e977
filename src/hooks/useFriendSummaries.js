import { useCallback } from 'react';
import { useRequest } from './useRequest.js';
import { useApi } from './useServices.js';

/** Like useRequest, for the friends of `userId` as `{ id, displayName, avatarUrl }`, by name. */
export function useFriendSummaries(userId) {
  const api = useApi();
  const loadSummaries = useCallback(() => api.users.listFriends(userId), [api, userId]);
  return useRequest(userId ? loadSummaries : null);
}
