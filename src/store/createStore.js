import { configureStore } from '@reduxjs/toolkit';
import { createUploadQueue } from '../uploads/uploadQueue.js';
import { albumsReducer, startAlbums } from './albumsSlice.js';
import { draftsReducer, startDrafts } from './draftsSlice.js';
import { feedReducer, startFeed } from './feedSlice.js';
import { startNetworkLinkCache } from './networkLinkCache.js';
import { preferencesReducer, startPreferences } from './preferencesSlice.js';
import { sessionReducer, startSession } from './sessionSlice.js';
import { startUploads, uploadsReducer } from './uploadsSlice.js';
import { startUserSummaries, userSummariesReducer } from './userSummariesSlice.js';

// The second group reads the signed-in user and the Wi-Fi preference.
const START_GROUPS = [
  [startSession, startPreferences],
  [startUserSummaries, startDrafts, startUploads, startFeed, startAlbums, startNetworkLinkCache],
];

export function createStore({ services, api }) {
  const uploadQueue = createUploadQueue({ ...services, postsApi: api.posts });
  return configureStore({
    reducer: {
      albums: albumsReducer,
      drafts: draftsReducer,
      feed: feedReducer,
      preferences: preferencesReducer,
      session: sessionReducer,
      uploads: uploadsReducer,
      userSummaries: userSummariesReducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, api, uploadQueue } },
        // Both checks traverse the whole state on every action, which drops frames in the editor.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

/**
 * Loads the stored state and opens the app-wide listeners. Resolves to a stop function. If a slice
 * fails to start, it stops the others and rejects.
 */
export async function startStore(dependencies) {
  const stopFunctions = [];
  const stopStore = () => stopFunctions.forEach((stopSlice) => stopSlice?.());

  for (const startFunctions of START_GROUPS) {
    const results = await Promise.allSettled(
      startFunctions.map((startSlice) => startSlice(dependencies)),
    );
    stopFunctions.push(...results.map((result) => result.value));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) {
      stopStore();
      throw failure.reason;
    }
  }
  return stopStore;
}
