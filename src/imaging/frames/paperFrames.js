import {
  createEllipsePath,
  createPolygonPath,
  createRectPath,
  getPseudoRandom,
  insetRect,
  movePoint,
  transformPath,
} from '../shapes/pathData.js';
import { BLACK, getContrastingColor, shadeColor, WHITE } from '../shapes/shapeColors.js';
import { createBorder, createOutline, getEdgePoints, joinPaths, moveInward } from './frameParts.js';

const SPROCKET_HOLE =
  'M-0.9 -2.3L0.9 -2.3Q1.6 -2.3 1.6 -1.6L1.6 1.6Q1.6 2.3 0.9 2.3L-0.9 2.3Q-1.6 2.3 -1.6 1.6L-1.6 -1.6Q-1.6 -2.3 -0.9 -2.3Z';

function createEdgeShadow(d) {
  return [1.6, 1, 0.4].map((strokeWidth) => ({
    d,
    stroke: BLACK,
    strokeWidth,
    strokeLinejoin: 'round',
    opacity: 0.1,
  }));
}

export function createRoundedFrame(rect, color) {
  return [createBorder(rect, createRectPath(insetRect(rect, 4.2), 3.5), color)];
}

export function createInstantFrame(rect, color) {
  const opening = createRectPath({ ...insetRect(rect, 5), height: rect.height - 24 }, 0.5);
  return [...createEdgeShadow(opening), createBorder(rect, opening, color)];
}

export function createFilmFrame(rect, color) {
  const isLandscape = rect.width >= rect.height;
  const [x, y] = isLandscape ? [3, 11] : [11, 3];
  const opening = { x, y, width: rect.width - 2 * x, height: rect.height - 2 * y };
  const length = Math.max(rect.width, rect.height);
  const holeCount = Math.round(length / 7.5);
  const holes = [5.5, 94.5].flatMap((across) =>
    Array.from({ length: holeCount }, (_, index) => {
      const along = ((index + 0.5) * length) / holeCount;
      return isLandscape ? { x: along, y: across } : { x: across, y: along, angle: Math.PI / 2 };
    }),
  );
  return [
    createBorder(rect, createRectPath(opening, 2), color),
    {
      d: joinPaths(holes, (hole) => transformPath(SPROCKET_HOLE, hole)),
      fill: getContrastingColor(color),
      opacity: 0.92,
    },
  ];
}

export function createStampFrame(rect, color) {
  const backdropColor = getContrastingColor(color);
  const perforations = getEdgePoints(rect, { inset: 2, spacing: 5.4 });
  return [
    createBorder(rect, createRectPath(insetRect(rect, 9)), color),
    createOutline(rect, { inset: 7.6, stroke: backdropColor, strokeWidth: 0.35, opacity: 0.6 }),
    createBorder(rect, createRectPath(insetRect(rect, 2)), backdropColor),
    { d: joinPaths(perforations, (point) => createEllipsePath(point, 1.7)), fill: backdropColor },
  ];
}

function createTornEdgePath(rect, inset, seed) {
  const points = getEdgePoints(rect, { inset, spacing: 1.1 }).map((point, index) => {
    const wave = Math.sin(index * 0.11 + seed) * 0.8 + Math.sin(index * 0.37 + 2 * seed) * 0.45;
    return moveInward(point, wave + getPseudoRandom(index + seed) * 0.7);
  });
  return createPolygonPath(points);
}

export function createTornFrame(rect, color) {
  const innerEdge = createTornEdgePath(rect, 6.2, 2);
  return [
    ...createEdgeShadow(innerEdge),
    createBorder(rect, innerEdge, WHITE),
    createBorder(rect, createTornEdgePath(rect, 4.4, 1), color),
  ];
}

function createScallopPath(center) {
  const eyelets = Array.from({ length: 10 }, (_, index) =>
    movePoint(center, center.angle + (index * Math.PI) / 5, 3.2),
  );
  return (
    createEllipsePath(center, 4.5) +
    createEllipsePath(center, 1.7) +
    joinPaths(eyelets, (eyelet) => createEllipsePath(eyelet, 0.6))
  );
}

export function createLaceFrame(rect, color) {
  const scallops = getEdgePoints(rect, { inset: 5, spacing: 9 });
  const stitches = getEdgePoints(rect, { inset: 2, spacing: 2 });
  return [
    ...scallops.map((center) => ({
      d: createScallopPath(center),
      fill: color,
      fillRule: 'evenodd',
    })),
    createBorder(rect, createRectPath(insetRect(rect, 4.4)), color),
    {
      d: joinPaths(stitches, (point) => createEllipsePath(point, 0.38)),
      fill: shadeColor(color, -0.25),
    },
  ];
}
