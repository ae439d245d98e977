import { getAlbumKey, getAlbumQueryKeys } from '../../functions/shared/audience.js';
import { createAlbumsApi } from '../../src/api/albums.js';
import { createFeedApi } from '../../src/api/feed.js';
import { createPostsApi } from '../../src/api/posts.js';

export const PAGE_SIZE = 20;

/** Resolves to the first value that an API's `subscribe(input, onChange, onError)` reports. */
export function getFirstValue(subscribe, input) {
  return new Promise((resolve, reject) => {
    const resolveOnce = (value) => {
      unsubscribe();
      resolve(value);
    };
    const unsubscribe = subscribe(input, resolveOnce, reject);
  });
}

/** Runs the app's queries for a feed page, and returns the number of documents received. */
export async function readFeedPage(client) {
  const entries = await createFeedApi(client).getEntries({
    userId: client.id,
    maxCount: PAGE_SIZE,
  });
  const posts = await Promise.all(entries.map(({ id }) => createPostsApi(client).getPost(id)));
  return entries.length + posts.length;
}

/** Runs the app's queries as a member, and returns the number of documents received. */
export async function openAlbum(client, albumId) {
  const album = await getFirstValue(createAlbumsApi(client).subscribeToAlbum, albumId);
  const posts = await getFirstValue(createPostsApi(client).subscribeToAlbumPosts, {
    albumId,
    audienceKeys: getAlbumQueryKeys(album, client.id, [getAlbumKey(albumId)]),
    maxCount: PAGE_SIZE,
  });
  return 1 + posts.length;
}
