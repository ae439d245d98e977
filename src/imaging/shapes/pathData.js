// Builders of SVG path data, which both Skia and react-native-svg draw.
import {
  createRotation,
  createScaling,
  createTranslation,
  getRectCorners,
  multiplyMatrices,
  transformPoint,
} from '../geometry/affineMatrix.js';

const COORDINATE_PAIR = /(-?[\d.]+) (-?[\d.]+)/g;

export function formatPoint({ x, y }) {
  return `${x.toFixed(3)} ${y.toFixed(3)}`;
}

export function movePoint({ x, y }, angle, distance) {
  return { x: x + Math.cos(angle) * distance, y: y + Math.sin(angle) * distance };
}

export function insetRect({ x, y, width, height }, inset) {
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

export function getCenteredRect({ width, height }) {
  return { x: -width / 2, y: -height / 2, width, height };
}

export function createPolygonPath(points) {
  return `M${points.map(formatPoint).join('L')}Z`;
}

export function createEllipsePath({ x, y }, radiusX, radiusY = radiusX) {
  const [left, right] = [x - radiusX, x + radiusX].map((edgeX) => formatPoint({ x: edgeX, y }));
  const arc = `A${formatPoint({ x: radiusX, y: radiusY })} 0 0 1 `;
  return `M${left}${arc}${right}${arc}${left}Z`;
}

export function createRectPath(rect, cornerRadius = 0) {
  const corners = getRectCorners(rect);
  if (cornerRadius === 0) return createPolygonPath(corners);
  const arcs = corners.map((corner, index) => {
    const start = movePoint(corner, ((index + 1) * Math.PI) / 2, cornerRadius);
    const end = movePoint(corner, (index * Math.PI) / 2, cornerRadius);
    return `${formatPoint(start)}A${cornerRadius} ${cornerRadius} 0 0 1 ${formatPoint(end)}`;
  });
  return `M${arcs.join('L')}Z`;
}

/** `pathData` may have only absolute M, L, Q, C and Z commands, with pairs written as `x y`. */
export function transformPath(pathData, { x = 0, y = 0, angle = 0, scale = 1 }) {
  const matrix = multiplyMatrices(
    createTranslation(x, y),
    createRotation(angle),
    createScaling(scale),
  );
  return pathData.replace(COORDINATE_PAIR, (_, pairX, pairY) =>
    formatPoint(transformPoint(matrix, { x: Number(pairX), y: Number(pairY) })),
  );
}

/** Reflects path data of the form that `transformPath` takes across the line y = x. */
export function transposePath(pathData) {
  return pathData.replace(COORDINATE_PAIR, '$2 $1');
}

/** A value in [0, 1) that depends only on `seed`, so that the preview and the export agree. */
export function getPseudoRandom(seed) {
  const value = Math.sin(seed * 12.9898 + 1) * 43758.5453;
  return value - Math.floor(value);
}
