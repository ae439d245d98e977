import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';
import { getStorageKey } from '../../functions/shared/mediaKeys.js';

/**
 * Makes one attempt to upload the photo of `job` and create its post. Every step is idempotent.
 * No step starts after `signal` aborts, because the signed-in user may have changed.
 */
export async function publishJob(
  job,
  { fileStore, mediaStore, postsApi, onProgress, signal, isWifiOnly },
) {
  if (!(await fileStore.hasFile(job.localUri))) {
    throw new CodedError(ErrorCode.LOCAL_FILE_MISSING, `${job.localUri} does not exist`);
  }

  if (signal.aborted) return;
  const localUri = fileStore.getUri(job.localUri);
  const storageKey = getStorageKey(job.ownerId, job.id);
  await mediaStore.upload(localUri, storageKey, onProgress, signal, { isWifiOnly });

  if (signal.aborted) return;
  const { draftShareOptions, optionsRevision } = job;
  await postsApi.createPost(job.id, { ...draftShareOptions, optionsRevision });
}
