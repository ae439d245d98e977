import { parseEdit } from '../imaging/parseEdit.js';
import { openPreview } from '../imaging/preview/openPreview.js';
import { createId } from '../utilities/createId.js';
import { getDraftDirectory, readDraftSources } from './draftFiles.js';
import { selectDraft, selectExistingDraft } from './draftsSlice.js';
import { updateDraft } from './draftThunks.js';

const THUMBNAIL_EDGE = 480;

function hasSameHistory(draft, otherDraft) {
  return draft.operations === otherDraft?.operations && draft.cursor === otherDraft.cursor;
}

/** Resolves to `{ renderer, updateThumbnail, closePreview }`; `renderer` is the engine's preview. */
export function openDraftPreview(draftId) {
  return async (dispatch, getState, { services: { fileStore, imagingRuntime } }) => {
    const storedDraft = selectExistingDraft(getState(), draftId);
    parseEdit(storedDraft);
    const renderer = await openPreview(
      imagingRuntime,
      await readDraftSources(fileStore, storedDraft),
    );

    let thumbnailDraft = null;

    async function updateThumbnail() {
      const draft = selectDraft(getState(), draftId);
      if (!draft || !renderer.isLoaded(draft) || hasSameHistory(draft, thumbnailDraft)) return;
      thumbnailDraft = draft;
      const thumbnailPath = `${getDraftDirectory(draftId)}/${createId()}.jpg`;
      await fileStore.writeBytes(thumbnailPath, renderer.encodeJpeg(draft, THUMBNAIL_EDGE));
      await dispatch(updateDraft(draftId, (current) => ({ ...current, thumbnailPath })));
    }

    const closePreview = () => updateThumbnail().finally(() => renderer.dispose());
    return { renderer, updateThumbnail, closePreview };
  };
}
