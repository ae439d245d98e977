import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
} from 'firebase/firestore';
import { getDocuments, subscribeToDocument, subscribeToQuery } from './snapshots.js';

// Firestore stores microseconds. Timestamp.fromMillis rounds down, so it can be 1 µs early.
function toExactTimestamp(timeMs) {
  const microseconds = Math.round(timeMs * 1000);
  return new Timestamp(Math.floor(microseconds / 1e6), (microseconds % 1e6) * 1000);
}

/** A feed entry is `{ id, ownerId, createdAt }`, where `id` is the id of a post. */
export function createFeedApi({ firestore }) {
  const getFeed = (userId) => collection(firestore, 'users', userId, 'feed');

  function queryEntries(userId, ...constraints) {
    const order = [orderBy('createdAt', 'desc'), orderBy(documentId(), 'desc')];
    return query(getFeed(userId), ...order, ...constraints);
  }

  return {
    subscribeToNewestEntries: ({ userId, maxCount }, onChange, onError) =>
      subscribeToQuery(queryEntries(userId, limit(maxCount)), onChange, onError),

    subscribeToEntry: ({ userId, postId }, onChange, onError) =>
      subscribeToDocument(doc(getFeed(userId), postId), onChange, onError),

    getEntries({ userId, maxCount, afterEntry }) {
      const cursor = afterEntry
        ? [startAfter(toExactTimestamp(afterEntry.createdAt), afterEntry.id)]
        : [];
      return getDocuments(queryEntries(userId, ...cursor, limit(maxCount)));
    },
  };
}
