// Where text and stickers are on the stage, in points.
import { getTailTip, ORIGIN } from '../../../imaging/bubbles/bubblePaths.js';
import { BUBBLE_STYLES } from '../../../imaging/bubbles/bubbleStyles.js';
import {
  createScaling,
  getRectCorners,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
} from '../../../imaging/geometry/affineMatrix.js';
import { getPlacementMatrix } from '../../../imaging/geometry/objectPlacement.js';
import { withScope } from '../../../imaging/scope.js';
import { getCenteredRect, insetRect } from '../../../imaging/shapes/pathData.js';
import { getTool } from '../../../imaging/tools/registry.js';
import { TOUCH_TARGET_SIZE } from '../../../styles/tokens.js';
import { clampToRect, getDistance } from '../canvas/points.js';

const HANDLE_RADIUS = TOUCH_TARGET_SIZE / 2;
const BOX_PADDING = 8;
// A smaller box would be covered by the buttons on its corners.
const MIN_BOX_EDGE = 64;

/** Returns the matrix from source pixels to stage points. */
export function getStageMatrix(viewport, sourceSize) {
  const [origin, right, , bottom] = getRectCorners({ ...ORIGIN, width: 1, height: 1 }).map(
    (corner) => viewport.toScreenPoint(corner),
  );
  return multiplyMatrices(
    [
      right.x - origin.x,
      bottom.x - origin.x,
      origin.x,
      right.y - origin.y,
      bottom.y - origin.y,
      origin.y,
      0,
      0,
      1,
    ],
    createScaling(1 / sourceSize.width, 1 / sourceSize.height),
  );
}

/**
 * `matrix` maps object units, which `box` and `body` are in, to stage points. The `handles` stay
 * within the stage.
 */
export function getObjectLayout(operation, { runtime, viewport, sourceSize }) {
  const { tool, params } = operation;
  const { width, height, body } = withScope((own) =>
    getTool(tool).measure(params, { Skia: runtime.Skia, ...runtime.getAssets(), own }),
  );
  const matrix = multiplyMatrices(
    getStageMatrix(viewport, sourceSize),
    getPlacementMatrix(params, sourceSize),
  );
  const scale = Math.hypot(matrix[0], matrix[3]);
  const padEdge = (edge) => Math.max(MIN_BOX_EDGE, edge * scale + 2 * BOX_PADDING) / scale;
  const box = getCenteredRect({ width: padEdge(width), height: padEdge(height) });
  const corners = getRectCorners(box).map((corner) => transformPoint(matrix, corner));
  const handleArea = insetRect({ ...ORIGIN, ...viewport.stageSize }, HANDLE_RADIUS);
  const [topLeft, topRight, bottomRight, bottomLeft] = corners.map((corner) =>
    clampToRect(corner, handleArea),
  );
  const handles = { topLeft, topRight, bottomRight, bottomLeft };
  if (tool === 'text' && BUBBLE_STYLES[params.style].createTailPath) {
    handles.tail = clampToRect(transformPoint(matrix, getTailTip(body, params.tail)), handleArea);
  }
  return { operation, matrix, box, body, corners, handles, center: transformPoint(matrix, ORIGIN) };
}

export function containsPoint({ matrix, box }, point) {
  const { x, y } = transformPoint(invertMatrix(matrix), point);
  return Math.abs(x) <= box.width / 2 && Math.abs(y) <= box.height / 2;
}

export function isOnHandle(handle, point) {
  return Boolean(handle) && getDistance(point, handle) <= HANDLE_RADIUS;
}
