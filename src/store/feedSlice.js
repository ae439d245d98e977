import { createSelector, createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { createRecordStore } from '../utilities/recordStore.js';
import { selectHiddenItemIds, selectHiddenUserIds, selectUserId } from './sessionSlice.js';
import { subscribeToSelector } from './subscribeToSelector.js';

/** The newest entries have one listener, and their posts are cached on the device. */
export const LIVE_ENTRY_COUNT = 50;
export const OLDER_PAGE_SIZE = 20;
const CACHE_RECORD_ID = 'posts';

// `entries` is null until the cache or the server has supplied it.
const initialState = { userId: null, entries: null, postsById: {}, hasMore: false };

function mergePost(state, { audience, ...post }) {
  // The remaining fields are primitives, so an unchanged post keeps its identity.
  state.postsById[post.id] = Object.assign(state.postsById[post.id] ?? { isLiked: false }, post);
}

// Photo detail opens from this copy, so a post that has left the feed must not stay in it.
function removeUnlistedPosts(state) {
  const listedIds = new Set(state.entries.map(({ id }) => id));
  for (const postId of Object.keys(state.postsById)) {
    if (!listedIds.has(postId)) delete state.postsById[postId];
  }
}

const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    resetFeed(state, { payload: { userId, posts = [] } }) {
      const entries = posts.map(({ id, ownerId, createdAt }) => ({ id, ownerId, createdAt }));
      const postsById = Object.fromEntries(posts.map((post) => [post.id, post]));
      return { userId, entries: entries.length > 0 ? entries : null, postsById, hasMore: false };
    },
    setNewestEntries(state, { payload: { entries, shouldKeepOlder } }) {
      const isFullPage = entries.length === LIVE_ENTRY_COUNT;
      const loadedEntries = shouldKeepOlder && isFullPage ? (state.entries ?? []) : [];
      // Older pages are kept only if they continue from this page, so the list has no gap.
      const lastIndex = loadedEntries.findIndex(({ id }) => id === entries.at(-1).id);
      const olderEntries = lastIndex === -1 ? [] : loadedEntries.slice(lastIndex + 1);
      state.entries = [...entries, ...olderEntries];
      if (olderEntries.length === 0) state.hasMore = isFullPage;
      removeUnlistedPosts(state);
    },
    appendOlderEntries(state, { payload: { afterId, entries } }) {
      if (state.entries?.at(-1)?.id !== afterId) return;
      state.entries.push(...entries);
      state.hasMore = entries.length === OLDER_PAGE_SIZE;
    },
    mergePosts(state, { payload: posts }) {
      posts.forEach((post) => mergePost(state, post));
    },
    setIsLiked(state, { payload: { postId, isLiked } }) {
      if (state.postsById[postId]) state.postsById[postId].isLiked = isLiked;
    },
    removeFeedPost(state, { payload: postId }) {
      state.entries = state.entries?.filter(({ id }) => id !== postId) ?? null;
      delete state.postsById[postId];
    },
  },
});

export const feedReducer = feedSlice.reducer;
const { resetFeed } = feedSlice.actions;
export const { setNewestEntries, appendOlderEntries, mergePosts, setIsLiked, removeFeedPost } =
  feedSlice.actions;

export const selectFeed = (state) =>
  state.feed.userId === selectUserId(state) ? state.feed : initialState;

export const selectFeedPost = (state, postId) => selectFeed(state).postsById[postId];

/** Selects the entries that are neither blocked nor reported, or undefined while they load. */
export const selectFeedEntries = createSelector(
  [(state) => selectFeed(state).entries, selectHiddenUserIds, selectHiddenItemIds],
  (entries, hiddenUserIds, hiddenItemIds) =>
    entries?.filter(
      ({ id, ownerId }) => !hiddenUserIds.includes(ownerId) && !hiddenItemIds.includes(id),
    ),
);

const selectPostsToCache = createSelector(
  [selectFeedEntries, (state) => selectFeed(state).postsById],
  (entries = [], postsById) =>
    entries.slice(0, LIVE_ENTRY_COUNT).flatMap(({ id }) => postsById[id] ?? []),
);

function isValidCache({ userId, posts }) {
  const isValidPost = (post) =>
    [post.id, post.ownerId, post.storageKey, post.caption].every(
      (value) => typeof value === 'string',
    ) &&
    [post.width, post.height, post.createdAt, post.likeCount, post.commentCount].every(
      Number.isFinite,
    );
  return typeof userId === 'string' && posts.every(isValidPost);
}

/** Restores the cached posts, keeps the cache current, and empties it when the user changes. */
export async function startFeed({ store, services }) {
  const cache = createRecordStore(services.keyValueStore, {
    name: 'feed',
    version: 1,
    isValid: isValidCache,
  });
  const clearCache = () => cache.remove(CACHE_RECORD_ID);
  const launchUserId = selectUserId(store.getState());
  const [record] = await cache.loadAll();
  if (record && record.userId !== launchUserId) await clearCache();
  store.dispatch(resetFeed(record?.userId === launchUserId ? record : { userId: launchUserId }));

  const stopUserListener = subscribeToSelector(store, selectUserId, (userId, previousUserId) => {
    store.dispatch(resetFeed({ userId }));
    if (previousUserId) services.system.clearImageCache();
  });
  const stopCaching = subscribeToSelector(store, selectPostsToCache, (posts, previousPosts) => {
    if (shallowEqual(posts, previousPosts)) return;
    const userId = selectUserId(store.getState());
    // An outdated cache could show a post that is no longer shared, so a failed save removes it.
    if (posts.length === 0) clearCache();
    else cache.save(CACHE_RECORD_ID, { userId, posts }).catch(clearCache);
  });

  return () => {
    stopUserListener();
    stopCaching();
  };
}
