import { createAsyncThunk, createSelector, createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getAlbumIds } from '../../functions/shared/audience.js';
import { createRecordStore } from '../utilities/recordStore.js';
import {
  selectAudienceKeys,
  selectHasLoadedGrants,
  selectIsOnline,
  selectUserId,
  subscribeWhileSignedIn,
} from './sessionSlice.js';
import { subscribeToSelector } from './subscribeToSelector.js';

const isAlbumList = (albums) =>
  albums === null || albums.every(({ title }) => typeof title === 'string');

const RECORD_FORMAT = {
  name: 'albums',
  version: 1,
  isValid: (record) => isAlbumList(record.ownAlbums) && isAlbumList(record.sharedAlbums),
};

// A list is null until it has loaded, from the server or from the device.
const initialState = {
  ownAlbums: null,
  ownError: null,
  ownAttemptCount: 0,
  sharedAlbums: null,
  sharedError: null,
  sharedRequestId: null,
};

export const loadSharedAlbums = createAsyncThunk(
  'albums/loadShared',
  (_, { getState, extra }) => extra.api.albums.getSharedAlbums(selectUserId(getState())),
  {
    condition: (_, { getState }) => selectUserId(getState()) !== null,
    serializeError: ({ errorCode }) => ({ errorCode }),
  },
);

const albumsSlice = createSlice({
  name: 'albums',
  initialState,
  reducers: {
    clearAlbums: () => initialState,
    restoreAlbums(state, { payload: { ownAlbums, sharedAlbums } }) {
      Object.assign(state, { ownAlbums, sharedAlbums });
    },
    setOwnAlbums(state, { payload: ownAlbums }) {
      Object.assign(state, { ownAlbums, ownError: null });
    },
    setOwnError(state, { payload: { errorCode } }) {
      state.ownError = { errorCode };
    },
    retryOwnAlbums(state) {
      state.ownError = null;
      state.ownAttemptCount += 1;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(loadSharedAlbums.pending, (state, { meta }) => {
        Object.assign(state, { sharedRequestId: meta.requestId, sharedError: null });
      })
      .addCase(loadSharedAlbums.fulfilled, (state, { meta, payload }) => {
        if (meta.requestId === state.sharedRequestId) state.sharedAlbums = payload;
      })
      .addCase(loadSharedAlbums.rejected, (state, { meta, error }) => {
        if (meta.requestId === state.sharedRequestId) state.sharedError = error;
      }),
  selectors: {
    selectOwnAlbums: (state) => state.ownAlbums,
    selectOwnAlbumsError: (state) => state.ownError,
    selectOwnAttemptCount: (state) => state.ownAttemptCount,
    selectSharedAlbums: (state) => state.sharedAlbums,
    selectSharedAlbumsError: (state) => state.sharedError,
    selectStoredAlbum(state, albumId) {
      const hasId = (album) => album.id === albumId;
      return state.ownAlbums?.find(hasId) ?? state.sharedAlbums?.find(hasId);
    },
  },
});

const { clearAlbums, restoreAlbums, setOwnAlbums, setOwnError } = albumsSlice.actions;
const { selectOwnAttemptCount } = albumsSlice.selectors;
export const albumsReducer = albumsSlice.reducer;
export const { retryOwnAlbums } = albumsSlice.actions;
export const {
  selectOwnAlbums,
  selectOwnAlbumsError,
  selectSharedAlbums,
  selectSharedAlbumsError,
  selectStoredAlbum,
} = albumsSlice.selectors;

// The result keeps its identity until the user joins or leaves an album.
const selectMemberAlbumIds = createSelector(
  [selectHasLoadedGrants, selectAudienceKeys],
  (hasLoadedGrants, audienceKeys) => (hasLoadedGrants ? getAlbumIds(audienceKeys) : null),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

function subscribeToAlbumLists({ store, api }, userId) {
  const reloadSharedAlbums = () => store.dispatch(loadSharedAlbums());
  const subscribeToOwnAlbums = () =>
    api.albums.subscribeToOwnAlbums(
      userId,
      (albums) => store.dispatch(setOwnAlbums(albums)),
      (error) => store.dispatch(setOwnError(error)),
    );

  let unsubscribeFromOwnAlbums = subscribeToOwnAlbums();
  if (selectHasLoadedGrants(store.getState())) reloadSharedAlbums();
  const stopFunctions = [
    subscribeToSelector(store, selectOwnAttemptCount, () => {
      unsubscribeFromOwnAlbums();
      unsubscribeFromOwnAlbums = subscribeToOwnAlbums();
    }),
    subscribeToSelector(store, selectMemberAlbumIds, reloadSharedAlbums),
    subscribeToSelector(store, selectIsOnline, (isOnline) => isOnline && reloadSharedAlbums()),
    () => unsubscribeFromOwnAlbums(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

/** Keeps the user's own and shared albums on the device, so that they can be picked offline. */
export async function startAlbums({ store, services, api }) {
  const recordStore = createRecordStore(services.keyValueStore, RECORD_FORMAT);
  const [record] = await recordStore.loadAll();
  if (record?.userId === selectUserId(store.getState())) store.dispatch(restoreAlbums(record));

  function saveLists() {
    const state = store.getState();
    const lists = { ownAlbums: selectOwnAlbums(state), sharedAlbums: selectSharedAlbums(state) };
    // This is a cache: after a failed write, the lists load from the server again.
    recordStore.save('lists', { userId: selectUserId(state), ...lists }).catch(() => {});
  }

  const stopFunctions = [
    subscribeToSelector(store, selectUserId, () => store.dispatch(clearAlbums())),
    subscribeToSelector(store, selectOwnAlbums, saveLists),
    subscribeToSelector(store, selectSharedAlbums, saveLists),
    subscribeWhileSignedIn(store, (userId) => subscribeToAlbumLists({ store, api }, userId)),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
