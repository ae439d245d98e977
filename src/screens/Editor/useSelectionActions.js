import { useRef } from 'react';
import {
  discardPendingSelection,
  findMask,
  setPendingSelection,
  setSelection,
} from '../../store/draftMasks.js';
import { createEmptyMask, isEmptyMask } from './mask/maskChanges.js';
import { isInvertedByDefault } from './maskTarget.js';

/**
 * The actions behind "Apply to", and those that open and close the Mask tool. Where a tool passes
 * `onSelectMask`, it receives the chosen mask and the operation is left to it.
 */
export function useSelectionActions({ draft, editState, resetZoom }) {
  const { activeOperation, maskTarget, setMaskChoice, commitOperation, changeDraft } = editState;
  const pendingHandler = useRef(null);

  function applyMask(mask, operation, onSelectMask) {
    setMaskChoice((choice) => ({ ...choice, isSelection: mask !== null }));
    if (onSelectMask) onSelectMask(mask);
    else if (operation) commitOperation({ ...operation, maskId: mask?.id ?? null });
  }

  function openMaskTool(operation, onSelectMask) {
    const mask = findMask(draft, operation?.maskId ?? draft.selectionMaskId) ?? createEmptyMask();
    pendingHandler.current = onSelectMask;
    changeDraft((current) => setPendingSelection(current, mask, operation?.id ?? null));
  }

  function finishMaskTool(editedMask) {
    const mask = isEmptyMask(editedMask) ? null : editedMask;
    const operation = editState.findOperation(draft.pendingSelection.operationId);
    changeDraft((current) => setSelection(current, mask));
    applyMask(mask, operation, pendingHandler.current);
    resetZoom();
  }

  function cancelMaskTool() {
    changeDraft(discardPendingSelection);
    resetZoom();
  }

  function chooseWhole(onSelectMask) {
    // Choosing Selection again then restores this operation's own mask.
    changeDraft((current) => setSelection(current, findMask(current, maskTarget.maskId)));
    applyMask(null, activeOperation, onSelectMask);
  }

  function chooseSelection(onSelectMask) {
    const mask = findMask(draft, draft.selectionMaskId);
    if (mask) applyMask(mask, activeOperation, onSelectMask);
    else openMaskTool(activeOperation, onSelectMask);
  }

  function setMaskInverted(isMaskInverted) {
    if (!isInvertedByDefault(activeOperation?.tool)) {
      setMaskChoice((choice) => ({ ...choice, isOutside: isMaskInverted }));
    }
    if (activeOperation) commitOperation({ ...activeOperation, isMaskInverted });
  }

  return {
    isMaskToolOpen: draft.pendingSelection !== null,
    openMaskTool,
    finishMaskTool,
    cancelMaskTool,
    chooseWhole,
    chooseSelection,
    setMaskInverted,
  };
}
