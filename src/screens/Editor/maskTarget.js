/** Black & White starts outside the selection, so that the selected area keeps its color. */
export function isInvertedByDefault(tool) {
  return tool === 'blackAndWhite';
}

/** The "Apply to" choice that the next new operation takes. */
export const WHOLE_PHOTO_CHOICE = { isSelection: false, isOutside: false };

/** Returns what "Apply to" shows: the mask of the active operation, or else the user's `choice`. */
export function getMaskTarget(activeOperation, choice, selectionMaskId) {
  if (activeOperation) {
    return { maskId: activeOperation.maskId, isMaskInverted: activeOperation.isMaskInverted };
  }
  return { maskId: choice.isSelection ? selectionMaskId : null, isMaskInverted: choice.isOutside };
}
