import { createSelector, createSlice } from '@reduxjs/toolkit';
import { createShareOptions } from '../uploads/shareOptions.js';
import { isPendingJob, JobState } from '../uploads/uploadJob.js';
import { createId } from '../utilities/createId.js';
import { selectIsWifiOnly } from './preferencesSlice.js';
import { selectUserId } from './sessionSlice.js';

// The upload queue owns the jobs. This slice is a copy for rendering.
const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: { jobs: [], network: { isConnected: false, isWifi: false } },
  reducers: {
    setJobs: (state, { payload: jobs }) => ({ ...state, jobs }),
    setNetwork: (state, { payload: network }) => ({ ...state, network }),
  },
});

const { setJobs, setNetwork } = uploadsSlice.actions;
export const uploadsReducer = uploadsSlice.reducer;

const selectOwnJobs = createSelector(
  [(state) => state.uploads.jobs, selectUserId],
  (jobs, userId) => jobs.filter((job) => job.ownerId === userId),
);

export const selectJob = (state, id) => selectOwnJobs(state).find((job) => job.id === id);

/** Selects the signed-in user's unfinished jobs, oldest first. */
export const selectPendingJobs = createSelector([selectOwnJobs], (jobs) =>
  jobs.filter(isPendingJob),
);

export const selectDoneJobs = createSelector([selectOwnJobs], (jobs) =>
  jobs.filter((job) => job.state === JobState.DONE).reverse(),
);

export const selectUploadConditions = createSelector(
  [(state) => state.uploads.network, selectIsWifiOnly],
  (network, isWifiOnly) => ({ ...network, isWifiOnly }),
);

/** Queues a copy of the JPEG at `path`, and resolves to the post's id. Options may be partial. */
export function enqueueUpload({ path, shareOptions }) {
  return async (dispatch, getState, { uploadQueue }) => {
    const id = createId();
    await uploadQueue.enqueueJob({
      id,
      ownerId: selectUserId(getState()),
      path,
      shareOptions: createShareOptions(shareOptions),
    });
    return id;
  };
}

function createQueueThunk(callQueue) {
  return (dispatch, getState, { uploadQueue }) => callQueue(uploadQueue);
}

export const cancelUpload = (id) => createQueueThunk((queue) => queue.cancelJob(id));
export const retryUpload = (id) => createQueueThunk((queue) => queue.retryJob(id));
export const retryUploadOnCellular = (id) =>
  createQueueThunk((queue) => queue.retryJobOnCellular(id));
export const retryUploadWithOptions = (id, shareOptions) =>
  createQueueThunk((queue) => queue.retryJobWithOptions(id, shareOptions));
export const clearDoneUploads = (ids) => createQueueThunk((queue) => queue.clearDoneJobs(ids));
export const discardUserUploads = (userId) =>
  createQueueThunk((queue) => queue.removeUserJobs(userId));

export async function startUploads({ store, services }) {
  const uploadQueue = store.dispatch(createQueueThunk((queue) => queue));
  const unsubscribeFromJobs = uploadQueue.subscribe((jobs) => store.dispatch(setJobs(jobs)));
  await uploadQueue.load();

  function reportSettings() {
    const state = store.getState();
    uploadQueue.setConditions({ userId: selectUserId(state), isWifiOnly: selectIsWifiOnly(state) });
  }

  reportSettings();
  const unsubscribeFromStore = store.subscribe(reportSettings);
  const unsubscribeFromNetwork = services.networkMonitor.subscribe((network) => {
    store.dispatch(setNetwork(network));
    uploadQueue.setConditions(network);
  });

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromStore();
    unsubscribeFromJobs();
    uploadQueue.stop();
  };
}
