import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';
import { resolveOperations } from '../imaging/edit.js';
import { EXPORT_DIRECTORY } from './draftFiles.js';
import { createDraftRecordStore } from './draftRecords.js';

const adapter = createEntityAdapter({
  sortComparer: (first, second) => second.updatedAt - first.updatedAt,
});

const slice = createSlice({
  name: 'drafts',
  initialState: adapter.getInitialState(),
  reducers: {
    setDrafts: adapter.setAll,
    setDraft: adapter.setOne,
    removeDraft: adapter.removeOne,
  },
});

export const draftsReducer = slice.reducer;
export const { setDraft, removeDraft } = slice.actions;

export const { selectAll: selectAllDrafts, selectById: selectDraft } = adapter.getSelectors(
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

export const selectDraftOperations = createSelector([selectDraft], (draft) =>
  draft ? resolveOperations(draft) : [],
);

export async function startDrafts({ store, services }) {
  const drafts = await createDraftRecordStore(services.keyValueStore).loadAll();
  store.dispatch(slice.actions.setDrafts(drafts));
  // A failed cleanup must not prevent the launch; the next launch repeats it.
  await services.fileStore.remove(EXPORT_DIRECTORY).catch(() => {});
}
