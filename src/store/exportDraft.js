import { exportPhoto } from '../imaging/exportPhoto.js';
import { createId } from '../utilities/createId.js';
import { EXPORT_DIRECTORY, readDraftSources } from './draftFiles.js';
import { selectExistingDraft } from './draftsSlice.js';

/**
 * Renders the draft to a new JPEG file, which lasts until the next launch. `options` are
 * `onProgress`, `maxEdge` and `signal` of `exportPhoto`.
 */
export function exportDraft(draftId, options) {
  return async (dispatch, getState, { services: { fileStore, imagingRuntime } }) => {
    const draft = selectExistingDraft(getState(), draftId);
    const sources = await readDraftSources(fileStore, draft);
    const { bytes, width, height } = await exportPhoto(imagingRuntime, {
      ...sources,
      ...options,
      edit: draft,
    });
    const path = `${EXPORT_DIRECTORY}/Dapple-${createId().slice(0, 8)}.jpg`;
    await fileStore.writeBytes(path, bytes);
    return { path, width, height, byteCount: bytes.length };
  };
}
