import { canRead, getFriendsKey } from '../../shared/audience.js';
import { getOtherUserId, isFeedDelivered } from '../../shared/friendships.js';
import { getAccessGrants } from '../access/accessGrants.js';
import { forEachPage, getDocument, getExistingDocuments } from '../framework/documents.js';
import { getPostReference } from '../framework/references.js';
import { getFriendshipReference } from '../friendships/friendshipDocuments.js';
import { createFeedEntry, getFeedEntryPath, reconcileFeedEntries } from './feedEntries.js';

const BACKFILL_POST_COUNT = 50;

/** Returns the reader and those of `ownerIds` whose posts the feed rules deliver to the reader. */
async function readSenderIds(context, readerId, ownerIds) {
  const references = ownerIds.map((ownerId) => getFriendshipReference(context, readerId, ownerId));
  const senderIds = new Set([readerId]);
  for (const friendship of await getExistingDocuments(context.firestore, references)) {
    const friendId = getOtherUserId(friendship, readerId);
    if (isFeedDelivered(friendship, friendId)) senderIds.add(friendId);
  }
  return senderIds;
}

/** Reconciles one reader's feed for the posts whose ids are those of `snapshots`. */
async function syncEntries(context, readerId, snapshots) {
  const { firestore } = context;
  const postIds = snapshots.map((snapshot) => snapshot.id);
  if (postIds.length === 0) return;

  await reconcileFeedEntries(context, {
    async readExpectedEntries() {
      const references = postIds.map((postId) => getPostReference(context, postId));
      const posts = await getExistingDocuments(firestore, references);
      const [{ audienceKeys }, senderIds] = await Promise.all([
        getAccessGrants(context, readerId),
        readSenderIds(context, readerId, [...new Set(posts.map((post) => post.ownerId))]),
      ]);
      return posts
        .filter((post) => senderIds.has(post.ownerId) && canRead(post, audienceKeys))
        .map((post) => createFeedEntry(readerId, post));
    },

    async readStoredPaths() {
      const references = postIds.map((postId) => firestore.doc(getFeedEntryPath(readerId, postId)));
      const entries = await getExistingDocuments(firestore, references);
      return entries.map((entry) => getFeedEntryPath(readerId, entry.id));
    },
  });
}

/** Returns snapshots of the first `BACKFILL_POST_COUNT` posts of `query` that the reader can read. */
async function findBackfillPosts(context, readerId, query) {
  const { audienceKeys } = await getAccessGrants(context, readerId);
  const readablePosts = [];
  let pageQuery = query.select('audience', 'createdAt').limit(BACKFILL_POST_COUNT);
  while (readablePosts.length < BACKFILL_POST_COUNT) {
    const { docs } = await pageQuery.get();
    readablePosts.push(...docs.filter((snapshot) => canRead(snapshot.data(), audienceKeys)));
    if (docs.length < BACKFILL_POST_COUNT) break;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
  return readablePosts.slice(0, BACKFILL_POST_COUNT);
}

/**
 * Applies the friendship and its feed rules to the posts of `senderId` in one reader's feed. While
 * they allow it, the feed has the posts made during the friendship and the latest ones before it.
 */
async function syncFeedWithSender(context, readerId, senderId) {
  const { firestore } = context;
  const syncPage = (snapshots) => syncEntries(context, readerId, snapshots);
  const friendship = await getDocument(getFriendshipReference(context, readerId, senderId));
  if (!isFeedDelivered(friendship, senderId)) {
    const feed = firestore.collection(`users/${readerId}/feed`);
    await forEachPage(feed.where('ownerId', '==', senderId).select(), syncPage);
    return;
  }
  const posts = firestore
    .collection('posts')
    .where('ownerId', '==', senderId)
    .orderBy('createdAt', 'desc');
  await forEachPage(
    posts.where('createdAt', '>=', friendship.acceptedAt).select('createdAt'),
    syncPage,
  );
  const earlierPosts = posts.where('createdAt', '<', friendship.acceptedAt);
  await syncPage(await findBackfillPosts(context, readerId, earlierPosts));
}

/** Adds the latest `album` posts that `key` lets the reader see, or removes all that depended on it. */
export async function syncFeedWithAudienceKey(context, readerId, key) {
  const syncPage = (snapshots) => syncEntries(context, readerId, snapshots);
  const posts = context.firestore
    .collection('posts')
    .where('audience', 'array-contains', key)
    .where('visibility', '==', 'album')
    .orderBy('createdAt', 'desc')
    .select('createdAt');
  const { audienceKeys } = await getAccessGrants(context, readerId);
  if (audienceKeys.includes(key)) {
    await syncPage((await posts.limit(BACKFILL_POST_COUNT).get()).docs);
  } else {
    await forEachPage(posts, syncPage);
  }
}

/** Also covers other people's photos in the albums that `friendId` shares with friends. */
export async function syncFeedWithFriend(context, readerId, friendId) {
  await syncFeedWithSender(context, readerId, friendId);
  await syncFeedWithAudienceKey(context, readerId, getFriendsKey(friendId));
}
