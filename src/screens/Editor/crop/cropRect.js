// The crop rectangle in stage points. A handle is `{ x, y }`, where -1 is the left or top edge, 1 is
// the right or bottom edge and 0 is neither; `{ x: 0, y: 0 }` moves the whole rectangle.
import { clamp } from '../../../imaging/sizes.js';

const HANDLE_REACH = 26;

function findEdge(start, extent, position) {
  const offset = position - (start + extent / 2);
  const distanceOutside = Math.abs(offset) - extent / 2;
  if (distanceOutside > HANDLE_REACH) return null;
  // The middle half of a small rectangle still moves it.
  return -distanceOutside < Math.min(HANDLE_REACH, extent / 4) ? Math.sign(offset) : 0;
}

export function findCropHandle(rect, point) {
  const x = findEdge(rect.x, rect.width, point.x);
  const y = findEdge(rect.y, rect.height, point.y);
  return x === null || y === null ? null : { x, y };
}

function moveIntoBounds({ x, y, width, height }, bounds) {
  return {
    x: clamp(x, bounds.x, bounds.x + bounds.width - width),
    y: clamp(y, bounds.y, bounds.y + bounds.height - height),
    width,
    height,
  };
}

/** Resizes `rect`, keeping the edges opposite `handle` in position, or else its center. */
export function resizeRect(rect, { width, height }, bounds, handle = { x: 0, y: 0 }) {
  const x = rect.x + ((rect.width - width) * (1 - handle.x)) / 2;
  const y = rect.y + ((rect.height - height) * (1 - handle.y)) / 2;
  return moveIntoBounds({ x, y, width, height }, bounds);
}

function getMaxExtent(edge, offset, extent, boundsExtent) {
  if (edge === 0) return boundsExtent;
  return edge > 0 ? boundsExtent - offset : offset + extent;
}

/** `aspectRatio` is width ÷ height, or null for a free crop. */
export function dragCropRect(rect, { handle, translation, bounds, aspectRatio, minEdge }) {
  if (handle.x === 0 && handle.y === 0) {
    return moveIntoBounds(
      { ...rect, x: rect.x + translation.x, y: rect.y + translation.y },
      bounds,
    );
  }
  const draggedWidth = rect.width + handle.x * translation.x;
  const draggedHeight = rect.height + handle.y * translation.y;
  const maxWidth = getMaxExtent(handle.x, rect.x - bounds.x, rect.width, bounds.width);
  const maxHeight = getMaxExtent(handle.y, rect.y - bounds.y, rect.height, bounds.height);
  if (aspectRatio === null) {
    const size = {
      width: clamp(draggedWidth, minEdge, maxWidth),
      height: clamp(draggedHeight, minEdge, maxHeight),
    };
    return resizeRect(rect, size, bounds, handle);
  }

  // A corner follows the mean of both axes, and an edge follows its own axis.
  const [weightX, weightY] = [Math.abs(handle.x), Math.abs(handle.y)];
  const meanWidth =
    (weightX * draggedWidth + weightY * draggedHeight * aspectRatio) / (weightX + weightY);
  const width = clamp(
    meanWidth,
    minEdge * Math.max(1, aspectRatio),
    Math.min(maxWidth, maxHeight * aspectRatio),
  );
  return resizeRect(rect, { width, height: width / aspectRatio }, bounds, handle);
}
