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

  function recordPicture({ getEdit, fitRect, pixelRatio }) {
    const { operation, ...overrideView } = override;
    const { width, height } = fitRect;
    const view = { ...overrideView, width, height, pixelRatio, isOriginal };
    const picture = renderer.record(getEdit(operation), view);
    // Reported after the recording, so that the UI thread does not refit the previous picture.
    if (fitRect !== recordedFitRect) onFitRectChange(fitRect, recordedFitRect);
    recordedFitRect = fitRect;
    return picture;
  }

  function requestDraw() {
    if (!scene) return;
    // The request runs on the next frame, by which time `scene` may be null.
    const requestedScene = scene;
    const edit = scene.getEdit(override.operation);
    const extraMasks = override.selection ? [override.selection.mask] : [];
    if (renderer.isLoaded(edit, extraMasks)) requestPicture(() => recordPicture(requestedScene));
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
