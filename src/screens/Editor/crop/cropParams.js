// Reads and changes the params of a crop operation. Each change returns a patch.
import {
  createScaling,
  createTranslation,
  invertMatrix,
  multiplyMatrices,
  transformRect,
} from '../../../imaging/geometry/affineMatrix.js';
import {
  FULL_BOX,
  getOrientationMatrix,
  getStraighteningMatrix,
} from '../../../imaging/geometry/cropGeometry.js';
import { MIN_PHOTO_EDGE } from '../../../imaging/limits.js';
import { clamp } from '../../../imaging/sizes.js';
import { resizeRect } from './cropRect.js';

function getTurnedSize({ quarterTurns }, { width, height }) {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

function getBoxToStageMatrix(params, imageRect) {
  return multiplyMatrices(
    createTranslation(imageRect.x, imageRect.y),
    createScaling(imageRect.width, imageRect.height),
    getOrientationMatrix(params),
  );
}

function clipToPhoto({ x, y, width, height }) {
  const [left, top, right, bottom] = [x, y, x + width, y + height].map((edge) => clamp(edge, 0, 1));
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getStageRect(params, imageRect) {
  return transformRect(getBoxToStageMatrix(params, imageRect), params.box);
}

export function setStageRect(params, rect, imageRect) {
  return {
    box: clipToPhoto(transformRect(invertMatrix(getBoxToStageMatrix(params, imageRect)), rect)),
  };
}

/** Returns the output's width ÷ height, or null for a free crop. */
export function getAspectRatio(params, sourceSize) {
  if (params.aspect === 'free') return null;
  const photoSize = getTurnedSize(params, sourceSize);
  const [width, height] =
    params.aspect === 'original'
      ? [photoSize.width, photoSize.height]
      : params.aspect.split(':').map(Number);
  return width / height;
}

/** Selects the largest box of that ratio, as near as possible to the current center. */
export function setAspect(params, aspect, sourceSize) {
  const aspectRatio = getAspectRatio({ ...params, aspect }, sourceSize);
  if (aspectRatio === null) return { aspect };
  const photoSize = getTurnedSize(params, sourceSize);
  const relativeRatio = aspectRatio / (photoSize.width / photoSize.height);
  const size = { width: Math.min(1, relativeRatio), height: Math.min(1, 1 / relativeRatio) };
  return { aspect, box: resizeRect(params.box, getTurnedSize(params, size), FULL_BOX) };
}

export function turnClockwise({ quarterTurns, aspect }) {
  return { quarterTurns: (quarterTurns + 1) % 4, aspect: aspect.split(':').reverse().join(':') };
}

// The flip precedes the turns, so mirroring the displayed photo also reverses them.
export function flipHorizontally({ quarterTurns, isFlipped }) {
  return { quarterTurns: (4 - quarterTurns) % 4, isFlipped: !isFlipped };
}

/** `selectionBounds` is in fractions of the source. */
export function fitToSelection(params, selectionBounds, sourceSize) {
  const bounds = clipToPhoto(
    transformRect(getStraighteningMatrix(params, sourceSize), selectionBounds),
  );
  const size = {
    width: clamp(bounds.width, MIN_PHOTO_EDGE / sourceSize.width, 1),
    height: clamp(bounds.height, MIN_PHOTO_EDGE / sourceSize.height, 1),
  };
  return { aspect: 'free', box: resizeRect(bounds, size, FULL_BOX) };
}
