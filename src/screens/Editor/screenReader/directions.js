import { clampToRect } from '../canvas/points.js';

export const DIRECTIONS = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
};

/** Moves `point` along `vector` by `fraction` of the size of `rect`, and keeps it within `rect`. */
export function movePoint(point, vector, fraction, rect) {
  const x = point.x + vector.x * fraction * rect.width;
  const y = point.y + vector.y * fraction * rect.height;
  return clampToRect({ x, y }, rect);
}
