import { clamp } from '../../../imaging/sizes.js';
import { clampToSource, getDistance } from '../canvas/points.js';

// Radii are fractions of the source's long edge.
export const MIN_RADIUS = 0.02;
const MAX_RADIUS = 1;
const EYE_RADIUS_PER_EYE_DISTANCE = 0.5;
const HANDLE_TOUCH_RADIUS = 22;
const HANDLE_RADIUS = 5;

export function clampRadius(radius) {
  return clamp(radius, MIN_RADIUS, MAX_RADIUS);
}

function findEyeHandleIndex({ centers }, touch, viewport) {
  return centers.findIndex(
    (center) => getDistance(viewport.toScreenPoint(center), touch.screen) <= HANDLE_TOUCH_RADIUS,
  );
}

/** A drag that starts on an eye's handle moves that eye; any other drag spans both eyes. */
function getDraggedEyeParams(params, { start, end, viewport }) {
  const handleIndex = findEyeHandleIndex(params, start, viewport);
  if (handleIndex >= 0) {
    const movedCenter = clampToSource(end.source);
    return {
      centers: params.centers.map((center, index) =>
        index === handleIndex ? movedCenter : center,
      ),
    };
  }
  const eyeDistance = getDistance(start.screen, end.screen) / viewport.sourceLongEdge;
  return {
    centers: [start.source, end.source].map(clampToSource),
    radius: clampRadius(eyeDistance * EYE_RADIUS_PER_EYE_DISTANCE),
  };
}

/** Returns the params that a drag changes. `drag` is `{ start, end, viewport, pushRadius }`. */
export function getDraggedParams({ tool, params }, drag) {
  if (tool === 'bigEyes') return getDraggedEyeParams(params, drag);
  const to = clampToSource(drag.end.source);
  if (tool !== 'faceWarp') return { center: to };
  const push = { from: clampToSource(drag.start.source), to, radius: drag.pushRadius };
  return { pushes: [...params.pushes, push] };
}

/** Returns the params that a tap changes. With Big eyes, the last two taps are the eyes. */
export function getTappedParams({ tool, params }, touch) {
  const point = clampToSource(touch.source);
  return tool === 'bigEyes' ? { centers: [...params.centers.slice(-1), point] } : { center: point };
}

/** Returns the circles that mark the center and the reach of a distortion, in stage points. */
export function getHandleCircles({ center, centers = [], radius }, viewport) {
  const toCircle = (point, circleRadius) => ({
    ...viewport.toScreenPoint(point),
    radius: circleRadius,
  });
  const toReachCircle = (point) => toCircle(point, radius * viewport.sourceLongEdge);
  // Eyes have no center mark, which would cover them.
  if (!center) return centers.map(toReachCircle);
  return radius
    ? [toCircle(center, HANDLE_RADIUS), toReachCircle(center)]
    : [toCircle(center, 2 * HANDLE_RADIUS)];
}
