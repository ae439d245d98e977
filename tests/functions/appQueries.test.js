import { expect } from 'expect';
import {
  collectionGroup,
  disableNetwork,
  getDocs,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { before, beforeEach, describe, it } from 'mocha';
import { createAlbumsApi } from '../../src/api/albums.js';
import { createCommentsApi } from '../../src/api/comments.js';
import { createLikesApi } from '../../src/api/likes.js';
import { createMailApi } from '../../src/api/mail.js';
import { createNetworksApi } from '../../src/api/networks.js';
import { createPostsApi } from '../../src/api/posts.js';
import { disableCachedResults } from '../../src/api/snapshots.js';
import { getFirstValue, openAlbum } from '../support/appReads.js';
import {
  addAlbumMember,
  createTestAlbum,
  createTestComment,
  createTestPost,
  createTestUsers,
} from '../support/factories.js';
import { setUpBackend } from '../support/functionsHarness.js';

const page = { postId: 'post', maxCount: 20 };

// When it stops, the backend also checks these queries against firestore.indexes.json.
const backend = setUpBackend();

describe("the app's queries that need a composite index", () => {
  let owner, member;
  before(async () => {
    [owner, member] = await createTestUsers(backend, 2);
    await addAlbumMember(
      owner,
      await createTestAlbum(owner, { albumId: 'album', visibility: 'public' }),
      member,
    );
    await createTestPost(owner, {
      postId: 'post',
      albumId: 'album',
      networks: ['mastodon'],
      emailRecipients: ['ken@example.com'],
    });
    await createTestComment(member, 'post');
    await member.call('posts.setLike', { postId: 'post', isLiked: true });
  });

  const SUBSCRIPTIONS = {
    'own posts': () => [createPostsApi(owner).subscribeToOwnPosts, { ...page, userId: owner.id }],
    'own albums': () => [createAlbumsApi(owner).subscribeToOwnAlbums, owner.id],
    'public albums': () => [createAlbumsApi(backend.signedOutUser).subscribeToPublicAlbums, page],
    "one user's public albums": () => [
      createAlbumsApi(member).subscribeToPublicAlbums,
      { ...page, ownerId: owner.id },
    ],
    comments: () => [createCommentsApi(member).subscribeToComments, page],
    likes: () => [createLikesApi(member).subscribeToLikes, page],
    'cross-posts': () => [
      createNetworksApi(owner).subscribeToCrossPosts,
      { ...page, ownerId: owner.id },
    ],
  };
  for (const [description, getSubscription] of Object.entries(SUBSCRIPTIONS)) {
    it(`lists ${description}`, async () => {
      expect(await getFirstValue(...getSubscription())).toHaveLength(1);
    });
  }

  it('lists the albums shared with a member', async () => {
    expect(await createAlbumsApi(member).getSharedAlbums(member.id)).toMatchObject([
      { id: 'album' },
    ]);
  });

  it('lists memberships without a role filter, as older installed apps do', async () => {
    const memberships = query(
      collectionGroup(member.firestore, 'members'),
      where('userId', '==', member.id),
      orderBy('createdAt', 'desc'),
    );
    expect((await getDocs(memberships)).size).toBe(1);
  });

  it('reads an album and its post', async () => {
    expect(await openAlbum(member, 'album')).toBe(2);
  });

  it("reads a post's mail", async () => {
    const mail = await getFirstValue(createMailApi(owner).subscribeToMail, {
      ownerId: owner.id,
      mailId: 'post',
    });
    expect(mail).toMatchObject({ status: 'pending' });
  });
});

describe('a listener whose result Firestore has cached', () => {
  let owner, postId;
  beforeEach(async () => {
    [owner] = await createTestUsers(backend, 1);
    postId = await createTestPost(owner);
  });

  const getComments = () =>
    getFirstValue(createCommentsApi(owner).subscribeToComments, { ...page, postId });
  const getPost = () => getFirstValue(createPostsApi(owner).subscribeToPost, postId);

  it('reports an empty result without an error while online', async () => {
    await getComments();
    expect(await getComments()).toEqual([]);
  });

  it('reports a network error in place of an empty result while offline', async () => {
    await getComments();
    await disableNetwork(owner.firestore);
    await expect(getComments()).rejects.toMatchObject({ errorCode: 'network' });
  });

  it('does not report a cached document after disableCachedResults', async () => {
    await getPost();
    await disableNetwork(owner.firestore);
    disableCachedResults(owner.firestore);
    await expect(getPost()).rejects.toMatchObject({ errorCode: 'network' });
  });
});
