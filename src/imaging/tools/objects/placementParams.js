import { number, point, strength } from '../paramSchemas.js';

/** The params that every movable object has. `strength` is its opacity. */
export function createPlacementParams(defaultSize) {
  return {
    strength: strength(100),
    center: point(0.5, 0.5),
    size: number(defaultSize, 0, 2),
    rotation: number(0, -2 * Math.PI, 2 * Math.PI),
  };
}
