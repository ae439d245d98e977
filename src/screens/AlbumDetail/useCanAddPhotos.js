import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { canContribute } from '../../../functions/shared/audience.js';
import { useApi } from '../../hooks/useServices.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { selectStoredAlbum } from '../../store/albumsSlice.js';
import { selectUserId } from '../../store/sessionSlice.js';

/** Also true for a signed-out user who could add photos after signing in. */
export function useCanAddPhotos(album) {
  const api = useApi();
  const userId = useSelector(selectUserId);
  const storedRole = useSelector((state) => selectStoredAlbum(state, album.id)?.role);
  const subscribe = useCallback(
    (...listeners) => api.albums.subscribeToMember({ albumId: album.id, userId }, ...listeners),
    [api, album.id, userId],
  );
  const { data: member } = useSubscription(userId && userId !== album.ownerId ? subscribe : null);
  return canContribute(album, { userId, role: member === undefined ? storedRole : member?.role });
}
