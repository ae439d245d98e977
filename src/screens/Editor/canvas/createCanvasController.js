import { showErrorToast } from '../../../components/Toasts.js';

/**
 * Draws the edit outside React. The scene is the stored edit and its layout:
 * `{ getEdit(operation?), fitRect, pixelRatio }`. The override is what a gesture or the Mask tool
 * changes on top of it: `{ operation?, liveOperationId?, selection? }`.
 */
export function createCanvasController({ renderer, requestPicture, onFitRectChange }) {
  let scene = null;
  let override = {};
  let isOriginal = false;
  let recordedFitRect = null;

  function recordPicture() {
    const { getEdit, fitRect, pixelRatio } = scene;
    const { operation, ...view } = override;
    if (fitRect !== recordedFitRect) onFitRectChange(fitRect, recordedFitRect);
    recordedFitRect = fitRect;
    const { width, height } = fitRect;
    return renderer.record(getEdit(operation), { ...view, width, height, pixelRatio, isOriginal });
  }

  function requestDraw() {
    if (!scene) return;
    const edit = scene.getEdit(override.operation);
    const extraMasks = override.selection ? [override.selection.mask] : [];
    if (renderer.isLoaded(edit, extraMasks)) requestPicture(recordPicture);
    else renderer.load(edit, extraMasks).then(requestDraw, showErrorToast);
  }

  return {
    /** A null scene stops the drawing. */
    setScene(nextScene) {
      scene = nextScene;
      requestDraw();
    },
    setOverride(nextOverride) {
      override = nextOverride;
      requestDraw();
    },
    setIsOriginal(nextIsOriginal) {
      isOriginal = nextIsOriginal;
      requestDraw();
    },
  };
}
