// Turns positions and gestures on the stage into patches of an object's params.
import { getEdgeDistance } from '../../../imaging/bubbles/bubblePaths.js';
import {
  invertMatrix,
  isReflection,
  transformPoint,
} from '../../../imaging/geometry/affineMatrix.js';
import { clamp } from '../../../imaging/sizes.js';
import { MAX_TAIL_LENGTH } from '../../../imaging/tools/objects/text.js';
import { clampToRect, getDistance } from '../canvas/points.js';
import { getStageMatrix } from './objectLayout.js';

export const MIN_SIZE_PERCENT = 5;
const INITIAL_SIZE_PERCENT = { text: 42, sticker: 32 };
// Fractions of the output's short edge.
const MAX_SIZES = { text: 0.15, sticker: 1.25 };
const QUARTER_TURN = Math.PI / 2;
const CASCADE_OFFSET = 28;
const SNAP_ANGLE = 0.06;

/** The `size` param at which the Size slider reads 100. */
export function getMaxSize(tool, { imageRect, sourceLongEdge }) {
  return (MAX_SIZES[tool] * Math.min(imageRect.width, imageRect.height)) / sourceLongEdge;
}

// Uses the y axis, which a horizontal flip leaves unchanged.
export function getStageAngle(matrix) {
  return Math.atan2(-matrix[1], matrix[4]);
}

function toSourceAngle(matrix, stageAngle) {
  return isReflection(matrix) ? -stageAngle : stageAngle;
}

// The center stays on the photo, so that an object cannot be dragged out of reach.
function toCenterParam(point, { imageRect, toSourcePoint }) {
  return toSourcePoint(clampToRect(point, imageRect));
}

function translatePoint(point, { from, to }) {
  return { x: point.x + to.x - from.x, y: point.y + to.y - from.y };
}

/** Returns the photo's center, offset so that a new object does not hide an earlier one there. */
export function findVacantPoint(operations, { visibleCenter, toScreenPoint }) {
  const centers = operations
    .filter(({ tool }) => tool in MAX_SIZES)
    .map(({ params }) => toScreenPoint(params.center));
  const point = { ...visibleCenter };
  while (centers.some((center) => getDistance(center, point) < CASCADE_OFFSET / 2)) {
    point.x += CASCADE_OFFSET;
    point.y += CASCADE_OFFSET;
  }
  return point;
}

/** Places a new object at `point`, upright on the stage however the photo is turned. */
export function getInitialPlacement(tool, point, { viewport, sourceSize }) {
  const matrix = getStageMatrix(viewport, sourceSize);
  return {
    center: toCenterParam(point, viewport),
    size: (getMaxSize(tool, viewport) * INITIAL_SIZE_PERCENT[tool]) / 100,
    rotation: toSourceAngle(matrix, -getStageAngle(matrix)),
    ...(tool === 'sticker' && { isFlipped: isReflection(matrix) }),
  };
}

/** Moves an upright object the shortest distance that brings all of it onto the photo. */
export function moveOntoPhoto({ center, corners: [topLeft] }, viewport) {
  const { x, y, width, height } = viewport.imageRect;
  const marginX = Math.min(Math.abs(center.x - topLeft.x), width / 2);
  const marginY = Math.min(Math.abs(center.y - topLeft.y), height / 2);
  const point = {
    x: clamp(center.x, x + marginX, x + width - marginX),
    y: clamp(center.y, y + marginY, y + height - marginY),
  };
  return { center: viewport.toSourcePoint(point) };
}

export function pinchObject({ operation, matrix }, { scale, rotation }, viewport) {
  const { tool, params } = operation;
  const maxSize = getMaxSize(tool, viewport);
  const stageAngle = getStageAngle(matrix) + rotation;
  const snapOffset = Math.round(stageAngle / QUARTER_TURN) * QUARTER_TURN - stageAngle;
  const snappedRotation = Math.abs(snapOffset) < SNAP_ANGLE ? rotation + snapOffset : rotation;
  return {
    size: clamp(params.size * scale, (maxSize * MIN_SIZE_PERCENT) / 100, maxSize),
    rotation: (params.rotation + toSourceAngle(matrix, snappedRotation)) % (2 * Math.PI),
  };
}

export function dragObject({ center }, drag, viewport) {
  return { center: toCenterParam(translatePoint(center, drag), viewport) };
}

/** Resizes and rotates with one finger. */
export function dragCornerHandle(layout, drag, viewport) {
  const [from, to] = [drag.from, drag.to].map((point) => {
    const [x, y] = [point.x - layout.center.x, point.y - layout.center.y];
    return { radius: Math.max(1, Math.hypot(x, y)), angle: Math.atan2(y, x) };
  });
  return pinchObject(
    layout,
    { scale: to.radius / from.radius, rotation: to.angle - from.angle },
    viewport,
  );
}

/** A tip that is dragged into the bubble hides the tail. */
export function dragTailHandle({ matrix, body, handles }, drag) {
  const { x, y } = transformPoint(invertMatrix(matrix), translatePoint(handles.tail, drag));
  const angle = Math.atan2(y, x);
  const length = clamp(Math.hypot(x, y) - getEdgeDistance(body, angle), 0, MAX_TAIL_LENGTH);
  return { tail: { angle, length } };
}

/** Turns the tail, at its current length, to the direction `vector` on the stage. */
export function pointTail({ operation, matrix, center }, vector) {
  const stagePoint = { x: center.x + vector.x, y: center.y + vector.y };
  const { x, y } = transformPoint(invertMatrix(matrix), stagePoint);
  return { tail: { ...operation.params.tail, angle: Math.atan2(y, x) } };
}
