import { createJobScheduler } from './jobScheduler.js';
import { createJobStore } from './jobStore.js';
import { createJob, isPendingJob, JobState } from './uploadJob.js';

const DONE_JOB_LIFETIME_MS = 24 * 60 * 60 * 1000;

/**
 * Creates the persistent upload queue. Call `load`, then report
 * `{ userId, isConnected, isWifi, reconnectionCount, isWifiOnly }` through `setConditions`.
 */
export function createUploadQueue({ keyValueStore, fileStore, mediaStore, postsApi }) {
  const jobStore = createJobStore({ keyValueStore, fileStore });
  const scheduler = createJobScheduler({ jobStore, fileStore, mediaStore, postsApi });

  function rescheduleJob(id, changes) {
    scheduler.interruptJob(id);
    const writePromise = jobStore.updateJob(id, changes);
    scheduler.scheduleJobs();
    return writePromise;
  }

  async function removeJobs(predicate) {
    const jobs = jobStore.getJobs().filter(predicate);
    jobs.forEach((job) => scheduler.interruptJob(job.id));
    await Promise.all(jobs.map(jobStore.removeJob));
  }

  function removeDoneJobs(predicate) {
    return removeJobs((job) => job.state === JobState.DONE && predicate(job));
  }

  async function retryJob(id, changes) {
    const job = jobStore.getJob(id);
    if (job?.state === JobState.FAILED) {
      await rescheduleJob(id, { ...changes, state: JobState.QUEUED, attempts: 0, lastError: null });
    } else if (job?.state === JobState.WAITING_NETWORK) {
      await rescheduleJob(id, { ...changes, state: JobState.QUEUED });
    }
  }

  return {
    getJobs: jobStore.getJobs,
    subscribe: jobStore.subscribe,
    setConditions: scheduler.setConditions,
    stop: scheduler.stop,

    async load() {
      await jobStore.loadJobs();
      await removeDoneJobs((job) => Date.now() - job.postedAt > DONE_JOB_LIFETIME_MS);
    },

    /** Copies the JPEG at `path`, and resolves when the job would survive a restart. */
    async enqueueJob({ path, ...fields }) {
      await jobStore.addJob(createJob(fields), path);
      scheduler.scheduleJobs();
    },

    /** Resolves to false if the job has already finished. */
    async cancelJob(id) {
      const job = jobStore.getJob(id);
      if (!job || !isPendingJob(job)) return false;
      await rescheduleJob(id, { state: JobState.CANCELLED, attempts: 0 });
      return true;
    },

    retryJob: (id) => retryJob(id, {}),
    retryJobOnCellular: (id) => retryJob(id, { isCellularAllowed: true }),
    retryJobWithOptions: (id, draftShareOptions) =>
      retryJob(id, { draftShareOptions, hasChangedOptions: true }),

    clearDoneJobs: (ids) => removeDoneJobs((job) => ids.includes(job.id)),
    removeUserJobs: (userId) => removeJobs((job) => job.ownerId === userId),
  };
}
