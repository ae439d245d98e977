// Frames are drawn in frame units, in which the short edge of the photo's `rect` is 100.
import { getRectCorners } from '../geometry/affineMatrix.js';
import { createRectPath, insetRect, movePoint } from '../shapes/pathData.js';

/** Fills everything outside `openingPath`. It overlaps the photo's edge to avoid a blended seam. */
export function createBorder(rect, openingPath, fill) {
  return { d: createRectPath(insetRect(rect, -1)) + openingPath, fill, fillRule: 'evenodd' };
}

export function createOutline(rect, { inset, cornerRadius, ...strokeProps }) {
  return { d: createRectPath(insetRect(rect, inset), cornerRadius), ...strokeProps };
}

/** Each corner has the `angle` of the edge that leaves it clockwise. */
export function getCornerPoints(rect, inset) {
  return getRectCorners(insetRect(rect, inset)).map((corner, index) => ({
    ...corner,
    angle: (index * Math.PI) / 2,
  }));
}

/** Evenly spaced points, clockwise and including the corners, each with its edge's `angle`. */
export function getEdgePoints(rect, { inset, spacing }) {
  const { width, height } = insetRect(rect, inset);
  return getCornerPoints(rect, inset).flatMap((corner, edgeIndex) => {
    const edgeLength = edgeIndex % 2 === 0 ? width : height;
    const pointCount = Math.round(edgeLength / spacing);
    return Array.from({ length: pointCount }, (_, index) => ({
      ...movePoint(corner, corner.angle, (index * edgeLength) / pointCount),
      angle: corner.angle,
      isCorner: index === 0,
    }));
  });
}

/** Moves a point of `getEdgePoints` toward the inside of the photo. */
export function moveInward(point, distance) {
  return movePoint(point, point.angle + (point.isCorner ? Math.PI / 4 : Math.PI / 2), distance);
}

export function joinPaths(points, createPath) {
  return points.map(createPath).join('');
}

/** Assigns `colors` to `paths` cyclically, and merges the paths of each color into one shape. */
export function createAlternatingFills(paths, colors) {
  return colors.map((fill, colorIndex) => ({
    d: paths.filter((_, index) => index % colors.length === colorIndex).join(''),
    fill,
  }));
}
