import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { showErrorToast } from '../../../components/Toasts.js';
import { useServices } from '../../../hooks/useServices.js';
import { updatePendingSelection } from '../../../store/draftMasks.js';
import { useEditor } from '../editorContext.js';

// Encoding a brush bitmap blocks the JS thread, so it waits until the brush has been idle this long.
const BITMAP_SAVE_DELAY_MS = 1200;

/**
 * Saves `mask` as the draft's pending selection when it changes, and when the app leaves the screen.
 * `saveMask()` saves at once and resolves to whether it succeeded. `restartSaveTimer()` defers it.
 */
export function useMaskAutosave(mask) {
  const { draft, renderer, changeDraft } = useEditor();
  const { fileStore } = useServices();
  const timer = useRef(null);
  const { brushBitmapUri } = mask;
  const isSaved = mask.id === draft.pendingSelection.maskId;
  const hasNewBitmap = Boolean(brushBitmapUri) && !draft.brushPaths.includes(brushBitmapUri);

  const saveMask = useLatestCallback(async () => {
    clearTimeout(timer.current);
    if (isSaved) return true;
    try {
      if (hasNewBitmap) {
        await fileStore.writeBytes(brushBitmapUri, renderer.encodeBrushBitmap(brushBitmapUri));
      }
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    changeDraft((current) => updatePendingSelection(current, mask));
    return true;
  });

  const restartSaveTimer = useLatestCallback(() => {
    clearTimeout(timer.current);
    if (hasNewBitmap) timer.current = setTimeout(saveMask, BITMAP_SAVE_DELAY_MS);
  });

  useEffect(() => {
    if (hasNewBitmap) restartSaveTimer();
    else saveMask();
    return () => clearTimeout(timer.current);
  }, [mask, isSaved, hasNewBitmap, restartSaveTimer, saveMask]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveMask);
    return () => subscription.remove();
  }, [saveMask]);

  return { saveMask, restartSaveTimer };
}
