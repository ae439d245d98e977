import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { selectUserId } from '../store/sessionSlice.js';
import { setUserSummary } from '../store/userSummariesSlice.js';
import { useApi } from './useServices.js';
import { useSubscription } from './useSubscription.js';

/** Opens FinishProfile for a login without a profile, which an interrupted registration leaves. */
export function useProfileGate() {
  const api = useApi();
  const dispatch = useDispatch();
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
    // The listener can lag behind a profile that was just created, so the profile is requested too.
    api.users
      .getProfile(userId)
      .then(({ id, displayName, avatarUrl }) => {
        dispatch(setUserSummary({ id, displayName, avatarUrl }));
      })
      .catch(({ errorCode }) => {
        if (isActive && errorCode === ErrorCode.NOT_FOUND) navigation.navigate('FinishProfile');
      });
    return () => {
      isActive = false;
    };
  }, [api, dispatch, navigation, isFocused, isSummaryAbsent, userId]);
}
