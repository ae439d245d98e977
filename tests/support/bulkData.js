import { randomUUID } from 'node:crypto';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { writeInBatches } from '../../functions/src/framework/documents.js';
import {
  addAlbumMember,
  createTestAlbum,
  createTestPost,
  createTestUser,
  createTestUsers,
} from './factories.js';

// These write documents directly, where thousands of real requests would take minutes.

const createIds = (count) => Array.from({ length: count }, () => randomUUID().slice(0, 28));

/** Returns the ids of `count` new friends of `user`. They have no logins. */
export async function insertFriends({ firestore }, user, count) {
  const friendIds = createIds(count);
  await writeInBatches(firestore, friendIds, (batch, friendId) => {
    const userIds = [user.id, friendId].sort();
    batch.set(firestore.doc(`friendships/${userIds.join('_')}`), {
      userIds,
      requesterId: user.id,
      addresseeId: friendId,
      status: 'accepted',
      requesterSends: true,
      requesterReceives: true,
      addresseeSends: true,
      addresseeReceives: true,
      createdAt: Timestamp.now(),
      acceptedAt: Timestamp.now(),
    });
    batch.set(firestore.doc(`accessGrants/${friendId}`), {
      audienceKeys: ['public', `user:${friendId}`, `friends:${user.id}`],
    });
  });
  await firestore.doc(`accessGrants/${user.id}`).update({
    audienceKeys: FieldValue.arrayUnion(...friendIds.map((friendId) => `friends:${friendId}`)),
  });
  return friendIds;
}

/** Copies a document `count` times, each copy 1 ms older than the last. Returns their ids. */
export async function insertCopies({ firestore }, path, count) {
  const snapshot = await firestore.doc(path).get();
  const ids = createIds(count);
  await writeInBatches(firestore, [...ids.entries()], (batch, [index, id]) => {
    const createdAt = Timestamp.fromMillis(snapshot.get('createdAt').toMillis() - 1 - index);
    batch.set(snapshot.ref.parent.doc(id), { ...snapshot.data(), createdAt });
  });
  return ids;
}

/** Returns a user whose feed has 3 posts from each of `friendCount` friends. */
export async function createReaderWithFriends(backend, friendCount) {
  const { firestore } = backend;
  const reader = await createTestUser(backend);
  const friendIds = await insertFriends(backend, reader, friendCount);
  await writeInBatches(firestore, [...friendIds, ...friendIds, ...friendIds], (batch, ownerId) => {
    const [postId, createdAt] = [randomUUID(), Timestamp.now()];
    const audience = [`user:${ownerId}`, `friends:${ownerId}`];
    batch.set(firestore.doc(`posts/${postId}`), { ownerId, audience, createdAt });
    batch.set(firestore.doc(`users/${reader.id}/feed/${postId}`), { ownerId, createdAt });
  });
  return reader;
}

/** Returns `{ owner, member, albumId }` of a public album with `photoCount` photos. */
export async function createLargeAlbum(backend, photoCount) {
  const [owner, member] = await createTestUsers(backend, 2);
  const albumId = await createTestAlbum(owner, { visibility: 'public' });
  await addAlbumMember(owner, albumId, member);
  await insertCopies(backend, `posts/${await createTestPost(owner, { albumId })}`, photoCount - 1);
  return { owner, member, albumId };
}
