import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';
import { createId } from '../utilities/createId.js';
import { getDraftDirectory, getDraftFilePaths } from './draftFiles.js';
import { removeUnusedMasks } from './draftMasks.js';
import { createDraftRecordStore } from './draftRecords.js';
import {
  isEmptyDraft,
  removeDraft,
  selectAllDrafts,
  selectDraft,
  setDraft,
} from './draftsSlice.js';
import { EMPTY_EDIT_SESSION } from './editSession.js';

async function saveDraftRecord(keyValueStore, draft) {
  try {
    await createDraftRecordStore(keyValueStore).save(draft.id, draft);
  } catch (cause) {
    throw new CodedError(ErrorCode.STORAGE_WRITE_FAILED, `cannot save draft ${draft.id}`, {
      cause,
    });
  }
}

export function deleteDraft(draftId) {
  return async (dispatch, getState, { services }) => {
    const draft = selectDraft(getState(), draftId);
    if (!draft) return;
    dispatch(removeDraft(draftId));
    await createDraftRecordStore(services.keyValueStore).remove(draftId);
    await services.fileStore.remove(draft.sourcePath);
    await services.fileStore.remove(getDraftDirectory(draftId));
  };
}

/** Resolves to a new draft, which owns the file at `path`. Deletes the earlier empty drafts. */
export function createDraft({ path, width, height, location = null, isFromCamera = false }) {
  return async (dispatch, getState, { services }) => {
    const emptyDrafts = selectAllDrafts(getState()).filter(isEmptyDraft);
    await Promise.all(emptyDrafts.map(({ id }) => dispatch(deleteDraft(id))));
    const draft = {
      id: createId(),
      sourcePath: path,
      width,
      height,
      location,
      isFromCamera,
      ...EMPTY_EDIT_SESSION,
      masks: [],
      selectionMaskId: null,
      pendingSelection: null,
      brushPaths: [],
      thumbnailPath: null,
      updatedAt: Date.now(),
    };
    try {
      await saveDraftRecord(services.keyValueStore, draft);
    } catch (error) {
      await services.fileStore.remove(path);
      throw error;
    }
    dispatch(setDraft(draft));
    return draft;
  };
}

/**
 * Replaces the draft with `getNextDraft(draft)` in the store synchronously, then saves it. When the
 * save fails the store keeps the change, and the next update saves it too.
 */
export function updateDraft(draftId, getNextDraft) {
  return async (dispatch, getState, { services }) => {
    const draft = selectDraft(getState(), draftId);
    const changedDraft = draft && getNextDraft(draft);
    if (changedDraft === draft) return;
    const nextDraft = { ...removeUnusedMasks(changedDraft), updatedAt: Date.now() };
    dispatch(setDraft(nextDraft));
    await saveDraftRecord(services.keyValueStore, nextDraft);

    // Files are deleted after the save, so that a stored record never refers to a missing file.
    const usedPaths = new Set(getDraftFilePaths(nextDraft));
    const unusedPaths = getDraftFilePaths(draft).filter((path) => !usedPaths.has(path));
    await Promise.all(unusedPaths.map((path) => services.fileStore.remove(path)));
  };
}
