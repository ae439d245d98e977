import { distanceBetween, geohashQueryBounds } from 'geofire-common';
import { getAccessGrants } from '../access/accessGrants.js';
import { splitIntoChunks } from '../framework/chunks.js';
import { getDocuments } from '../framework/documents.js';

// Firestore's limit for array-contains-any.
const MAX_KEYS_PER_QUERY = 30;
const MAX_POSTS_PER_QUERY = 100;
const MAX_RESULT_COUNT = 200;
// A geohash range is larger than the circle, so a query that reaches its limit may hold no nearby
// post. The search then repeats with these fractions of the radius.
const RADIUS_FRACTIONS = [1, 1 / 3, 1 / 9];
const PIN_FIELDS = ['ownerId', 'storageKey', 'thumbhash', 'lat', 'lng', 'placeName'];

function queryGeohashRange(firestore, audienceKeys, [startHash, endHash]) {
  return getDocuments(
    firestore
      .collection('posts')
      .where('audience', 'array-contains-any', audienceKeys)
      .where('geohash', '>=', startHash)
      .where('geohash', '<', endHash)
      .orderBy('geohash')
      .select(...PIN_FIELDS)
      .limit(MAX_POSTS_PER_QUERY),
  );
}

async function searchKeyGroup(firestore, audienceKeys, center, radiusKm) {
  const posts = [];
  let isTruncated = false;
  for (const fraction of RADIUS_FRACTIONS) {
    const ranges = geohashQueryBounds(center, radiusKm * 1000 * fraction);
    const pages = await Promise.all(
      ranges.map((range) => queryGeohashRange(firestore, audienceKeys, range)),
    );
    posts.push(...pages.flat());
    if (pages.every((page) => page.length < MAX_POSTS_PER_QUERY)) break;
    isTruncated = true;
  }
  return { posts, isTruncated };
}

function sampleEvenly(items, maxCount) {
  if (items.length <= maxCount) return items;
  const interval = items.length / maxCount;
  return Array.from({ length: maxCount }, (_, index) => items[Math.floor(index * interval)]);
}

/** Returns the posts within `radiusKm` that the viewer may see, nearest first. */
export async function searchNearbyPosts(context, viewerId, { lat, lng, radiusKm }) {
  const { audienceKeys, hiddenUserIds, hiddenItemIds } = await getAccessGrants(context, viewerId);
  const center = [lat, lng];
  const results = await Promise.all(
    splitIntoChunks(audienceKeys, MAX_KEYS_PER_QUERY).map((keyGroup) =>
      searchKeyGroup(context.firestore, keyGroup, center, radiusKm),
    ),
  );

  const postsById = new Map(results.flatMap(({ posts }) => posts.map((post) => [post.id, post])));
  const nearbyPosts = [...postsById.values()]
    .filter((post) => !hiddenUserIds.includes(post.ownerId) && !hiddenItemIds.includes(post.id))
    .map((post) => ({ ...post, distanceKm: distanceBetween(center, [post.lat, post.lng]) }))
    .filter((post) => post.distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);

  return {
    posts: sampleEvenly(nearbyPosts, MAX_RESULT_COUNT),
    isTruncated:
      nearbyPosts.length > MAX_RESULT_COUNT || results.some((result) => result.isTruncated),
  };
}
