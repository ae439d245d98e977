import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';

/** Returns the post "post<index>" of "theo". A higher index is an older post. */
export function createPostDocument(index, fields) {
  return {
    id: `post${index}`,
    ownerId: 'theo',
    albumId: null,
    storageKey: `posts/theo/post${index}`,
    width: 400,
    height: 300,
    caption: `Caption ${index}`,
    visibility: 'friends',
    hideLocation: true,
    likeCount: 0,
    commentCount: 0,
    createdAt: Date.UTC(2025, 0, 1) - index,
    ...fields,
  };
}

/**
 * Returns an in-memory `api` for the post screens, as the user "maya" sees it. `updateData`
 * replaces parts of the data and notifies the open `listeners`.
 */
export function createFakePostsApi(initialData) {
  const data = { posts: [], comments: [], albums: [], likedIds: [], mutedIds: [], ...initialData };
  const listeners = new Set();

  function updateData(changes) {
    Object.assign(data, changes);
    [...listeners].forEach((listener) => listener());
  }

  function createSubscriber(readValue) {
    return (parameters, onChange) => {
      let lastJson;
      function notifyIfChanged() {
        const json = JSON.stringify(readValue(parameters) ?? null);
        if (json !== lastJson && listeners.has(notifyIfChanged)) onChange(JSON.parse(json));
        lastJson = json;
      }
      listeners.add(notifyIfChanged);
      Promise.resolve().then(notifyIfChanged);
      return () => void listeners.delete(notifyIfChanged);
    };
  }

  const subscribeToNothing = () => () => {};
  const findPost = (postId) => data.posts.find(({ id }) => id === postId);
  const getFeed = () => data.posts.filter(({ id }) => !data.mutedIds.includes(id));

  function getEntries({ maxCount, afterEntry }) {
    return getFeed()
      .filter((post) => !afterEntry || post.createdAt < afterEntry.createdAt)
      .slice(0, maxCount)
      .map(({ id, ownerId, createdAt }) => ({ id, ownerId, createdAt }));
  }

  async function setLike(postId, isLiked) {
    const likeCount = findPost(postId).likeCount + (isLiked ? 1 : -1);
    updateData({
      likedIds: isLiked ? [...data.likedIds, postId] : data.likedIds.filter((id) => id !== postId),
      posts: data.posts.map((post) => (post.id === postId ? { ...post, likeCount } : post)),
    });
  }

  async function createComment({ commentId: id, body }) {
    updateData({ comments: [{ id, authorId: 'maya', body, createdAt: 0 }, ...data.comments] });
  }

  const api = {
    activity: { subscribeToActivity: subscribeToNothing },
    albums: {
      subscribeToAlbum: createSubscriber((albumId) => data.albums.find(({ id }) => id === albumId)),
    },
    comments: {
      subscribeToComments: createSubscriber(({ maxCount }) => data.comments.slice(0, maxCount)),
      createComment: jest.fn(createComment),
    },
    feed: {
      subscribeToNewestEntries: createSubscriber(getEntries),
      subscribeToEntry: createSubscriber(({ postId }) => getFeed().find(({ id }) => id === postId)),
      getEntries: async (page) => getEntries(page),
    },
    likes: {
      subscribeToIsLiked: createSubscriber(({ postId }) => data.likedIds.includes(postId)),
      subscribeToLikes: subscribeToNothing,
      setLike: jest.fn(setLike),
    },
    mail: { subscribeToMail: subscribeToNothing },
    networks: {
      subscribeToCrossPosts: subscribeToNothing,
      subscribeToLinks: subscribeToNothing,
    },
    posts: {
      getPost: async (postId) => findPost(postId),
      subscribeToPost: createSubscriber(findPost),
      createPost: jest.fn(async () => {}),
    },
    users: { getSummary: async (id) => ({ id, displayName: id, avatarUrl: null }) },
  };
  return { api, data, listeners, updateData };
}

export function createNetworkError() {
  return new CodedError(ErrorCode.NETWORK, 'the server is unreachable');
}
