import { ErrorCode } from '../../functions/shared/errorCodes.js';

export const JobState = Object.freeze({
  QUEUED: 'queued',
  UPLOADING: 'uploading',
  WAITING_NETWORK: 'waitingNetwork',
  DONE: 'done',
  FAILED: 'failed',
  CANCELLED: 'cancelled',
});

export const MAX_ATTEMPT_COUNT = 8;
const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];
const TRANSIENT_ERROR_CODES = [ErrorCode.NETWORK, ErrorCode.INTERNAL];

// Relative to the document directory, which moves between iOS installs.
const getPhotoPath = (jobId) => `uploads/${jobId}.jpg`;

/** `id` is also the id of the post that the job creates. */
export function createJob({ id, ownerId, shareOptions }) {
  return {
    id,
    ownerId,
    localUri: getPhotoPath(id),
    draftShareOptions: shareOptions,
    optionsRevision: 0,
    isCellularAllowed: false,
    state: JobState.QUEUED,
    attempts: 0,
    lastError: null,
    progress: 0,
    createdAt: Date.now(),
    postedAt: null,
  };
}

export function migrateVersion1Job({ hasChangedOptions, ...job }) {
  return { ...job, optionsRevision: hasChangedOptions ? 1 : 0 };
}

export function isValidJob(job) {
  return (
    [job?.id, job?.ownerId, job?.draftShareOptions?.caption].every(
      (value) => typeof value === 'string',
    ) &&
    job.localUri === getPhotoPath(job.id) &&
    Object.values(JobState).includes(job.state) &&
    [job.attempts, job.optionsRevision].every(Number.isInteger)
  );
}

/** Returns true while the job holds a photo that is neither posted nor cancelled. */
export function isPendingJob(job) {
  return job.state !== JobState.DONE && job.state !== JobState.CANCELLED;
}

/** Returns the id of a cancelled job's new album, or null if one of `jobs` still adds to it. */
export function getUnusedNewAlbumId({ draftShareOptions: { albumId, newAlbum } }, jobs) {
  const isUsed = jobs.some((job) => isPendingJob(job) && job.draftShareOptions.albumId === albumId);
  return newAlbum && !isUsed ? albumId : null;
}

export function isWifiOnlyJob(job, { isWifiOnly }) {
  return isWifiOnly && !job.isCellularAllowed;
}

/** Returns true if only the Wi-Fi-only preference keeps `job` off the current connection. */
export function isWifiRequired(job, conditions) {
  return conditions.isConnected && !conditions.isWifi && isWifiOnlyJob(job, conditions);
}

export function canUseNetwork(job, conditions) {
  return conditions.isConnected && !isWifiRequired(job, conditions);
}

export function getRetryDelayMs(attemptCount) {
  return RETRY_DELAYS_MS[Math.min(attemptCount, RETRY_DELAYS_MS.length) - 1];
}

/** Returns the fields of `job` that change when an attempt throws `error`. */
export function getFailureChanges(job, error) {
  const attempts = job.attempts + 1;
  const lastError = error.errorCode ?? ErrorCode.INTERNAL;
  const shouldRetry = TRANSIENT_ERROR_CODES.includes(lastError) && attempts < MAX_ATTEMPT_COUNT;
  const state = shouldRetry ? JobState.WAITING_NETWORK : JobState.FAILED;
  return { state, attempts, lastError, progress: 0 };
}
