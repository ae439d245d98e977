import { forEachConcurrently } from '../framework/chunks.js';
import { getDocument, getExistingDocuments } from '../framework/documents.js';
import { getPostReference } from '../framework/references.js';
import { createFeedEntry, reconcileFeedEntries } from './feedEntries.js';
import { getFeedRecipientIds } from './feedRecipients.js';

/** Puts one post in exactly the feeds that should have it: none, if the post has been deleted. */
export function syncPostFeeds(context, { id: postId, ownerId, createdAt }) {
  return reconcileFeedEntries(context, {
    async readExpectedEntries() {
      const post = await getDocument(getPostReference(context, postId));
      if (!post) return [];
      const readerIds = [ownerId, ...(await getFeedRecipientIds(context, post))];
      return readerIds.map((readerId) => createFeedEntry(readerId, post));
    },

    // A collection group cannot be filtered by document id.
    async readStoredPaths() {
      const { docs } = await context.firestore
        .collectionGroup('feed')
        .where('ownerId', '==', ownerId)
        .where('createdAt', '==', createdAt)
        .select()
        .get();
      return docs.filter((entry) => entry.id === postId).map((entry) => entry.ref.path);
    },
  });
}

export async function syncFeedsByPostIds(context, postIds) {
  const references = postIds.map((postId) => getPostReference(context, postId));
  const posts = await getExistingDocuments(context.firestore, references);
  await forEachConcurrently(posts, (post) => syncPostFeeds(context, post));
}
