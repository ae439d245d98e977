import { expect } from 'expect';

// Derives counters, grants, feeds and files from the source documents, without the server's code.

function selectDocuments(documents, pathPattern) {
  const pattern = new RegExp(`^${pathPattern.replaceAll('*', '[^/]+')}$`);
  return Object.entries(documents)
    .filter(([path]) => pattern.test(path))
    .map(([path, fields]) => ({ path, id: path.split('/').at(-1), ...fields }));
}

function expectCorrectCounters(documents) {
  const posts = selectDocuments(documents, 'posts/*');
  for (const [collectionId, counterName] of [
    ['likes', 'likeCount'],
    ['comments', 'commentCount'],
  ]) {
    const referencedPostIds = selectDocuments(documents, `${collectionId}/*`).map(
      ({ photoId }) => photoId,
    );
    const countedPostIds = posts.flatMap((post) => Array(post[counterName]).fill(post.id));
    expect({ [counterName]: countedPostIds.sort() }).toEqual({
      [counterName]: referencedPostIds.sort(),
    });
  }
  for (const { id, memberCount } of selectDocuments(documents, 'albums/*')) {
    expect(selectDocuments(documents, `albums/${id}/members/*`)).toHaveLength(memberCount);
  }
}

/** Returns `{ senderId, readerId, isDelivered }` for both directions of each friendship. */
function getFriendLinks(documents) {
  return selectDocuments(documents, 'friendships/*')
    .filter(({ status }) => status === 'accepted')
    .flatMap(({ requesterId, addresseeId, ...rules }) => [
      {
        senderId: requesterId,
        readerId: addresseeId,
        isDelivered: rules.requesterSends && rules.addresseeReceives,
      },
      {
        senderId: addresseeId,
        readerId: requesterId,
        isDelivered: rules.addresseeSends && rules.requesterReceives,
      },
    ]);
}

function expectCorrectGrants(documents) {
  const friendLinks = getFriendLinks(documents);
  const members = selectDocuments(documents, 'albums/*/members/*');
  for (const { id, audienceKeys } of selectDocuments(documents, 'accessGrants/*')) {
    const expectedKeys = [
      'public',
      `user:${id}`,
      ...friendLinks
        .filter(({ readerId }) => readerId === id)
        .map(({ senderId }) => `friends:${senderId}`),
      ...members.filter(({ userId }) => userId === id).map(({ albumId }) => `album:${albumId}`),
    ];
    expect(audienceKeys.toSorted()).toEqual(expectedKeys.sort());
  }
}

function expectCorrectFeeds(documents) {
  const deliveries = getFriendLinks(documents).filter(({ isDelivered }) => isDelivered);
  const expectedPaths = selectDocuments(documents, 'posts/*').flatMap((post) => {
    const canRead = (userId) =>
      documents[`accessGrants/${userId}`].audienceKeys.some((key) => post.audience.includes(key));
    const friendIds = deliveries
      .filter(({ senderId }) => senderId === post.ownerId)
      .map(({ readerId }) => readerId);
    return [post.ownerId, ...friendIds.filter(canRead)].map(
      (userId) => `users/${userId}/feed/${post.id}`,
    );
  });
  const paths = selectDocuments(documents, 'users/*/feed/*').map(({ path }) => path);
  expect(paths.sort()).toEqual(expectedPaths.sort());
}

function expectCorrectFiles(documents, blobKeys) {
  const expectedKeys = selectDocuments(documents, 'posts/*').flatMap(({ storageKey }) =>
    ['original.jpg', 'feed.webp', 'thumbnail.webp'].map((fileName) => `${storageKey}/${fileName}`),
  );
  expect(blobKeys.toSorted()).toEqual(expectedKeys.sort());
}

/** Assumes no unposted uploads, and too few posts for a feed backfill to omit any. */
export async function expectConsistentData(backend) {
  const documents = await backend.readAllDocuments();
  expectCorrectCounters(documents);
  expectCorrectGrants(documents);
  expectCorrectFeeds(documents);
  expectCorrectFiles(documents, await backend.blobStore.list('posts/'));
}
