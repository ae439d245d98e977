import fc from 'fast-check';

import { OUTCOMES } from '../../tests/support/uploads/fakePostServer.js';
import { createTestDevice, setUpFakeTimers } from '../../tests/support/uploads/testDevice.js';

const USER_IDS = ['maya', 'theo'];

setUpFakeTimers();

const pickItem = (items, index) => items[index % items.length];

// `photos` records each call's result. A crash leaves a call unresolved, so no step awaits one.
const STEPS = {
  enqueue(device, photos) {
    if (!device.getUserId()) return;
    const photo = { id: `photo${photos.length}`, ownerId: device.getUserId(), status: 'unknown' };
    photos.push(photo);
    device.enqueuePhoto(photo.id).then(() => (photo.status = 'accepted'));
  },
  cancel(device, photos, { index }) {
    const photo = pickItem(photos, index);
    if (photo?.status !== 'accepted' || photo.ownerId !== device.getUserId()) return;
    photo.status = 'unknown';
    device.queue.cancelJob(photo.id).then((isCancelled) => {
      photo.status = isCancelled ? 'cancelled' : 'accepted';
    });
  },
  retry(device, photos, { index }) {
    device.queue.retryJob(pickItem(photos, index)?.id);
  },
  settle: (device, photos, { index, outcome }) =>
    pickItem(device.server.openRequests, index)?.settle(outcome),
  setConditions: (device, photos, conditions) => device.setConditions(conditions),
  wait: (device, photos, { durationMs }) => device.advanceTime(durationMs),
  restart: (device) => device.restart(),
  crashDuringWrite: (device, photos, { writeCount }) => device.crashAfterWrites(writeCount),
};

function createStepArbitrary(weight, name, fields = {}) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), input: fc.record(fields) }) };
}

const index = fc.nat(20);
const mostlyTrue = fc.constantFrom(true, true, false);
const sequenceArbitrary = fc.array(
  fc.oneof(
    createStepArbitrary(4, 'enqueue'),
    createStepArbitrary(2, 'cancel', { index }),
    createStepArbitrary(1, 'retry', { index }),
    createStepArbitrary(4, 'settle', { index, outcome: fc.constant('success') }),
    createStepArbitrary(6, 'settle', { index, outcome: fc.constantFrom(...OUTCOMES) }),
    createStepArbitrary(2, 'setConditions', {
      isConnected: mostlyTrue,
      isWifi: mostlyTrue,
      isWifiOnly: fc.boolean(),
    }),
    createStepArbitrary(1, 'setConditions', { userId: fc.constantFrom(...USER_IDS, null) }),
    createStepArbitrary(2, 'wait', { durationMs: fc.constantFrom(5_000, 120_000, 600_000) }),
    createStepArbitrary(1, 'restart'),
    createStepArbitrary(1, 'crashDuringWrite', { writeCount: fc.nat(3) }),
  ),
  { minLength: 20, maxLength: 50 },
);

/** Signs each user in on a working network, and retries their failed jobs. */
async function finishAllJobs(device) {
  await device.restart();
  for (const userId of USER_IDS) {
    await device.setConditions({ userId, isConnected: true, isWifi: true });
    await Promise.all(device.queue.getJobs().map((job) => device.queue.retryJob(job.id)));
    await device.settleAllRequests();
  }
}

async function checkPhoto(device, { id, ownerId, status }) {
  const { server } = device;
  const hasCaption = (post) => post.caption === `Caption ${id}`;
  const creatorIds = server.createdPosts.filter(hasCaption).map((post) => post.ownerId);
  expect([[], [ownerId]]).toContainEqual(creatorIds);
  if (status === 'unknown') return;

  expect({
    postedBytes: server.getPosts().find(hasCaption)?.bytes,
    hasBlob: server.blobs.has(`posts/${ownerId}/${id}`),
    hasQueuedPhoto: await device.hasQueuedPhoto(id),
  }).toEqual({
    postedBytes: status === 'accepted' ? device.getPhotoBytes(id) : undefined,
    hasBlob: status === 'accepted',
    hasQueuedPhoto: false,
  });
}

async function runSequence(steps) {
  const device = await createTestDevice();
  const photos = [];
  for (const { name, input } of steps) {
    await STEPS[name](device, photos, input);
    await device.flushPromises();
    if (device.hasCrashed()) await device.restart();
  }
  await finishAllJobs(device);
  for (const photo of photos) await checkPhoto(device, photo);
  device.queue.stop();
}

it('posts each photo once as its owner, or leaves nothing, in 1,000 random sequences', async () => {
  await fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), { seed: 5, numRuns: 1000 });
}, 120_000);
