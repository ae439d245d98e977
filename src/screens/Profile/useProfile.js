import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useRequest } from '../../hooks/useRequest.js';
import { useApi } from '../../hooks/useServices.js';

/** Loads a profile as the viewer may see it. It reloads on a return to the screen. */
export function useProfile(userId) {
  const api = useApi();
  const navigation = useNavigation();
  const loadProfile = useCallback(() => api.users.getProfile(userId), [api, userId]);
  const { data: profile, error, isLoading, retry } = useRequest(loadProfile);

  useEffect(
    () => (isLoading ? undefined : navigation.addListener('focus', retry)),
    [navigation, isLoading, retry],
  );

  return { profile, error, isLoading, retry };
}
