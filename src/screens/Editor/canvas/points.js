import { clamp } from '../../../imaging/sizes.js';

export function getDistance(firstPoint, secondPoint) {
  return Math.hypot(firstPoint.x - secondPoint.x, firstPoint.y - secondPoint.y);
}

export function clampToSource({ x, y }) {
  return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
}

/** Returns the source point in the middle of the visible photo, which a crop or a zoom moves. */
export function getCenterSourcePoint({ visibleCenter, toSourcePoint }) {
  return clampToSource(toSourcePoint(visibleCenter));
}
