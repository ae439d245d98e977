import { createAccessApi } from './access.js';
import { createActivityApi } from './activity.js';
import { createAlbumsApi } from './albums.js';
import { createAuthApi } from './auth.js';
import { createActionCaller } from './client.js';
import { createCommentsApi } from './comments.js';
import { createFeedApi } from './feed.js';
import { createFriendshipsApi } from './friendships.js';
import { createLikesApi } from './likes.js';
import { createMailApi } from './mail.js';
import { createMapApi } from './map.js';
import { createNetworksApi } from './networks.js';
import { observeActions } from './observeActions.js';
import { createPostsApi } from './posts.js';
import { createReportsApi } from './reports.js';
import { createUsersApi } from './users.js';

export function createApi({ firebase, authStorage, config }) {
  const client = {
    auth: firebase.auth,
    authStorage,
    firestore: firebase.firestore,
    ...observeActions(createActionCaller(firebase, config.functionsUrl)),
  };
  return {
    access: createAccessApi(client),
    activity: createActivityApi(client),
    albums: createAlbumsApi(client),
    auth: createAuthApi(client),
    comments: createCommentsApi(client),
    feed: createFeedApi(client),
    friendships: createFriendshipsApi(client),
    likes: createLikesApi(client),
    mail: createMailApi(client),
    map: createMapApi(client),
    networks: createNetworksApi(client),
    posts: createPostsApi(client),
    reports: createReportsApi(client),
    users: createUsersApi(client),
  };
}
