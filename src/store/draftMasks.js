export function findMask(draft, maskId) {
  return draft.masks.find(({ id }) => id === maskId) ?? null;
}

function addMask(draft, mask) {
  return findMask(draft, mask.id) ? draft : { ...draft, masks: [...draft.masks, mask] };
}

/** Makes `mask`, which may be null, the one that "Apply to: Selection" uses. */
export function setSelection(draft, mask) {
  const selection = { selectionMaskId: mask?.id ?? null, pendingSelection: null };
  return { ...(mask ? addMask(draft, mask) : draft), ...selection };
}

/** Records the state of the open Mask tool, which resumes from it after a restart. */
export function setPendingSelection(draft, mask, operationId) {
  return { ...addMask(draft, mask), pendingSelection: { maskId: mask.id, operationId } };
}

/** Has no effect after the Mask tool has closed. */
export function updatePendingSelection(draft, mask) {
  const { pendingSelection } = draft;
  return pendingSelection ? setPendingSelection(draft, mask, pendingSelection.operationId) : draft;
}

export function discardPendingSelection(draft) {
  return draft.pendingSelection ? { ...draft, pendingSelection: null } : draft;
}

/** Drops the masks and brush bitmaps that neither the history nor a selection refers to. */
export function removeUnusedMasks(draft) {
  const usedMaskIds = new Set([
    draft.selectionMaskId,
    draft.pendingSelection?.maskId,
    ...draft.operations.map(({ maskId }) => maskId),
  ]);
  const masks = draft.masks.filter(({ id }) => usedMaskIds.has(id));
  const usedPaths = masks.map(({ brushBitmapUri }) => brushBitmapUri).filter(Boolean);
  // The open Mask tool can undo to any of its earlier bitmaps.
  const retainedPaths = draft.pendingSelection ? draft.brushPaths : [];
  return { ...draft, masks, brushPaths: [...new Set([...retainedPaths, ...usedPaths])] };
}
