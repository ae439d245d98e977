import fc from 'fast-check';
import { createMemoryFileStore } from '../../dev/memoryFileStore.js';
import { createMemoryKeyValueStore } from '../../tests/support/memoryKeyValueStore.js';
import storedRecords from './testSupport/storedRecords.json';
import { selectAlbumChoices } from './albumChoices.js';
import { createStore, startStore } from './createStore.js';
import { selectDrafts } from './draftsSlice.js';
import { selectFeedEntries } from './feedSlice.js';
import { selectIsWifiOnly } from './preferencesSlice.js';
import { selectPendingJobs } from './uploadsSlice.js';
import { selectUserSummary } from './userSummariesSlice.js';

const INTACT_KEYS = ['drafts/intact', 'uploads/intact'];
const INTACT_FILE_PATHS = ['photos/intact.jpg', 'uploads/intact.jpg'];

const getIds = (items) => items.map(({ id }) => id);

/** Returns a subscribe function that reports `values` at once. */
function createSubscription(...values) {
  return (listener) => {
    values.forEach((value) => listener(value));
    return () => {};
  };
}

/** Starts the store offline as "maya", and returns what it loaded from `records`. */
async function loadRecords(records) {
  const services = {
    keyValueStore: createMemoryKeyValueStore(),
    fileStore: createMemoryFileStore({ initialFiles: INTACT_FILE_PATHS.map((path) => [path, []]) }),
    networkMonitor: { subscribe: createSubscription({ isConnected: false, isWifi: false }) },
  };
  const api = {
    access: { subscribeToAccessGrants: createSubscription() },
    albums: { subscribeToOwnAlbums: createSubscription() },
    auth: { subscribeToSession: createSubscription({ userId: 'maya' }) },
    users: { subscribeToSummary: createSubscription() },
  };
  for (const [key, record] of Object.entries(records)) {
    await services.keyValueStore.setItem(key, JSON.stringify(record));
  }

  const store = createStore({ services, api });
  const stopStore = await startStore({ store, services, api });
  stopStore();
  const state = store.getState();
  return {
    draftIds: getIds(selectDrafts(state)),
    jobIds: getIds(selectPendingJobs(state)),
    postIds: getIds(selectFeedEntries(state) ?? []),
    albumIds: getIds(selectAlbumChoices(state)),
    displayName: selectUserSummary(state, 'ken')?.displayName,
    isWifiOnly: selectIsWifiOnly(state),
    filePaths: [...services.fileStore.files.keys()],
  };
}

function listFields(parent) {
  return Object.entries(parent).flatMap(([name, value]) => [
    { parent, name },
    ...(value && typeof value === 'object' ? listFields(value) : []),
  ]);
}

it('loads a record of version 1 in every format', async () => {
  expect(await loadRecords(storedRecords)).toEqual({
    draftIds: ['masked', 'intact'],
    jobIds: ['intact', 'failed'],
    postIds: ['sunset'],
    albumIds: ['unsaved', 'own', 'shared'],
    displayName: 'Ken Sato',
    isWifiOnly: true,
    filePaths: INTACT_FILE_PATHS,
  });
});

it('keeps the other drafts, uploads and files when one field of a record is corrupt', async () => {
  const recordKey = fc.constantFrom(
    ...Object.keys(storedRecords).filter((key) => !INTACT_KEYS.includes(key)),
  );
  const replacement = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, '', 'uploads', 'photos'),
  );
  const property = fc.asyncProperty(recordKey, fc.nat(), replacement, async (key, index, value) => {
    const record = JSON.parse(JSON.stringify(storedRecords[key]));
    const fields = listFields(record);
    const { parent, name } = fields[index % fields.length];
    parent[name] = value;

    expect(await loadRecords({ ...storedRecords, [key]: record })).toMatchObject({
      draftIds: expect.arrayContaining(['intact']),
      jobIds: expect.arrayContaining(['intact']),
      filePaths: INTACT_FILE_PATHS,
    });
  });

  await fc.assert(property, { seed: 1, numRuns: 600 });
});
