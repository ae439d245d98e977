import { geohashForLocation } from 'geofire-common';
import { NO_LOCATION } from '../framework/schemas.js';

// Rules cannot hide a field. A location is therefore stored in `postLocations`, which only the
// owner can read, and is copied to the post only while `hideLocation` is off.

export function getLocationReference({ firestore }, postId) {
  return firestore.doc(`postLocations/${postId}`);
}

/** Returns the post's location fields. `location` may be null. */
export function getLocationFields(location, hideLocation) {
  if (!location || hideLocation) return { hideLocation, ...NO_LOCATION, geohash: null };
  const { lat, lng, placeName } = location;
  return { hideLocation, lat, lng, placeName, geohash: geohashForLocation([lat, lng]) };
}

export function writePostLocation(context, transaction, { id, ownerId }, location) {
  const reference = getLocationReference(context, id);
  if (location) transaction.set(reference, { ownerId, ...location });
  else transaction.delete(reference);
}
