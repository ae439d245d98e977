import { geohashForLocation } from 'geofire-common';
import { randomUUID } from 'node:crypto';
import { writeInBatches } from '../../functions/src/framework/documents.js';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const GOLDEN_ANGLE_DEGREES = 137.508;

/** Returns the point `distanceKm` along a great circle from `start`; `bearing` is in degrees. */
export function getDestination(start, distanceKm, bearing) {
  const { sin, cos } = Math;
  const arc = distanceKm / EARTH_RADIUS_KM;
  const startLat = start.lat * RADIANS_PER_DEGREE;
  const direction = bearing * RADIANS_PER_DEGREE;
  const lat = Math.asin(sin(startLat) * cos(arc) + cos(startLat) * sin(arc) * cos(direction));
  const lngOffset = Math.atan2(
    sin(direction) * sin(arc) * cos(startLat),
    cos(arc) - sin(startLat) * sin(lat),
  );
  const lng = ((start.lng + lngOffset / RADIANS_PER_DEGREE + 540) % 360) - 180;
  return { lat: lat / RADIANS_PER_DEGREE, lng };
}

/** Returns `count` points spread evenly over a disc. */
export function spreadOverDisc(center, radiusKm, count) {
  return Array.from({ length: count }, (_, index) =>
    getDestination(center, radiusKm * Math.sqrt(index / count), index * GOLDEN_ANGLE_DEGREES),
  );
}

/** Writes a post with only the fields that a search reads at each location. Returns their ids. */
export async function writeGeotaggedPosts(firestore, locations, audience = ['public']) {
  const posts = locations.map((location) => ({ id: randomUUID(), ...location }));
  await writeInBatches(firestore, posts, (batch, { id, lat, lng }) => {
    const geohash = geohashForLocation([lat, lng]);
    batch.set(firestore.doc(`posts/${id}`), {
      ownerId: 'photographer',
      audience,
      lat,
      lng,
      geohash,
    });
  });
  return posts.map((post) => post.id);
}
