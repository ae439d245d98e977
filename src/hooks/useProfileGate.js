import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useSelector } from 'react-redux';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { selectUserId } from '../store/sessionSlice.js';
import { useApi } from './useServices.js';
import { useSubscription } from './useSubscription.js';

/** Opens FinishProfile for a login without a profile, which an interrupted registration leaves. */
export function useProfileGate() {
  const api = useApi();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const userId = useSelector(selectUserId);
  const subscribe = useCallback(
    (onChange, onError) => api.users.subscribeToSummary(userId, onChange, onError),
    [api, userId],
  );
  const isSummaryAbsent = useSubscription(userId ? subscribe : null).data === null;

  useEffect(() => {
    if (!isFocused || !isSummaryAbsent) return undefined;
    let isActive = true;
    // The listener can lag behind a profile that was just created, so the server confirms it.
    api.users.getProfile(userId).catch((error) => {
      if (isActive && error.errorCode === ErrorCode.NOT_FOUND) navigation.navigate('FinishProfile');
    });
    return () => {
      isActive = false;
    };
  }, [api, navigation, isFocused, isSummaryAbsent, userId]);
}
