import { FULL_BOX } from '../../../imaging/geometry/cropGeometry.js';
import { clamp } from '../../../imaging/sizes.js';

export function getDistance(firstPoint, secondPoint) {
  return Math.hypot(firstPoint.x - secondPoint.x, firstPoint.y - secondPoint.y);
}

export function clampToRect(point, { x, y, width, height }) {
  return { x: clamp(point.x, x, x + width), y: clamp(point.y, y, y + height) };
}

export function clampToSource(point) {
  return clampToRect(point, FULL_BOX);
}

/** Returns the source point in the middle of the visible photo, which a crop or a zoom moves. */
export function getCenterSourcePoint({ visibleCenter, toSourcePoint }) {
  return clampToSource(toSourcePoint(visibleCenter));
}
