import { createMemoryFileStore } from '../../../dev/memoryFileStore.js';
import { createMemoryKeyValueStore } from '../memoryKeyValueStore.js';
import { createShareOptions } from '../../../src/uploads/shareOptions.js';
import { createUploadQueue } from '../../../src/uploads/uploadQueue.js';
import { createFakePostServer } from './fakePostServer.js';

export function setUpFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
  afterEach(() => jest.useRealTimers());
}

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
const getPhotoBytes = (id) => Uint8Array.from(id, (character) => character.charCodeAt(0));

/** Once `launch` has used its `remainingWriteCount`, the methods `names` never run or resolve. */
function limitWrites(launch, store, names) {
  const limitMethod =
    (name) =>
    (...methodArguments) => {
      launch.remainingWriteCount -= 1;
      return launch.remainingWriteCount < 0
        ? new Promise(() => {})
        : store[name](...methodArguments);
    };
  return { ...store, ...Object.fromEntries(names.map((name) => [name, limitMethod(name)])) };
}

/** Returns a running queue whose storage and server outlast a restart. "maya" is signed in. */
export async function createTestDevice() {
  let conditions = { userId: 'maya', isConnected: true, isWifi: true, isWifiOnly: false };
  let launch;

  const device = {
    server: createFakePostServer(),
    keyValueStore: createMemoryKeyValueStore(),
    fileStore: null,
    queue: null,
    flushPromises,
    getPhotoBytes,
    getUserId: () => conditions.userId,
    hasQueuedPhoto: (id) => device.fileStore.hasFile(`uploads/${id}.jpg`),
    hasCrashed: () => launch.remainingWriteCount < 0,

    crashAfterWrites(writeCount) {
      launch.remainingWriteCount = writeCount;
    },

    async restart({ documentUri } = {}) {
      device.queue?.stop();
      launch = { remainingWriteCount: Infinity };
      device.fileStore = createMemoryFileStore({
        initialFiles: device.fileStore?.files,
        documentUri,
      });
      device.queue = createUploadQueue({
        keyValueStore: limitWrites(launch, device.keyValueStore, ['setItem', 'removeItem']),
        fileStore: limitWrites(launch, device.fileStore, ['copyFile', 'remove']),
        ...device.server.createClient(device),
      });
      await device.queue.load();
      await device.setConditions({});
    },

    async setConditions(changes) {
      conditions = { ...conditions, ...changes };
      device.queue.setConditions(conditions);
      await flushPromises();
    },

    async enqueuePhoto(id) {
      const path = `exports/${id}.jpg`;
      const shareOptions = createShareOptions({ caption: `Caption ${id}` });
      await device.fileStore.writeBytes(path, getPhotoBytes(id));
      await device.queue.enqueueJob({ id, ownerId: conditions.userId, path, shareOptions });
    },

    async advanceTime(durationMs) {
      jest.advanceTimersByTime(durationMs);
      await flushPromises();
    },

    async settleRequest(postId, outcome) {
      device.server.openRequests.findLast((request) => request.postId === postId).settle(outcome);
      await flushPromises();
    },

    async settleAllRequests() {
      await flushPromises();
      while (device.server.openRequests.length > 0) {
        device.server.openRequests[0].settle('success');
        await flushPromises();
      }
    },
  };

  await device.restart();
  return device;
}
