import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { createRecordStore } from '../utilities/recordStore.js';
import { setAccount, subscribeWhileSignedIn } from './sessionSlice.js';
import { subscribeToSelector } from './subscribeToSelector.js';

const REFRESH_INTERVAL_MS = 10 * 60 * 1000;
// Enough for the authors in the offline feed and the people seen most recently.
const MAX_STORED_SUMMARY_COUNT = 500;
const RECORD_FORMAT = {
  name: 'userSummaries',
  version: 1,
  isValid: (record) => record.summaries.every((summary) => typeof summary.displayName === 'string'),
};

export const loadUserSummary = createAsyncThunk(
  'userSummaries/load',
  (userId, { extra }) => extra.api.users.getSummary(userId),
  {
    condition(userId, { getState }) {
      const requestedAt = getState().userSummaries.requestTimes[userId] ?? 0;
      return Date.now() - requestedAt > REFRESH_INTERVAL_MS;
    },
    getPendingMeta: () => ({ requestedAt: Date.now() }),
  },
);

const initialState = { byId: {}, requestTimes: {} };

function storeSummary(state, { payload: summary }) {
  if (!summary) return;
  // Reinserting the key keeps `byId` ordered from least to most recently loaded.
  delete state.byId[summary.id];
  state.byId[summary.id] = summary;
}

const userSummariesSlice = createSlice({
  name: 'userSummaries',
  initialState,
  reducers: { setUserSummary: storeSummary },
  extraReducers: (builder) =>
    builder
      .addCase(loadUserSummary.pending, (state, { meta }) => {
        state.requestTimes[meta.arg] = meta.requestedAt;
      })
      .addCase(loadUserSummary.fulfilled, storeSummary)
      .addCase(loadUserSummary.rejected, (state, { meta }) => {
        delete state.requestTimes[meta.arg];
      })
      .addCase(setAccount, (state, { payload: account }) => (account ? state : initialState)),
  selectors: {
    selectUserSummaries: (state) => state.byId,
    selectUserSummary: (state, userId) => state.byId[userId],
  },
});

export const { setUserSummary } = userSummariesSlice.actions;
export const userSummariesReducer = userSummariesSlice.reducer;
export const { selectUserSummaries, selectUserSummary } = userSummariesSlice.selectors;

export async function startUserSummaries({ store, services, api }) {
  const recordStore = createRecordStore(services.keyValueStore, RECORD_FORMAT);
  const dispatchSummary = (summary) => store.dispatch(setUserSummary(summary));
  const [record] = await recordStore.loadAll();
  record?.summaries.forEach(dispatchSummary);

  const stopSaving = subscribeToSelector(store, selectUserSummaries, (byId) => {
    const summaries = Object.values(byId).slice(-MAX_STORED_SUMMARY_COUNT);
    // This is a cache: after a failed write, the names load from the server again.
    recordStore.save('recent', { summaries }).catch(() => {});
  });
  const stopOwnSummary = subscribeWhileSignedIn(store, (userId) =>
    api.users.subscribeToSummary(userId, dispatchSummary),
  );
  return () => {
    stopSaving();
    stopOwnSummary();
  };
}
