import {
  createEllipsePath,
  createRectPath,
  getCenteredRect,
  insetRect,
} from '../shapes/pathData.js';
import { BLACK, getContrastingColor } from '../shapes/shapeColors.js';
import {
  createBurstPath,
  createCloudPath,
  createDottedTailPath,
  createPointedTailPath,
  ORIGIN,
} from './bubblePaths.js';

const OUTLINE_WIDTH = 9;
const MAX_CORNER_RADIUS = 110;
// Keeps a white bubble distinct from a white background.
const SHADOW_STROKES = [24, 14, 6].map((strokeWidth) => ({
  stroke: BLACK,
  strokeWidth,
  opacity: 0.05,
}));

function createRoundedPath(body, inset = 0) {
  const radius = Math.min(MAX_CORNER_RADIUS, body.height / 2, body.width / 2);
  return createRectPath(insetRect(getCenteredRect(body), inset), radius - inset);
}

function createCurvedTailPath(body, tail) {
  return createPointedTailPath(body, tail, 0.22);
}

/** `overhang` is how far the outline extends past the body, in object units. */
export const BUBBLE_STYLES = {
  speech: { createBodyPath: createRoundedPath, createTailPath: createCurvedTailPath },
  thought: {
    isElliptical: true,
    overhang: 55,
    createBodyPath: createCloudPath,
    createTailPath: createDottedTailPath,
  },
  shout: {
    isElliptical: true,
    isOutlined: true,
    overhang: 95,
    createBodyPath: createBurstPath,
    createTailPath: (body, tail) => createPointedTailPath(body, tail, 0),
  },
  caption: { createBodyPath: (body) => createRectPath(getCenteredRect(body), 14) },
  comic: {
    isElliptical: true,
    isOutlined: true,
    overhang: OUTLINE_WIDTH,
    createBodyPath: ({ width, height }) => createEllipsePath(ORIGIN, width / 2, height / 2),
    createTailPath: createCurvedTailPath,
  },
  whisper: {
    isDashed: true,
    createBodyPath: createRoundedPath,
    createTailPath: createCurvedTailPath,
  },
  plain: {},
};

/** Returns the body that encloses text of the given size. */
export function getBubbleBody(style, { width, height }) {
  const { isElliptical = false } = BUBBLE_STYLES[style];
  return isElliptical
    ? { width: width * 1.28 + 110, height: height * 1.38 + 100, isElliptical }
    : { width: width + 140, height: height + 96, isElliptical };
}

export function getBubblePath(style, body, tail) {
  const { createBodyPath, createTailPath } = BUBBLE_STYLES[style];
  const tailPath = createTailPath && tail.length > 0 ? createTailPath(body, tail) : '';
  return createBodyPath(body) + tailPath;
}

/** `color` is the text color; the bubble is filled with a color that contrasts with it. */
export function getBubbleShapes({ style, tail, color }, body) {
  const { createBodyPath, isOutlined, isDashed } = BUBBLE_STYLES[style];
  if (!createBodyPath) return [];

  const d = getBubblePath(style, body, tail);
  const strokes = isOutlined ? [{ stroke: color, strokeWidth: 2 * OUTLINE_WIDTH }] : SHADOW_STROKES;
  // The fill covers the inner half of each stroke, and with it the seam between body and tail.
  const shapes = [
    ...strokes.map((stroke) => ({ d, strokeLinejoin: 'round', ...stroke })),
    { d, fill: getContrastingColor(color) },
  ];
  if (isDashed) {
    shapes.push({
      d: createRoundedPath(body, 20),
      stroke: color,
      strokeWidth: 7,
      strokeLinecap: 'round',
      strokeDasharray: [24, 22],
    });
  }
  return shapes;
}
