import { useRef, useState } from 'react';
import { showErrorToast } from '../../../components/Toasts.js';
import { useServices } from '../../../hooks/useServices.js';
import { findMask, setPendingSelection } from '../../../store/draftMasks.js';
import { useEditor } from '../editorContext.js';

/** The Mask tool's own undo history. Each state is saved as the draft's pending selection. */
export function useMaskHistory() {
  const { draft, changeDraft } = useEditor();
  const { fileStore } = useServices();
  const { maskId, operationId } = draft.pendingSelection;
  const [history, setHistory] = useState({ masks: [findMask(draft, maskId)], index: 0 });
  const lastSave = useRef(true);
  const { masks, index } = history;

  async function saveMask(mask, brushBytes, previousSave) {
    await previousSave;
    try {
      if (brushBytes) await fileStore.writeBytes(mask.brushBitmapUri, brushBytes);
    } catch (error) {
      // A mask without its bitmap could not be exported, so the stroke is taken back.
      setHistory(history);
      showErrorToast(error);
      return false;
    }
    changeDraft((current) => setPendingSelection(current, mask, operationId));
    return true;
  }

  function changeHistory(nextMasks, nextIndex, brushBytes) {
    setHistory({ masks: nextMasks, index: nextIndex });
    lastSave.current = saveMask(nextMasks[nextIndex], brushBytes, lastSave.current);
  }

  return {
    mask: masks[index],
    canUndo: index > 0,
    canRedo: index < masks.length - 1,
    undoStep: () => changeHistory(masks, index - 1),
    redoStep: () => changeHistory(masks, index + 1),
    /** `brushBytes` is the PNG to write to `mask.brushBitmapUri`, when that is new. */
    commitMask: (mask, brushBytes) =>
      changeHistory([...masks.slice(0, index + 1), mask], index + 1, brushBytes),
    /** Resolves to whether the last change was saved. */
    waitUntilSaved: async () => lastSave.current,
  };
}
