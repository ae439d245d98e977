// A crop straightens the source, cuts `box` out of it, flips it, turns it and then resizes it.
import { MIN_PHOTO_EDGE } from '../limits.js';
import {
  createRotation,
  createScaling,
  createTranslation,
  multiplyMatrices,
} from './affineMatrix.js';

export const FULL_BOX = { x: 0, y: 0, width: 1, height: 1 };

function applyAroundCenter(...matrices) {
  return multiplyMatrices(createTranslation(0.5, 0.5), ...matrices, createTranslation(-0.5, -0.5));
}

/** The magnification at which the straightened photo still covers its own rectangle. */
function getStraighteningZoom(straightenDegrees, { width, height }) {
  const angle = (Math.abs(straightenDegrees) * Math.PI) / 180;
  return Math.cos(angle) + Math.sin(angle) * Math.max(width / height, height / width);
}

/** Maps fractions of the source to fractions of the straightened source, which `box` is in. */
export function getStraighteningMatrix({ straightenDegrees }, sourceSize) {
  const zoom = getStraighteningZoom(straightenDegrees, sourceSize);
  return applyAroundCenter(
    createScaling(zoom / sourceSize.width, zoom / sourceSize.height),
    createRotation((straightenDegrees * Math.PI) / 180),
    createScaling(sourceSize.width, sourceSize.height),
  );
}

/** Maps the unit square onto itself, flipped and turned. */
export function getOrientationMatrix({ quarterTurns, isFlipped }) {
  const rotation = createRotation((quarterTurns * Math.PI) / 2).map(Math.round);
  return applyAroundCenter(rotation, createScaling(isFlipped ? -1 : 1, 1));
}

// Whole pixels let a crop at full size copy the source without resampling it.
function snapToPixels(start, extent, pixelCount) {
  const snappedExtent = Math.max(1, Math.round(extent * pixelCount));
  const snappedStart = Math.min(Math.round(start * pixelCount), pixelCount - snappedExtent);
  return [snappedStart, snappedExtent];
}

/** `strength` is the output size in percent. It never reduces the short edge below 64 pixels. */
export function getCropGeometry(params, sourceSize) {
  const { box, quarterTurns, straightenDegrees, strength } = params;
  const [x, boxWidth] = snapToPixels(box.x, box.width, sourceSize.width);
  const [y, boxHeight] = snapToPixels(box.y, box.height, sourceSize.height);
  const minScale = Math.min(1, MIN_PHOTO_EDGE / Math.min(boxWidth, boxHeight));
  const scale = Math.max(
    minScale,
    strength / 100 / getStraighteningZoom(straightenDegrees, sourceSize),
  );
  const edges = [Math.round(boxWidth * scale), Math.round(boxHeight * scale)];
  const [width, height] = quarterTurns % 2 === 0 ? edges : edges.reverse();
  const matrix = multiplyMatrices(
    createScaling(width, height),
    getOrientationMatrix(params),
    createScaling(1 / boxWidth, 1 / boxHeight),
    createTranslation(-x, -y),
    createScaling(sourceSize.width, sourceSize.height),
    getStraighteningMatrix(params, sourceSize),
    createScaling(1 / sourceSize.width, 1 / sourceSize.height),
  );
  // Rounding removes floating-point error, which would turn an exact copy into a resampling.
  return { width, height, matrix: matrix.map((value) => Number(value.toFixed(9))) };
}
