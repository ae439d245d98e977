import { clamp } from 'react-native-reanimated';

export function getDistance(firstPoint, secondPoint) {
  return Math.hypot(firstPoint.x - secondPoint.x, firstPoint.y - secondPoint.y);
}

export function clampToSource({ x, y }) {
  return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
}

/** Returns the source point in the middle of the stage, which a crop or a zoom moves. */
export function getVisibleCenter({ stageSize, toSourcePoint }) {
  return clampToSource(toSourcePoint({ x: stageSize.width / 2, y: stageSize.height / 2 }));
}
