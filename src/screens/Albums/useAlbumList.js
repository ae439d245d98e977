import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { usePagedSubscription } from '../../hooks/usePagedSubscription.js';
import { useApi } from '../../hooks/useServices.js';
import { useVisibleItems } from '../../hooks/useVisibleItems.js';
import { selectAllOwnAlbums } from '../../store/albumChoices.js';
import {
  loadSharedAlbums,
  retryOwnAlbums,
  selectOwnAlbumsError,
  selectSharedAlbums,
  selectSharedAlbumsError,
} from '../../store/albumsSlice.js';

function useOwnList() {
  const dispatch = useDispatch();
  return {
    data: useSelector(selectAllOwnAlbums),
    error: useSelector(selectOwnAlbumsError),
    retry: () => dispatch(retryOwnAlbums()),
  };
}

function useSharedList(isShown) {
  const dispatch = useDispatch();
  // Shared albums have no listeners, so their covers and counts reload when the list is shown.
  useFocusEffect(
    useCallback(() => {
      if (isShown) dispatch(loadSharedAlbums());
    }, [dispatch, isShown]),
  );
  return {
    data: useSelector(selectSharedAlbums),
    error: useSelector(selectSharedAlbumsError),
    retry: () => dispatch(loadSharedAlbums()),
  };
}

function usePublicList(isShown) {
  const api = useApi();
  const subscribe = useCallback(
    (maxCount, ...listeners) => api.albums.subscribeToPublicAlbums({ maxCount }, ...listeners),
    [api],
  );
  return usePagedSubscription(isShown ? subscribe : null);
}

/** `listName` is 'own', 'shared' or 'public'. */
export function useAlbumList(listName) {
  const lists = {
    own: useOwnList(),
    shared: useSharedList(listName === 'shared'),
    public: usePublicList(listName === 'public'),
  };
  const { data, error, retry, loadMore } = lists[listName];
  return {
    albums: useVisibleItems(data, 'ownerId'),
    hasLoaded: Boolean(data),
    error,
    retry,
    loadMore,
  };
}
