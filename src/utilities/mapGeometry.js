import { distanceBetween } from 'geofire-common';
import { TILE_POINTS } from '../../functions/shared/mapTiles.js';

const EQUATOR_KM = 40_075;

export function getLongitudeSpan(zoom, widthPoints) {
  return (360 * widthPoints) / (TILE_POINTS * 2 ** zoom);
}

export function getZoomForLongitudeSpan(longitudeSpan, widthPoints) {
  return Math.log2((360 * widthPoints) / (TILE_POINTS * longitudeSpan));
}

/** Returns the zoom at which `distanceKm` at latitude `lat` is `lengthPoints` long. */
export function getZoomForDistance(distanceKm, lat, lengthPoints) {
  const parallelKm = EQUATOR_KM * Math.cos((lat * Math.PI) / 180);
  return getZoomForLongitudeSpan((360 * distanceKm) / parallelKm, lengthPoints);
}

/** Returns the latitude that a Mercator map draws halfway between `southLat` and `northLat`. */
export function getCenterLatitude(southLat, northLat) {
  const getMercatorY = (lat) => Math.asinh(Math.tan((lat * Math.PI) / 180));
  const centerY = (getMercatorY(southLat) + getMercatorY(northLat)) / 2;
  return (Math.atan(Math.sinh(centerY)) * 180) / Math.PI;
}

export function getDistanceKm(first, second) {
  return distanceBetween([first.lat, first.lng], [second.lat, second.lng]);
}

export function wrapLongitude(lng) {
  return lng - 360 * Math.round(lng / 360);
}
