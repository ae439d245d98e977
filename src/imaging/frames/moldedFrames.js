import {
  createEllipsePath,
  createPolygonPath,
  createRectPath,
  insetRect,
  transformPath,
  transposePath,
} from '../shapes/pathData.js';
import { BLACK, shadeColor } from '../shapes/shapeColors.js';
import {
  createBorder,
  createOutline,
  getCornerPoints,
  getEdgePoints,
  joinPaths,
} from './frameParts.js';
import { createRosettePath, LEAF } from './motifs.js';

const MAT_COLOR = '#FAF7F0';
// Top, right, bottom and left, lit from the top left.
const EDGE_LIGHTING = [0.24, -0.16, -0.3, 0.1];
const CORNER_SCROLL =
  'M2 2C8 9 15 8 17 4.5C18.4 1.8 15 0.2 13.4 2C12.4 3.3 13.8 4.6 14.8 3.8' +
  'M17 4.5C20 1 24 5.6 27.5 3.4C29.2 2.2 28 0.6 26.8 1.4';
const DECO_CORNER = 'M0 0L8 0L8 14L3 14M0 0L0 8L14 8L14 3';
const DIAMOND = 'M-2.6 0L0 -1.5L2.6 0L0 1.5Z';

/** Four mitered strips. A positive `slope` faces outward, and a negative one faces the photo. */
function createBevel(rect, color, { from, to, slope }) {
  const [outer, inner] = [getCornerPoints(rect, from), getCornerPoints(rect, to)];
  return EDGE_LIGHTING.map((lighting, index) => {
    const next = (index + 1) % 4;
    return {
      d: createPolygonPath([outer[index], outer[next], inner[next], inner[index]]),
      fill: shadeColor(color, lighting * slope),
    };
  });
}

function createMolding(rect, color, width) {
  return [
    createOutline(rect, { inset: width, stroke: BLACK, strokeWidth: 1, opacity: 0.18 }),
    createBorder(rect, createRectPath(insetRect(rect, width)), color),
    ...createBevel(rect, color, { from: 0, to: 1.3, slope: 1.2 }),
    ...createBevel(rect, color, { from: 1.3, to: width - 1.3, slope: 0.3 }),
    ...createBevel(rect, color, { from: width - 1.3, to: width, slope: -1.2 }),
  ];
}

function repeatInCorners(rect, inset, pathData) {
  return joinPaths(getCornerPoints(rect, inset), (corner) => transformPath(pathData, corner));
}

export function createGalleryFrame(rect, color) {
  return [
    createBorder(rect, createRectPath(insetRect(rect, 11.5)), MAT_COLOR),
    ...createBevel(rect, shadeColor(MAT_COLOR, -0.08), { from: 10.8, to: 11.5, slope: -0.9 }),
    ...createMolding(rect, color, 5),
  ];
}

export function createOrnateFrame(rect, color) {
  const relief = {
    fill: shadeColor(color, 0.35),
    stroke: shadeColor(color, -0.45),
    strokeWidth: 0.2,
  };
  const scrolls = {
    d: repeatInCorners(rect, 8.6, CORNER_SCROLL + transposePath(CORNER_SCROLL)),
    strokeLinecap: 'round',
  };
  const leafPair = joinPaths([-0.5, 0.5], (angle) => transformPath(LEAF, { angle, scale: 3.7 }));
  const leafPoints = getEdgePoints(rect, { inset: 3.7, spacing: 3.6 });
  const beadPoints = getEdgePoints(rect, { inset: 7, spacing: 1.7 });
  return [
    { ...scrolls, stroke: relief.stroke, strokeWidth: 1.5 },
    { ...scrolls, stroke: relief.fill, strokeWidth: 1 },
    ...createMolding(rect, color, 9),
    { d: joinPaths(leafPoints, (point) => transformPath(leafPair, point)), ...relief },
    { d: joinPaths(beadPoints, (point) => createEllipsePath(point, 0.7)), ...relief },
    {
      d: joinPaths(getCornerPoints(rect, 6.4), (point) => createEllipsePath(point, 6)),
      ...relief,
      fill: color,
    },
    { d: repeatInCorners(rect, 6.4, createRosettePath(LEAF, 10, 5.6)), ...relief },
    {
      d: joinPaths(getCornerPoints(rect, 6.4), (point) => createEllipsePath(point, 1.7)),
      ...relief,
    },
  ];
}

export function createDecoFrame(rect, color) {
  const { width, height } = rect;
  const edgeCenters = [
    { x: width / 2, y: 6.5 },
    { x: width / 2, y: height - 6.5 },
    { x: 6.5, y: height / 2, angle: Math.PI / 2 },
    { x: width - 6.5, y: height / 2, angle: Math.PI / 2 },
  ];
  return [
    { ...createBorder(rect, createRectPath(insetRect(rect, 3.5)), BLACK), opacity: 0.8 },
    createOutline(rect, { inset: 3.5, stroke: color, strokeWidth: 1 }),
    createOutline(rect, { inset: 6.5, stroke: color, strokeWidth: 0.45 }),
    { d: repeatInCorners(rect, 3.5, DECO_CORNER), stroke: color, strokeWidth: 0.6 },
    { d: joinPaths(edgeCenters, (point) => transformPath(DIAMOND, point)), fill: color },
  ];
}

export function createNeonFrame(rect, color) {
  const tube = { inset: 6, cornerRadius: 7, stroke: color };
  const glow = Array.from({ length: 14 }, (_, index) =>
    createOutline(rect, {
      ...tube,
      strokeWidth: 1.8 * 1.14 ** index,
      opacity: 0.13 - index * 0.008,
    }),
  );
  return [
    {
      ...createBorder(rect, createRectPath(insetRect(rect, tube.inset), tube.cornerRadius), BLACK),
      opacity: 0.7,
    },
    ...glow,
    createOutline(rect, { ...tube, strokeWidth: 1.5 }),
    createOutline(rect, { ...tube, stroke: shadeColor(color, 0.85), strokeWidth: 0.7 }),
  ];
}
