import {
  createRotation,
  createScaling,
  createTranslation,
  multiplyMatrices,
} from './affineMatrix.js';

/** Text and stickers are laid out around the origin in object units; `size` spans this many. */
export const OBJECT_UNIT_COUNT = 100;

/** Returns the matrix from object units to source pixels. */
export function getPlacementMatrix({ center, size, rotation }, { width, height }) {
  return multiplyMatrices(
    createTranslation(center.x * width, center.y * height),
    createRotation(rotation),
    createScaling((size * Math.max(width, height)) / OBJECT_UNIT_COUNT),
  );
}
