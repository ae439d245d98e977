import { expect } from 'expect';
import fc from 'fast-check';
import { it } from 'mocha';
import { deleteDocuments } from '../../functions/src/framework/documents.js';
import {
  createFriendship,
  createTestPost,
  createTestUser,
  createTestUsers,
} from '../support/factories.js';
import { setUpBackend } from '../support/functionsHarness.js';
import { getDestination, writeGeotaggedPosts } from '../support/geotaggedPosts.js';

const backend = setUpBackend();

let locationCount = 0;

/** Returns a location over 100 km from that of any other test. */
function createIsolatedLocation() {
  locationCount += 1;
  return { lat: 10, lng: 10 + locationCount };
}

function createPinnedPost(owner, location, visibility) {
  return createTestPost(owner, { location, visibility, hideLocation: false });
}

async function searchPostIds(viewer, center, radiusKm = 5) {
  const { posts } = await viewer.call('map.search', { ...center, radiusKm });
  return posts.map((post) => post.id).sort();
}

it('shows a signed-out viewer only public posts', async () => {
  const location = createIsolatedLocation();
  const owner = await createTestUser(backend);
  const publicPostId = await createPinnedPost(owner, location, 'public');
  await createPinnedPost(owner, location, 'friends');

  expect(await searchPostIds(backend.signedOutUser, location)).toEqual([publicPostId]);
});

it('shows a friend the posts for friends and not the private ones', async () => {
  const location = createIsolatedLocation();
  const [owner, friend] = await createTestUsers(backend, 2);
  await createFriendship(owner, friend);
  const friendsPostId = await createPinnedPost(owner, location, 'friends');
  await createPinnedPost(owner, location, 'private');

  expect(await searchPostIds(friend, location)).toEqual([friendsPostId]);
});

it('does not match a hidden location, even for its owner', async () => {
  const location = createIsolatedLocation();
  const owner = await createTestUser(backend);
  await createTestPost(owner, { location, visibility: 'public', hideLocation: true });

  expect(await searchPostIds(owner, location)).toEqual([]);
});

it('matches a location that is shown again', async () => {
  const location = createIsolatedLocation();
  const owner = await createTestUser(backend);
  const postId = await createTestPost(owner, { location, hideLocation: true });

  await owner.call('posts.updateLocation', { postId, location, hideLocation: false });

  expect(await searchPostIds(owner, location)).toEqual([postId]);
});

it('does not match a removed location', async () => {
  const location = createIsolatedLocation();
  const owner = await createTestUser(backend);
  const postId = await createPinnedPost(owner, location, 'public');

  await owner.call('posts.updateLocation', { postId, location: null, hideLocation: false });

  expect(await searchPostIds(owner, location)).toEqual([]);
});

it('does not match a location that was hidden after it was shown', async () => {
  const location = createIsolatedLocation();
  const owner = await createTestUser(backend);
  const postId = await createPinnedPost(owner, location, 'public');

  await owner.call('posts.updateLocation', { postId, location, hideLocation: true });

  expect(await searchPostIds(backend.signedOutUser, location)).toEqual([]);
});

it('does not match a deleted post before its cleanup task runs', async () => {
  const location = createIsolatedLocation();
  const owner = await createTestUser(backend);
  const postId = await createPinnedPost(owner, location, 'public');

  await owner.call('posts.delete', { postId });

  expect(await searchPostIds(owner, location)).toEqual([]);
});

it('omits the public posts of a user who blocked the viewer', async () => {
  const location = createIsolatedLocation();
  const [owner, blockedUser] = await createTestUsers(backend, 2);
  await createPinnedPost(owner, location, 'public');

  await owner.call('friendships.block', { userId: blockedUser.id });

  expect(await searchPostIds(blockedUser, location)).toEqual([]);
});

it('finds a post through the last of 100 audience keys', async () => {
  const location = createIsolatedLocation();
  const viewer = await createTestUser(backend);
  const audienceKeys = Array.from({ length: 100 }, (_, index) => `friends:user${index}`);
  await backend.firestore.doc(`accessGrants/${viewer.id}`).update({ audienceKeys });
  const postIds = await writeGeotaggedPosts(backend.firestore, [location], ['friends:user99']);

  expect(await searchPostIds(viewer, location)).toEqual(postIds);
});

it('reports a truncated result when there are more posts than it returns', async () => {
  const location = createIsolatedLocation();
  await writeGeotaggedPosts(backend.firestore, Array(120).fill(location));

  const result = await backend.signedOutUser.call('map.search', { ...location, radiusKm: 1 });

  expect(result.isTruncated).toBe(true);
});

it('finds a post at the center when 720 posts are just outside the radius', async () => {
  const center = createIsolatedLocation();
  const outerLocations = Array.from({ length: 720 }, (_, index) =>
    getDestination(center, 6, index / 2),
  );
  await writeGeotaggedPosts(backend.firestore, outerLocations);
  const postIds = await writeGeotaggedPosts(backend.firestore, [center]);

  expect(await searchPostIds(backend.signedOutUser, center)).toEqual(postIds);
});

// Each of the first five is a corner of top-level geohash cells.
const ANCHORS = {
  'the equator and prime meridian': { lat: 0, lng: 0 },
  'the north-east': { lat: 45, lng: 90 },
  'the north-west': { lat: 45, lng: -90 },
  'the south-east': { lat: -45, lng: 135 },
  'the south-west': { lat: -45, lng: -45 },
  'the antimeridian in Fiji': { lat: -16.8, lng: 180 },
  'the antimeridian in the Arctic': { lat: 71.2, lng: -180 },
};

function createOffsetArbitrary(maxMeters) {
  return fc.record({
    // The half meter keeps every point off the exact edge of a radius.
    distanceKm: fc.noBias(fc.nat(maxMeters)).map((meters) => (meters + 0.5) / 1000),
    bearing: fc.noBias(fc.nat(359)),
  });
}

for (const [anchorName, anchor] of Object.entries(ANCHORS)) {
  for (const radiusKm of [1, 5, 25]) {
    it(`agrees with great-circle distance within ${radiusKm} km around ${anchorName}`, async () => {
      const centerOffsets = createOffsetArbitrary(radiusKm * 1000);
      const postOffsets = fc.array(createOffsetArbitrary(radiusKm * 1300), {
        minLength: 30,
        maxLength: 30,
      });
      const property = fc.asyncProperty(
        centerOffsets,
        postOffsets,
        async (centerOffset, offsets) => {
          await deleteDocuments(backend.firestore.collection('posts'));
          const center = getDestination(anchor, centerOffset.distanceKm, centerOffset.bearing);
          const locations = offsets.map(({ distanceKm, bearing }) =>
            getDestination(center, distanceKm, bearing),
          );
          const postIds = await writeGeotaggedPosts(backend.firestore, locations);

          const expectedIds = postIds.filter((_, index) => offsets[index].distanceKm <= radiusKm);
          expect(await searchPostIds(backend.signedOutUser, center, radiusKm)).toEqual(
            expectedIds.sort(),
          );
        },
      );

      await fc.assert(property, { seed: radiusKm, numRuns: 4, endOnFailure: true });
    });
  }
}
