/** Returns the accessibility label of a search result. */
export function describeNearbyPost({ placeName, distanceKm }) {
  return ['Photo', placeName, `${distanceKm.toFixed(1)} km away`].filter(Boolean).join(', ');
}
