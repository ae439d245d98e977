import { resolveOperations } from './edit.js';
import { getLongEdge } from './sizes.js';
import { getDefaultParams, getTool } from './tools/registry.js';

function getUncroppedGeometry({ width, height }) {
  return { sourceSize: { width, height }, width, height, matrix: [1, 0, 0, 0, 1, 0, 0, 0, 1] };
}

/**
 * Returns the output's `width` and `height` in pixels, and the row-major `matrix` that maps source
 * pixels to output pixels. The last crop operation decides.
 */
export function getGeometry(edit, sourceSize) {
  const geometry = getUncroppedGeometry(sourceSize);
  const operation = resolveOperations(edit).findLast(({ tool }) => tool === 'crop');
  if (!operation) {
    return geometry;
  }
  const params = { ...getDefaultParams('crop'), ...operation.params };
  return { ...geometry, ...getTool('crop').getGeometry(params, geometry.sourceSize) };
}

/** Output pixels per source pixel. */
export function getOutputScale({ matrix }) {
  return Math.hypot(matrix[0], matrix[3]);
}

/** Maps a point in fractions of the source to fractions of the output. */
export function toOutputPoint({ sourceSize, width, height, matrix }, point) {
  const [scaleX, skewX, translateX, skewY, scaleY, translateY] = matrix;
  const x = point.x * sourceSize.width;
  const y = point.y * sourceSize.height;
  return {
    x: (scaleX * x + skewX * y + translateX) / width,
    y: (skewY * x + scaleY * y + translateY) / height,
  };
}

/** Maps a point in fractions of the output to fractions of the source. */
export function toSourcePoint({ sourceSize, width, height, matrix }, point) {
  const [scaleX, skewX, translateX, skewY, scaleY, translateY] = matrix;
  const determinant = scaleX * scaleY - skewX * skewY;
  const x = point.x * width - translateX;
  const y = point.y * height - translateY;
  return {
    x: (scaleY * x - skewX * y) / determinant / sourceSize.width,
    y: (scaleX * y - skewY * x) / determinant / sourceSize.height,
  };
}

/** Maps a fraction of the source's long edge to a fraction of the output's width. */
export function toOutputLength(geometry, length) {
  return (length * getLongEdge(geometry.sourceSize) * getOutputScale(geometry)) / geometry.width;
}
