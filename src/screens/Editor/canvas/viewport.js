import { toOutputLength, toOutputPoint, toSourcePoint } from '../../../imaging/outputGeometry.js';

function getFitRect(outputSize, { width: stageWidth, height: stageHeight, padding }) {
  const scale = Math.min(
    Math.max(1, stageWidth - 2 * padding) / outputSize.width,
    Math.max(1, stageHeight - 2 * padding) / outputSize.height,
  );
  const width = outputSize.width * scale;
  const height = outputSize.height * scale;
  return { x: (stageWidth - width) / 2, y: (stageHeight - height) / 2, width, height };
}

function getZoomedRect({ x, y, width, height }, zoom) {
  return {
    x: x + zoom.x - (width * (zoom.scale - 1)) / 2,
    y: y + zoom.y - (height * (zoom.scale - 1)) / 2,
    width: width * zoom.scale,
    height: height * zoom.scale,
  };
}

/**
 * Maps between screen points, measured from the stage's top left corner, and source points, which
 * are fractions of the source photo. `fitRect` is the output before the zoom, `imageRect` after it.
 */
export function createViewport(geometry, stageLayout, zoom) {
  const fitRect = getFitRect(geometry, stageLayout);
  const imageRect = getZoomedRect(fitRect, zoom);

  function toOutputFractions({ x, y }) {
    return { x: (x - imageRect.x) / imageRect.width, y: (y - imageRect.y) / imageRect.height };
  }

  return {
    stageSize: { width: stageLayout.width, height: stageLayout.height },
    fitRect,
    imageRect,
    sourceLongEdge: toOutputLength(geometry, 1) * imageRect.width,
    toSourcePoint: (screenPoint) => toSourcePoint(geometry, toOutputFractions(screenPoint)),
    toScreenPoint(sourcePoint) {
      const { x, y } = toOutputPoint(geometry, sourcePoint);
      return { x: imageRect.x + x * imageRect.width, y: imageRect.y + y * imageRect.height };
    },
    isOnPhoto(screenPoint) {
      const { x, y } = toOutputFractions(screenPoint);
      return x >= 0 && x <= 1 && y >= 0 && y <= 1;
    },
  };
}
