import { publishJob } from './publishJob.js';
import {
  canUseNetwork,
  getFailureChanges,
  getRetryDelayMs,
  getUnusedNewAlbumId,
  isWifiOnlyJob,
  JobState,
} from './uploadJob.js';

const MAX_CONCURRENT_UPLOADS = 2;
const { QUEUED, UPLOADING, WAITING_NETWORK, DONE, CANCELLED } = JobState;

// If a transition is not stored, the next launch resumes from the earlier state. Every request is
// idempotent, so that loses nothing.
function ignoreWriteError() {}

/** Runs the transitions that need no user action: start, finish, pause and timed retry. */
export function createJobScheduler({ jobStore, fileStore, mediaStore, postsApi }) {
  const abortControllers = new Map();
  const retryTimers = new Map();
  let conditions = { userId: null, isConnected: false, isWifi: false, isWifiOnly: false };

  const getJobsInState = (state) => jobStore.getJobs().filter((job) => job.state === state);
  const updateJob = (job, changes) => jobStore.updateJob(job.id, changes).catch(ignoreWriteError);
  const isOwnerSignedIn = (job) => job.ownerId === conditions.userId;
  const canUpload = (job) => isOwnerSignedIn(job) && canUseNetwork(job, conditions);
  const isIdle = (job) => !abortControllers.has(job.id) && !retryTimers.has(job.id);

  function cancelRetryDelay(id) {
    clearTimeout(retryTimers.get(id));
    retryTimers.delete(id);
  }

  function startRetryDelay(id, attemptCount) {
    const endDelay = () => {
      retryTimers.delete(id);
      scheduleJobs();
    };
    retryTimers.set(id, setTimeout(endDelay, getRetryDelayMs(attemptCount)));
  }

  /** Aborts the job's request and delay. The result of an aborted request is ignored. */
  function interruptJob(id) {
    abortControllers.get(id)?.abort();
    abortControllers.delete(id);
    cancelRetryDelay(id);
  }

  function pauseJob(job) {
    interruptJob(job.id);
    updateJob(job, { state: WAITING_NETWORK, progress: 0 });
  }

  async function runRequest(job, { sendRequest, onSuccess, onFailure }) {
    const controller = new AbortController();
    abortControllers.set(job.id, controller);
    const [result] = await Promise.allSettled([sendRequest(controller.signal)]);
    if (controller.signal.aborted) return;

    abortControllers.delete(job.id);
    if (result.status === 'fulfilled') onSuccess();
    else onFailure(result.reason);
    scheduleJobs();
  }

  function startUpload(job) {
    updateJob(job, { state: UPLOADING, progress: 0 });
    runRequest(job, {
      sendRequest(signal) {
        const onProgress = (progress) => {
          if (!signal.aborted) jobStore.setProgress(job.id, progress);
        };
        const isWifiOnly = isWifiOnlyJob(job, conditions);
        return publishJob(job, { fileStore, mediaStore, postsApi, onProgress, signal, isWifiOnly });
      },
      onSuccess: () =>
        updateJob(job, { state: DONE, progress: 1, lastError: null, postedAt: Date.now() }),
      onFailure(error) {
        const changes = getFailureChanges(job, error);
        if (changes.state === WAITING_NETWORK) startRetryDelay(job.id, changes.attempts);
        updateJob(job, changes);
      },
    });
  }

  // A cancelled job is kept until the server confirms that it has no file and no post for it.
  function startServerCleanup(job) {
    runRequest(job, {
      sendRequest: () =>
        postsApi.cancelUpload(job.id, getUnusedNewAlbumId(job, jobStore.getJobs())),
      onSuccess: () => jobStore.removeJob(job).catch(ignoreWriteError),
      onFailure() {
        startRetryDelay(job.id, job.attempts + 1);
        updateJob(job, { attempts: job.attempts + 1 });
      },
    });
  }

  function scheduleJobs() {
    for (const job of jobStore.getJobs()) {
      if ([QUEUED, UPLOADING].includes(job.state) && !canUpload(job)) {
        pauseJob(job);
      } else if (job.state === WAITING_NETWORK && canUpload(job) && isIdle(job)) {
        updateJob(job, { state: QUEUED });
      } else if (job.state === CANCELLED) {
        if (!isOwnerSignedIn(job) || !conditions.isConnected) interruptJob(job.id);
        else if (isIdle(job)) startServerCleanup(job);
      }
    }
    const freeSlotCount = MAX_CONCURRENT_UPLOADS - getJobsInState(UPLOADING).length;
    getJobsInState(QUEUED).slice(0, freeSlotCount).forEach(startUpload);
  }

  return {
    interruptJob,
    scheduleJobs,

    /** A change of user, connection or preference cancels every retry delay. */
    setConditions(changes) {
      if (Object.entries(changes).every(([name, value]) => conditions[name] === value)) return;
      const wasWifiOnly = conditions.isWifiOnly;
      conditions = { ...conditions, ...changes };
      // A transfer gets `isWifiOnly` when it starts, so the running ones must start again.
      if (conditions.isWifiOnly && !wasWifiOnly) getJobsInState(UPLOADING).forEach(pauseJob);
      [...retryTimers.keys()].forEach(cancelRetryDelay);
      scheduleJobs();
    },

    stop() {
      conditions = { ...conditions, userId: null };
      jobStore.getJobs().forEach((job) => interruptJob(job.id));
    },
  };
}
