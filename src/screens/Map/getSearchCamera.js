import { getLongitudeSpan, getZoomForDistance } from '../../utilities/mapGeometry.js';

const CIRCLE_WIDTH_FRACTION = 0.92;
// The app bar, the search controls, the photo strip and the tab bar.
const COVERED_HEIGHT_POINTS = 400;
const MIN_CIRCLE_POINTS = 160;
// Centers the circle between the search controls and the attribution.
const CIRCLE_OFFSET_POINTS = 36;

/** Returns the camera that fits the search circle into the uncovered part of the map. */
export function getSearchCamera({ lat, lng }, radiusKm, windowSize) {
  const availableHeight = Math.max(MIN_CIRCLE_POINTS, windowSize.height - COVERED_HEIGHT_POINTS);
  const diameterPoints = Math.min(windowSize.width * CIRCLE_WIDTH_FRACTION, availableHeight);
  const zoom = getZoomForDistance(radiusKm * 2, lat, diameterPoints);
  const latOffset = getLongitudeSpan(zoom, CIRCLE_OFFSET_POINTS) * Math.cos((lat * Math.PI) / 180);
  return { center: { lat: lat + latOffset, lng }, zoom };
}
