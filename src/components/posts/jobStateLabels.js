import { JobState } from '../../uploads/uploadJob.js';

export const JOB_STATE_LABELS = {
  [JobState.QUEUED]: 'Up next',
  [JobState.UPLOADING]: 'Uploading',
  [JobState.WAITING_NETWORK]: 'Waiting for network',
  [JobState.FAILED]: 'Couldn’t post',
};
