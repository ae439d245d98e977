import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { IDEMPOTENCY_WINDOW_DAYS } from '../../functions/shared/limits.js';
import { getNextRevision } from '../../functions/shared/revisions.js';
import { createJobScheduler } from './jobScheduler.js';
import { createJobStore } from './jobStore.js';
import { createJob, isPendingJob, JobState } from './uploadJob.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const DONE_JOB_LIFETIME_MS = DAY_MS;

// A job that is restored from a backup may have been posted, and its post deleted, since then.
function isExpiredJob({ state, createdAt }) {
  const isScheduled = state === JobState.QUEUED || state === JobState.WAITING_NETWORK;
  return isScheduled && Date.now() - createdAt > IDEMPOTENCY_WINDOW_DAYS * DAY_MS;
}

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

  async function failExpiredJobs() {
    const changes = { state: JobState.FAILED, lastError: ErrorCode.UPLOAD_JOB_EXPIRED };
    const jobs = jobStore.getJobs().filter(isExpiredJob);
    // If a write fails, the next launch fails that job again.
    await Promise.allSettled(jobs.map((job) => jobStore.updateJob(job.id, changes)));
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
      await failExpiredJobs();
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

    /** The revision lets the server update a post that an attempt with a lost response created. */
    async retryJobWithOptions(id, draftShareOptions) {
      const job = jobStore.getJob(id);
      if (!job) return;
      const optionsRevision = getNextRevision(job.optionsRevision);
      await retryJob(id, { draftShareOptions, optionsRevision });
    },

    clearDoneJobs: (ids) => removeDoneJobs((job) => ids.includes(job.id)),
    removeUserJobs: (userId) => removeJobs((job) => job.ownerId === userId),
  };
}
