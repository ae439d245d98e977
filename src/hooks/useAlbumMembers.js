import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { getAlbumKey } from '../../functions/shared/audience.js';
import { MAX_ALBUM_MEMBER_COUNT } from '../../functions/shared/limits.js';
import { selectAudienceKeys, selectUserId } from '../store/sessionSlice.js';
import { useApi } from './useServices.js';
import { useSubscription } from './useSubscription.js';
import { useVisibleItems } from './useVisibleItems.js';

export function useIsAlbumMember(album) {
  const userId = useSelector(selectUserId);
  const audienceKeys = useSelector(selectAudienceKeys);
  return (
    Boolean(album) && (album.ownerId === userId || audienceKeys.includes(getAlbumKey(album.id)))
  );
}

/** Returns the live `members` of `album`, owner first. The list is empty unless `isMember`. */
export function useAlbumMembers(album, maxCount = MAX_ALBUM_MEMBER_COUNT) {
  const api = useApi();
  const albumId = album?.id;
  const isMember = useIsAlbumMember(album);
  const subscribe = useCallback(
    (...listeners) => api.albums.subscribeToMembers({ albumId, maxCount }, ...listeners),
    [api, albumId, maxCount],
  );
  const { data, ...subscription } = useSubscription(isMember ? subscribe : null);
  return { ...subscription, isMember, members: useVisibleItems(data, 'userId') };
}
