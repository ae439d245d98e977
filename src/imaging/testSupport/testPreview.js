import { openPreview } from '../preview/openPreview.js';
import { drawPicturePixels, runtime } from './testImages.js';

const openPreviews = [];

afterEach(() => openPreviews.splice(0).forEach((preview) => preview.dispose()));

/** Opens a preview that is disposed after the test. `showEdit(edit, view)` returns a frame's pixels. */
export async function openTestPreview(photoBytes, { readBrushBitmap } = {}) {
  const preview = await openPreview(runtime, { photoBytes, readBrushBitmap });
  openPreviews.push(preview);
  function showEdit(edit, viewOptions) {
    const view = { ...preview.sourceSize, ...viewOptions };
    return drawPicturePixels(preview.record(edit, view), view);
  }
  return { preview, showEdit };
}
