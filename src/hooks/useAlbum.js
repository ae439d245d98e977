import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { selectUnsavedAlbum } from '../store/albumChoices.js';
import { selectStoredAlbum } from '../store/albumsSlice.js';
import { selectHiddenUserIds } from '../store/sessionSlice.js';
import { useApi } from './useServices.js';
import { useSubscription } from './useSubscription.js';

/**
 * Returns the live `album`, or the device's copy until the server responds, with `isLoading`,
 * `error` and `retry`. `isUnavailable` is true for an album that is deleted, forbidden, or owned by
 * a blocked user. A null `albumId` loads nothing.
 */
export function useAlbum(albumId) {
  const api = useApi();
  const hiddenUserIds = useSelector(selectHiddenUserIds);
  const storedAlbum = useSelector((state) => selectStoredAlbum(state, albumId));
  const unsavedAlbum = useSelector((state) => selectUnsavedAlbum(state, albumId));
  const subscribe = useCallback(
    (...listeners) => api.albums.subscribeToAlbum(albumId, ...listeners),
    [api, albumId],
  );
  // The rules deny a listener on an album that the server does not have yet.
  const { data, error, isLoading, retry } = useSubscription(
    albumId && !unsavedAlbum ? subscribe : null,
  );

  const isUnavailable =
    data === null ||
    error?.errorCode === ErrorCode.NOT_FOUND ||
    hiddenUserIds.includes(data?.ownerId);
  const album = isUnavailable ? undefined : (data ?? storedAlbum ?? unsavedAlbum);
  return {
    album,
    isUnavailable,
    isLoading: isLoading && !album,
    error: album ? undefined : error,
    retry,
  };
}
