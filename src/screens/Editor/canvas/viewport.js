import { toOutputLength, toOutputPoint, toSourcePoint } from '../../../imaging/outputGeometry.js';
import { getFitRect } from './fitRect.js';

function getZoomedRect({ x, y, width, height }, zoom) {
  return {
    x: x + zoom.x - (width * (zoom.scale - 1)) / 2,
    y: y + zoom.y - (height * (zoom.scale - 1)) / 2,
    width: width * zoom.scale,
    height: height * zoom.scale,
  };
}

function getVisibleCenter({ x, y, width, height }, stageSize) {
  return {
    x: (Math.max(x, 0) + Math.min(x + width, stageSize.width)) / 2,
    y: (Math.max(y, 0) + Math.min(y + height, stageSize.height)) / 2,
  };
}

/**
 * Maps between screen points, measured from the stage's top left corner, and source points, which
 * are fractions of the source photo. `fitRect` is the output before the zoom, `imageRect` after it.
 * `visibleCenter` is the screen point in the middle of the part of `imageRect` on the stage.
 */
export function createViewport(geometry, stageLayout, zoom) {
  const fitRect = getFitRect(geometry, stageLayout);
  const imageRect = getZoomedRect(fitRect, zoom);

  function toOutputFractions({ x, y }) {
    return { x: (x - imageRect.x) / imageRect.width, y: (y - imageRect.y) / imageRect.height };
  }

  function toTouch(screenPoint) {
    const { x, y } = toOutputFractions(screenPoint);
    return {
      screen: screenPoint,
      source: toSourcePoint(geometry, { x, y }),
      isOnPhoto: x >= 0 && x <= 1 && y >= 0 && y <= 1,
    };
  }

  return {
    stageSize: { width: stageLayout.width, height: stageLayout.height },
    fitRect,
    imageRect,
    visibleCenter: getVisibleCenter(imageRect, stageLayout),
    sourceLongEdge: toOutputLength(geometry, 1) * imageRect.width,
    toSourcePoint: (screenPoint) => toSourcePoint(geometry, toOutputFractions(screenPoint)),
    toScreenPoint(sourcePoint) {
      const { x, y } = toOutputPoint(geometry, sourcePoint);
      return { x: imageRect.x + x * imageRect.width, y: imageRect.y + y * imageRect.height };
    },
    toOutputFractions,
    toTouch,
  };
}
