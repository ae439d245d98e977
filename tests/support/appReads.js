import { getAlbumKey, getAlbumQueryKeys } from '../../functions/shared/audience.js';
import { createAlbumsApi } from '../../src/api/albums.js';
import { createFeedApi } from '../../src/api/feed.js';
import { createPostsApi } from '../../src/api/posts.js';

// These run the app's own queries as `client`, and return the number of documents received.

export const PAGE_SIZE = 20;

function getFirstValue(subscribe, input) {
  return new Promise((resolve, reject) => {
    const resolveOnce = (value) => {
      unsubscribe();
      resolve(value);
    };
    const unsubscribe = subscribe(input, resolveOnce, reject);
  });
}

export async function readFeedPage(client) {
  const entries = await createFeedApi(client).getEntries({
    userId: client.id,
    maxCount: PAGE_SIZE,
  });
  const posts = await Promise.all(entries.map(({ id }) => createPostsApi(client).getPost(id)));
  return entries.length + posts.length;
}

/** `client` is a member of the album. */
export async function openAlbum(client, albumId) {
  const album = await getFirstValue(createAlbumsApi(client).subscribeToAlbum, albumId);
  const posts = await getFirstValue(createPostsApi(client).subscribeToAlbumPosts, {
    albumId,
    audienceKeys: getAlbumQueryKeys(album, client.id, [getAlbumKey(albumId)]),
    maxCount: PAGE_SIZE,
  });
  return 1 + posts.length;
}
