import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { createTestDevice, setUpFakeTimers } from '../../tests/support/uploads/testDevice.js';

setUpFakeTimers();

let device;
beforeEach(async () => {
  device = await createTestDevice();
});

const getStates = () => device.queue.getJobs().map((job) => job.state);
const getFirstJob = () => device.queue.getJobs()[0];
const getPostIds = () => device.server.getPosts().map((post) => post.id);

async function enqueuePhotos(...ids) {
  for (const id of ids) await device.enqueuePhoto(id);
  await device.flushPromises();
}

async function loseCreateResponse(id) {
  await enqueuePhotos(id);
  await device.settleRequest(id, 'success');
  await device.settleRequest(id, 'lostResponse');
}

async function spyOnUpload() {
  const createClient = jest.spyOn(device.server, 'createClient');
  await device.restart();
  return jest.spyOn(createClient.mock.results[0].value.mediaStore, 'upload');
}

describe('posting', () => {
  it('creates the post with the photo and caption of the job', async () => {
    await enqueuePhotos('a');
    await device.settleAllRequests();

    expect(device.server.getPosts()).toMatchObject([
      { id: 'a', ownerId: 'maya', caption: 'Caption a', bytes: device.getPhotoBytes('a') },
    ]);
  });

  it('removes its copy of the photo when the job is done', async () => {
    await enqueuePhotos('a');
    await device.settleAllRequests();

    expect(getStates()).toEqual(['done']);
    expect(await device.hasQueuedPhoto('a')).toBe(false);
  });

  it('uploads two photos at a time', async () => {
    await enqueuePhotos('a', 'b', 'c');

    expect(getStates()).toEqual(['uploading', 'uploading', 'queued']);
  });

  it('finishes the other two uploads when the first of three stalls', async () => {
    await enqueuePhotos('a', 'b', 'c');
    for (const id of ['b', 'b', 'c', 'c']) await device.settleRequest(id, 'success');

    expect(getStates()).toEqual(['uploading', 'done', 'done']);
  });

  it('rejects and keeps no photo when the job cannot be stored', async () => {
    jest.spyOn(device.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

    await expect(device.enqueuePhoto('a')).rejects.toThrow();
    expect(getStates()).toEqual([]);
    expect(await device.hasQueuedPhoto('a')).toBe(false);
  });
});

describe('errors', () => {
  it('creates one post when the response is lost and the job retries', async () => {
    await loseCreateResponse('a');
    await device.advanceTime(5_000);
    await device.settleAllRequests();

    expect(getStates()).toEqual(['done']);
    expect(device.server.createdPosts).toHaveLength(1);
  });

  it('keeps the photo, caption and error after status 500', async () => {
    await enqueuePhotos('a');
    await device.settleRequest('a', 'serverError');

    expect(await device.hasQueuedPhoto('a')).toBe(true);
    expect(getFirstJob()).toMatchObject({
      state: 'waitingNetwork',
      lastError: ErrorCode.NETWORK,
      draftShareOptions: { caption: 'Caption a' },
    });
  });

  it('retries after status 500', async () => {
    await enqueuePhotos('a');
    await device.settleRequest('a', 'serverError');
    await device.advanceTime(5_000);

    expect(getStates()).toEqual(['uploading']);
  });

  it('waits 5 s, 30 s, 2 min and then 10 min between attempts', async () => {
    await enqueuePhotos('a');
    for (const delaySeconds of [5, 30, 120, 600, 600, 600, 600]) {
      await device.settleRequest('a', 'lostRequest');
      await device.advanceTime(delaySeconds * 1000 - 1);
      expect(getStates()).toEqual(['waitingNetwork']);
      await device.advanceTime(1);
      expect(getStates()).toEqual(['uploading']);
    }
  });

  it('moves the job to failed after 8 attempts', async () => {
    await enqueuePhotos('a');
    for (let attemptCount = 0; attemptCount < 8; attemptCount += 1) {
      await device.settleRequest('a', 'lostRequest');
      await device.advanceTime(600_000);
    }

    expect(getFirstJob()).toMatchObject({ state: 'failed', attempts: 8 });
  });

  it('moves the job to failed when the response status is 403', async () => {
    await enqueuePhotos('a');
    await device.settleRequest('a', 'clientError');
    await device.advanceTime(3_600_000);

    expect(getFirstJob()).toMatchObject({
      state: 'failed',
      lastError: ErrorCode.CANNOT_CONTRIBUTE,
    });
  });

  it('fails a job whose photo is missing', async () => {
    await device.setConditions({ isConnected: false });
    await enqueuePhotos('a');
    await device.fileStore.remove(getFirstJob().localUri);
    await device.setConditions({ isConnected: true });

    expect(getFirstJob()).toMatchObject({
      state: 'failed',
      lastError: ErrorCode.LOCAL_FILE_MISSING,
    });
  });

  it('skips the delay when the user retries', async () => {
    await loseCreateResponse('a');
    await device.queue.retryJob('a');

    expect(getStates()).toEqual(['uploading']);
  });

  it('applies changed options to a post that a lost response had created', async () => {
    await loseCreateResponse('a');
    const options = { ...getFirstJob().draftShareOptions, visibility: 'private', caption: 'New' };
    await device.queue.retryJobWithOptions('a', options);
    await device.settleAllRequests();

    expect(device.server.getPosts()).toMatchObject([{ visibility: 'private', caption: 'New' }]);
  });
});

describe('network', () => {
  it('uses no attempt when the device goes offline during an upload', async () => {
    await enqueuePhotos('a');
    await device.setConditions({ isConnected: false });
    await device.advanceTime(86_400_000);

    expect(getFirstJob()).toMatchObject({ state: 'waitingNetwork', attempts: 0 });
  });

  it('cancels the retry delay on reconnection', async () => {
    await loseCreateResponse('a');
    await device.setConditions({ isConnected: false });
    await device.setConditions({ isConnected: true });

    expect(getStates()).toEqual(['uploading']);
  });

  it('cancels the retry delay when a connected network regains coverage', async () => {
    await loseCreateResponse('a');
    await device.setConditions({ reconnectionCount: 1 });

    expect(getStates()).toEqual(['uploading']);
  });

  it('waits for Wi-Fi when Wi-Fi-only is on', async () => {
    await device.setConditions({ isWifi: false, isWifiOnly: true });
    await enqueuePhotos('a');
    expect(device.server.openRequests).toEqual([]);

    await device.setConditions({ isWifi: true });
    expect(getStates()).toEqual(['uploading']);
  });

  it('uses cellular data only for the job that the user allowed', async () => {
    await device.setConditions({ isWifi: false, isWifiOnly: true });
    await enqueuePhotos('a', 'b');
    await device.queue.retryJobOnCellular('b');

    expect(getStates()).toEqual(['waitingNetwork', 'uploading']);
  });

  it.each([true, false])('passes isWifiOnly %s to the MediaStore', async (isWifiOnly) => {
    const upload = await spyOnUpload();
    await device.setConditions({ isWifiOnly });
    await enqueuePhotos('a');

    expect(upload.mock.lastCall.at(-1)).toEqual({ isWifiOnly });
  });

  it('restarts a running upload when Wi-Fi-only is turned on', async () => {
    const upload = await spyOnUpload();
    await enqueuePhotos('a');
    await device.setConditions({ isWifiOnly: true });

    expect(upload.mock.calls.map((call) => call.at(-1).isWifiOnly)).toEqual([false, true]);
  });

  it('passes isWifiOnly false for a job that may use cellular data', async () => {
    const upload = await spyOnUpload();
    await device.setConditions({ isWifi: false, isWifiOnly: true });
    await enqueuePhotos('a');
    await device.queue.retryJobOnCellular('a');
    await device.flushPromises();

    expect(upload.mock.lastCall.at(-1)).toEqual({ isWifiOnly: false });
  });
});

describe('restart', () => {
  it('resumes uploading and queued jobs', async () => {
    await enqueuePhotos('a', 'b', 'c');
    await device.restart();
    await device.settleAllRequests();

    expect(getPostIds()).toEqual(['a', 'b', 'c']);
  });

  it.each([
    [false, 0],
    [true, 1],
  ])(
    'loads a version 1 job whose hasChangedOptions is %s',
    async (hasChangedOptions, expectedRevision) => {
      await device.setConditions({ isConnected: false });
      await enqueuePhotos('a');
      const { optionsRevision, ...fields } = getFirstJob();
      const record = { ...fields, hasChangedOptions, version: 1 };
      await device.keyValueStore.setItem('uploads/a', JSON.stringify(record));
      await device.restart();

      expect(getFirstJob()).toEqual({ ...fields, optionsRevision: expectedRevision });
    },
  );

  it('applies options that are changed after an earlier copy of the job is restored', async () => {
    await loseCreateResponse('a');
    const { draftShareOptions, localUri } = getFirstJob();
    const backedUpRecord = await device.keyValueStore.getItem('uploads/a');
    await device.queue.retryJobWithOptions('a', { ...draftShareOptions, visibility: 'public' });
    await device.settleAllRequests();

    await device.setConditions({ isConnected: false });
    await device.advanceTime(60_000);
    await device.keyValueStore.setItem('uploads/a', backedUpRecord);
    await device.fileStore.writeBytes(localUri, device.getPhotoBytes('a'));
    await device.restart();
    await device.queue.retryJobWithOptions('a', { ...draftShareOptions, visibility: 'private' });
    await device.setConditions({ isConnected: true });
    await device.settleAllRequests();

    expect(device.server.getPosts()).toMatchObject([{ visibility: 'private' }]);
  });

  it('posts a queued photo after the document directory moves', async () => {
    await device.setConditions({ isConnected: false });
    await enqueuePhotos('a');
    await device.restart({ documentUri: 'file:///second-install' });
    await device.setConditions({ isConnected: true });
    await device.settleAllRequests();

    expect(device.server.getPosts()).toMatchObject([{ bytes: device.getPhotoBytes('a') }]);
  });

  it.each([
    [30, 'uploading'],
    [31, 'failed'],
  ])('moves a job that is %i days old to %s', async (dayCount, expectedState) => {
    await enqueuePhotos('a');
    await device.advanceTime(dayCount * 86_400_000);
    await device.restart();

    expect(getStates()).toEqual([expectedState]);
  });

  it('removes done jobs that are older than a day', async () => {
    await enqueuePhotos('a');
    await device.settleAllRequests();
    await device.advanceTime(86_400_001);
    await device.restart();

    expect(getStates()).toEqual([]);
  });
});

describe('cancelling', () => {
  it('removes the photo at once while offline', async () => {
    await device.setConditions({ isConnected: false });
    await enqueuePhotos('a');
    await device.queue.cancelJob('a');

    expect(await device.hasQueuedPhoto('a')).toBe(false);
  });

  it('deletes a post whose response was lost, after a restart and a reconnection', async () => {
    await loseCreateResponse('a');
    await device.setConditions({ isConnected: false });
    await device.queue.cancelJob('a');
    await device.restart();
    await device.setConditions({ isConnected: true });
    await device.settleAllRequests();

    expect([getPostIds(), [...device.server.blobs], getStates()]).toEqual([[], [], []]);
  });

  it('keeps the post of a done job', async () => {
    await enqueuePhotos('a');
    await device.settleAllRequests();

    expect(await device.queue.cancelJob('a')).toBe(false);
    expect(getStates()).toEqual(['done']);
  });
});

describe('accounts', () => {
  it('runs a job only while its owner is signed in', async () => {
    await enqueuePhotos('a');
    await device.setConditions({ userId: 'theo' });
    await device.settleAllRequests();
    expect(getPostIds()).toEqual([]);

    await device.setConditions({ userId: 'maya' });
    await device.settleAllRequests();
    expect(device.server.getPosts()).toMatchObject([{ id: 'a', ownerId: 'maya' }]);
  });

  it('removes the jobs and photos of one user only', async () => {
    await enqueuePhotos('a');
    await device.setConditions({ userId: 'theo' });
    await enqueuePhotos('b');
    await device.queue.removeUserJobs('maya');

    expect(device.queue.getJobs()).toMatchObject([{ id: 'b' }]);
    expect(await device.hasQueuedPhoto('a')).toBe(false);
  });
});
