import { CodedError, ErrorCode } from '../../../../functions/shared/errorCodes.js';
import { MAX_MASK_COLOR_COUNT } from '../../../imaging/limits.js';
import { createId } from '../../../utilities/createId.js';

export function createEmptyMask() {
  return { id: createId(), brushBitmapUri: null, colors: [], inverted: false };
}

export function isEmptyMask({ brushBitmapUri, colors, inverted }) {
  return !brushBitmapUri && colors.length === 0 && !inverted;
}

/** A mask is immutable, so every change has a new id. */
export function changeMask(mask, changes) {
  return { ...mask, ...changes, id: createId() };
}

/** A swatch groups the colors with one `swatchId`. Returns the first color entry of each. */
export function getSwatches({ colors }) {
  return colors.filter(
    (color, index) => index === colors.findIndex(({ swatchId }) => swatchId === color.swatchId),
  );
}

/** Adds as many of `rgbs` as the color limit allows, and throws when it allows none. */
export function addColors(mask, rgbs, { swatchId, tolerance }) {
  const remainingCount = MAX_MASK_COLOR_COUNT - mask.colors.length;
  if (remainingCount <= 0) {
    throw new CodedError(
      ErrorCode.MASK_COLOR_LIMIT,
      `the mask already has the maximum of ${MAX_MASK_COLOR_COUNT} colors`,
    );
  }
  const addedColors = rgbs.slice(0, remainingCount).map((rgb) => ({ rgb, tolerance, swatchId }));
  return changeMask(mask, { colors: [...mask.colors, ...addedColors] });
}

export function setSwatchTolerance(mask, swatchId, tolerance) {
  const colors = mask.colors.map((color) =>
    color.swatchId === swatchId ? { ...color, tolerance } : color,
  );
  return changeMask(mask, { colors });
}

export function removeSwatch(mask, swatchId) {
  return changeMask(mask, { colors: mask.colors.filter((color) => color.swatchId !== swatchId) });
}
