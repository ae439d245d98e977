// Outlines of bubbles and tails in object units, centered on the origin.
// A body is `{ width, height, isElliptical }`; a tail is `{ angle, length }`, where `length` is
// measured from the body's edge, so that the tail stays visible when the text grows.
import {
  createEllipsePath,
  createPolygonPath,
  formatPoint,
  getPseudoRandom,
  movePoint,
} from '../shapes/pathData.js';

export const ORIGIN = { x: 0, y: 0 };
const ELLIPSE_SAMPLE_COUNT = 360;
const MIN_POINT_COUNT = 8;
const TAIL_ROOT_DEPTH = 70;
const TAIL_HALF_WIDTH = 56;

export function getEdgeDistance({ width, height, isElliptical }, angle) {
  const x = Math.abs((2 * Math.cos(angle)) / width);
  const y = Math.abs((2 * Math.sin(angle)) / height);
  return 1 / (isElliptical ? Math.hypot(x, y) : Math.max(x, y));
}

export function getTailTip(body, { angle, length }) {
  return movePoint(ORIGIN, angle, getEdgeDistance(body, angle) + length);
}

/** Points about `spacing` apart along the body's ellipse, each with its outward normal's angle. */
function getEllipsePoints({ width, height }, spacing) {
  const step = (2 * Math.PI) / ELLIPSE_SAMPLE_COUNT;
  const samples = [];
  let perimeter = 0;
  for (let index = 0; index < ELLIPSE_SAMPLE_COUNT; index += 1) {
    const [cos, sin] = [Math.cos(index * step), Math.sin(index * step)];
    const normalAngle = Math.atan2(width * sin, height * cos);
    samples.push({
      x: (width / 2) * cos,
      y: (height / 2) * sin,
      normalAngle,
      arcLength: perimeter,
    });
    perimeter += (Math.hypot(width * sin, height * cos) / 2) * step;
  }
  const pointCount = Math.max(MIN_POINT_COUNT, 2 * Math.round(perimeter / spacing / 2));
  return Array.from({ length: pointCount }, (_, index) =>
    samples.findLast(({ arcLength }) => arcLength <= (index * perimeter) / pointCount),
  );
}

export function createCloudPath(body) {
  const points = getEllipsePoints(body, 170);
  const arcs = points.map((point, index) => {
    const next = points[(index + 1) % points.length];
    const chordLength = Math.hypot(next.x - point.x, next.y - point.y);
    const radius = chordLength * (0.53 + 0.1 * getPseudoRandom(index));
    return `A${radius} ${radius} 0 0 1 ${formatPoint(next)}`;
  });
  return `M${formatPoint(points[0])}${arcs.join('')}Z`;
}

export function createBurstPath(body) {
  const points = getEllipsePoints(body, 62).map((point, index) =>
    index % 2 === 0 ? movePoint(point, point.normalAngle, 50 + 55 * getPseudoRandom(index)) : point,
  );
  return createPolygonPath(points);
}

/** `curvature` bends the tail sideways, as a fraction of its length. */
export function createPointedTailPath(body, tail, curvature) {
  const core = {
    ...body,
    width: body.width - 2 * TAIL_ROOT_DEPTH,
    height: body.height - 2 * TAIL_ROOT_DEPTH,
  };
  const root = getTailTip(core, { angle: tail.angle, length: 0 });
  const tip = getTailTip(body, tail);
  const sideAngle = tail.angle + Math.PI / 2;
  const bend = Math.sin(2 * tail.angle) * curvature * Math.hypot(tip.x - root.x, tip.y - root.y);
  const middle = movePoint({ x: (root.x + tip.x) / 2, y: (root.y + tip.y) / 2 }, sideAngle, bend);
  const [start, startControl, endControl, end] = [
    movePoint(root, sideAngle, -TAIL_HALF_WIDTH),
    movePoint(middle, sideAngle, -TAIL_HALF_WIDTH * 0.7),
    movePoint(middle, sideAngle, TAIL_HALF_WIDTH * 0.7),
    movePoint(root, sideAngle, TAIL_HALF_WIDTH),
  ].map(formatPoint);
  return `M${start}Q${startControl} ${formatPoint(tip)}Q${endControl} ${end}Z`;
}

export function createDottedTailPath(body, { angle, length }) {
  const startLength = Math.min(length, 100);
  const dotCount = Math.max(2, Math.round(length / 95));
  const dots = Array.from({ length: dotCount }, (_, index) => {
    const progress = index / (dotCount - 1);
    const center = getTailTip(body, {
      angle,
      length: startLength + (length - startLength) * progress,
    });
    return createEllipsePath(center, 34 - 15 * progress);
  });
  return dots.join('');
}
