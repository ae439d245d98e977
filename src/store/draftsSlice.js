import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';
import { EXPORT_DIRECTORY } from './draftFiles.js';
import { createDraftRecordStore } from './draftRecords.js';

const draftsAdapter = createEntityAdapter({
  sortComparer: (first, second) => second.updatedAt - first.updatedAt,
});

const draftsSlice = createSlice({
  name: 'drafts',
  initialState: draftsAdapter.getInitialState(),
  reducers: {
    setDrafts: draftsAdapter.setAll,
    setDraft: draftsAdapter.setOne,
    removeDraft: draftsAdapter.removeOne,
  },
});

export const draftsReducer = draftsSlice.reducer;
export const { setDraft, removeDraft } = draftsSlice.actions;

export const { selectAll: selectAllDrafts, selectById: selectDraft } = draftsAdapter.getSelectors(
  (state) => state.drafts,
);

export function selectExistingDraft(state, draftId) {
  const draft = selectDraft(state, draftId);
  if (!draft) throw new CodedError(ErrorCode.LOCAL_FILE_MISSING, `no draft has id ${draftId}`);
  return draft;
}

/** An empty draft holds nothing that the photo library does not: it is unlisted and later deleted. */
export function isEmptyDraft(draft) {
  return !draft.isFromCamera && draft.operations.length === 0 && draft.masks.length === 0;
}

export const selectDrafts = createSelector([selectAllDrafts], (drafts) =>
  drafts.filter((draft) => !isEmptyDraft(draft)),
);

export async function startDrafts({ store, services }) {
  const drafts = await createDraftRecordStore(services.keyValueStore).loadAll();
  store.dispatch(draftsSlice.actions.setDrafts(drafts));
  // A failed cleanup must not prevent the launch; the next launch repeats it.
  await services.fileStore.remove(EXPORT_DIRECTORY).catch(() => {});
}
