import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useRequest } from '../../hooks/useRequest.js';
import { useApi } from '../../hooks/useServices.js';
import { selectIsOnline } from '../../store/sessionSlice.js';

/** The search is not live, so it repeats when the map is shown again and when the network returns. */
export function useNearbyPosts(origin, radiusKm) {
  const api = useApi();
  const isOnline = useSelector(selectIsOnline);
  const isActive = useIsFocused() && isOnline;
  const wasActive = useRef(isActive);
  const search = useRequest(
    useCallback(() => api.map.searchNearby(origin, radiusKm), [api, origin, radiusKm]),
  );
  const { retry } = search;

  useEffect(() => {
    if (isActive && !wasActive.current) retry();
    wasActive.current = isActive;
  }, [isActive, retry]);

  return search;
}
