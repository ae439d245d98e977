import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { isWifiRequired, JobState } from '../../uploads/uploadJob.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';

const JOB_STATE_COLORS = { [JobState.WAITING_NETWORK]: 'warning', [JobState.FAILED]: 'error' };

const JOB_ERROR_MESSAGES = {
  [ErrorCode.NETWORK]: 'Couldn’t reach the server.',
  [ErrorCode.INTERNAL]: 'The server had a problem.',
  [ErrorCode.NOT_FOUND]: 'The album is private or was removed.',
};

export function getJobStateLabel(job, conditions) {
  switch (job.state) {
    case JobState.QUEUED:
      return 'Up next';
    case JobState.UPLOADING:
      return `Uploading · ${Math.round(job.progress * 100)}%`;
    case JobState.WAITING_NETWORK:
      return isWifiRequired(job, conditions) ? 'Waiting for Wi-Fi' : 'Waiting for network';
    default:
      return 'Couldn’t post';
  }
}

/** Returns a key of the palette. */
export function getJobStateColor({ state }) {
  return JOB_STATE_COLORS[state] ?? 'text';
}

export function getJobErrorMessage({ lastError }) {
  return JOB_ERROR_MESSAGES[lastError] ?? getErrorMessage({ errorCode: lastError });
}
