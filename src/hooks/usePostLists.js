import { useCallback } from 'react';
import { useSelector, useStore } from 'react-redux';
import { getAlbumQueryKeys } from '../../functions/shared/audience.js';
import { selectAudienceKeys, selectUserId } from '../store/sessionSlice.js';
import { usePagedSubscription } from './usePagedSubscription.js';
import { useApi } from './useServices.js';
import { useVisibleItems } from './useVisibleItems.js';

function usePostList(subscribe, pageSize) {
  const { data, ...subscription } = usePagedSubscription(subscribe, pageSize);
  return { ...subscription, posts: useVisibleItems(data, 'ownerId') };
}

/** Returns the live, paged posts of `album` that the user can see, for PhotoGrid. */
export function useAlbumPosts(album, pageSize) {
  const api = useApi();
  const store = useStore();
  const { id, ownerId } = album ?? {};

  const subscribe = useCallback(
    (maxCount, onChange, onError) => {
      // Read at each resubscription, so that a change of access does not reset the list.
      const state = store.getState();
      const audienceKeys = getAlbumQueryKeys(
        { id, ownerId },
        selectUserId(state),
        selectAudienceKeys(state),
      );
      const page = { albumId: id, audienceKeys, maxCount };
      return api.posts.subscribeToAlbumPosts(page, onChange, onError);
    },
    [api, store, id, ownerId],
  );
  return usePostList(album ? subscribe : null, pageSize);
}

/** Returns all of the signed-in user's posts, live and paged, for PhotoGrid. */
export function useOwnPosts() {
  const api = useApi();
  const userId = useSelector(selectUserId);
  const subscribe = useCallback(
    (maxCount, onChange, onError) =>
      api.posts.subscribeToOwnPosts({ userId, maxCount }, onChange, onError),
    [api, userId],
  );
  return usePostList(userId ? subscribe : null);
}
