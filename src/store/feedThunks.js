import { ErrorCode } from '../../functions/shared/errorCodes.js';
import {
  setIsLiked,
  LIVE_ENTRY_COUNT,
  setNewestEntries,
  OLDER_PAGE_SIZE,
  appendOlderEntries,
  removeFeedPost,
  mergePosts,
  selectFeed,
  selectFeedPost,
} from './feedSlice.js';
import { selectUserId } from './sessionSlice.js';

/**
 * Loads posts ahead of their cards, so that each card mounts at its final height and the offline
 * cache is complete. A post that fails here is resolved by its card's listener.
 */
function preloadPosts(entries) {
  return async (dispatch, getState, { api }) => {
    const userId = selectUserId(getState());
    const isMissing = ({ id }) => !selectFeedPost(getState(), id);
    const reads = entries.filter(isMissing).map(({ id }) => api.posts.getPost(id));
    const posts = (await Promise.allSettled(reads)).flatMap((read) => read.value ?? []);
    if (selectUserId(getState()) === userId) dispatch(mergePosts(posts.filter(isMissing)));
  };
}

/** Listens to the newest entries, and returns the unsubscribe function. */
export function subscribeToFeed(onChange, onError) {
  return (dispatch, getState, { api }) => {
    const page = { userId: selectUserId(getState()), maxCount: LIVE_ENTRY_COUNT };
    const receiveEntries = (entries) => {
      dispatch(setNewestEntries({ entries, shouldKeepOlder: true }));
      dispatch(preloadPosts(entries));
      onChange(entries);
    };
    return api.feed.subscribeToNewestEntries(page, receiveEntries, onError);
  };
}

export function refreshFeed() {
  return async (dispatch, getState, { api }) => {
    const userId = selectUserId(getState());
    const entries = await api.feed.getEntries({ userId, maxCount: LIVE_ENTRY_COUNT });
    if (selectUserId(getState()) !== userId) return;
    dispatch(setNewestEntries({ entries, shouldKeepOlder: false }));
  };
}

export function loadOlderEntries() {
  return async (dispatch, getState, { api }) => {
    const { userId, entries: loadedEntries, hasMore } = selectFeed(getState());
    if (!hasMore) return;
    const afterEntry = loadedEntries.at(-1);
    const entries = await api.feed.getEntries({ userId, maxCount: OLDER_PAGE_SIZE, afterEntry });
    await dispatch(preloadPosts(entries));
    dispatch(appendOlderEntries({ afterId: afterEntry?.id, entries }));
  };
}

/**
 * Keeps one card current, and returns the unsubscribe function. The feed's own listener does not
 * cover an older entry, so with `isOlderEntry` the entry gets a listener too.
 */
export function subscribeToFeedPost(postId, { isOlderEntry }) {
  return (dispatch, getState, { api }) => {
    const ids = { postId, userId: selectUserId(getState()) };
    let isLiked;

    const removePost = () => dispatch(removeFeedPost(postId));
    const removeIfDenied = (error) => error.errorCode === ErrorCode.NOT_FOUND && removePost();

    function receiveLike(value) {
      isLiked = value;
      dispatch(setIsLiked({ postId, isLiked }));
    }

    function receivePost(post) {
      dispatch(post ? mergePosts([post]) : removeFeedPost(postId));
      // The like can arrive before the post.
      if (isLiked) receiveLike(isLiked);
    }

    const unsubscribers = [
      api.posts.subscribeToPost(postId, receivePost, removeIfDenied),
      api.likes.subscribeToIsLiked(ids, receiveLike, removeIfDenied),
    ];
    if (isOlderEntry) {
      const removeIfAbsent = (entry) => !entry && removePost();
      unsubscribers.push(api.feed.subscribeToEntry(ids, removeIfAbsent, removeIfDenied));
    }
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
