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

  const options = job.draftShareOptions;
  const steps = [
    () =>
      mediaStore.upload(
        fileStore.getUri(job.localUri),
        getStorageKey(job.ownerId, job.id),
        onProgress,
        signal,
        { isWifiOnly },
      ),
    () => postsApi.createPost(job.id, options),
  ];
  if (job.hasChangedOptions) {
    // An attempt whose response was lost may have created the post with the earlier options.
    steps.push(
      () => postsApi.updateSharing(job.id, options),
      () => postsApi.updateLocation(job.id, options),
      () => postsApi.updateCaption(job.id, options.caption),
    );
  }

  for (const runStep of steps) {
    if (signal.aborted) return;
    await runStep();
  }
}
