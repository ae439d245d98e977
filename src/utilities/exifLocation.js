// iOS reports a magnitude and a hemisphere; Android reports a signed value and the hemisphere.
function getSignedDegrees(degrees, isNegativeHemisphere) {
  if (typeof degrees !== 'number') return NaN;
  return isNegativeHemisphere ? -Math.abs(degrees) : degrees;
}

/** Returns `{ lat, lng }` from the `exif` of an expo-image-picker asset, or null. */
export function getExifLocation(exif) {
  const lat = getSignedDegrees(exif?.GPSLatitude, exif?.GPSLatitudeRef === 'S');
  const lng = getSignedDegrees(exif?.GPSLongitude, exif?.GPSLongitudeRef === 'W');
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  // A camera without a GPS fix writes empty tags, which are read as 0.
  const isEmpty = lat === 0 && lng === 0;
  return isInRange && !isEmpty ? { lat, lng } : null;
}
