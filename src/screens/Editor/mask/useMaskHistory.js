import { useRef, useState } from 'react';
import { findMask } from '../../../store/draftMasks.js';
import { useEditor } from '../editorContext.js';

/** The Mask tool's own undo history, which starts from the draft's pending selection. */
export function useMaskHistory() {
  const { draft } = useEditor();
  const [history, setHistory] = useState({
    masks: [findMask(draft, draft.pendingSelection.maskId)],
    index: 0,
  });
  const latestHistory = useRef(history);

  function changeHistory(nextHistory) {
    latestHistory.current = nextHistory;
    setHistory(nextHistory);
  }

  // Touches that were queued while the JS thread was busy are all handled before the next render.
  function getLatestMask() {
    const { masks, index } = latestHistory.current;
    return masks[index];
  }

  function commitMask(mask) {
    const { masks, index } = latestHistory.current;
    changeHistory({ masks: [...masks.slice(0, index + 1), mask], index: index + 1 });
  }

  return {
    mask: history.masks[history.index],
    canUndo: history.index > 0,
    canRedo: history.index < history.masks.length - 1,
    undoStep: () => changeHistory({ ...history, index: history.index - 1 }),
    redoStep: () => changeHistory({ ...history, index: history.index + 1 }),
    getLatestMask,
    commitMask,
  };
}
