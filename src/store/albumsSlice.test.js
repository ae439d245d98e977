import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';
import { createMemoryKeyValueStore } from '../../tests/support/memoryKeyValueStore.js';
import { selectAlbumChoices } from './albumChoices.js';
import { loadSharedAlbums, startAlbums } from './albumsSlice.js';
import { createStore } from './createStore.js';
import { setAccount, setGrants } from './sessionSlice.js';

const OWN_ALBUM = { id: 'own', ownerId: 'maya', title: 'Pepper' };
const SHARED_ALBUM = { id: 'shared', ownerId: 'ken', title: 'Trails', contributorMode: 'members' };

const ONLINE_API = {
  subscribeToOwnAlbums(userId, onChange) {
    onChange([OWN_ALBUM]);
    return () => {};
  },
  getSharedAlbums: async () => [
    { ...SHARED_ALBUM, role: 'contributor' },
    { ...SHARED_ALBUM, id: 'read-only', role: 'viewer' },
  ],
};

const OFFLINE_API = {
  subscribeToOwnAlbums: () => () => {},
  getSharedAlbums: () => Promise.reject(new CodedError(ErrorCode.NETWORK, 'the device is offline')),
};

async function launchStore({
  userId = 'maya',
  albumsApi,
  keyValueStore = createMemoryKeyValueStore(),
}) {
  const dependencies = { services: { keyValueStore }, api: { albums: albumsApi } };
  const store = createStore(dependencies);
  store.dispatch(setAccount({ userId }));
  await startAlbums({ ...dependencies, store });
  await store.dispatch(loadSharedAlbums());
  return { store, keyValueStore };
}

function getChoiceIds(state) {
  return selectAlbumChoices(state).map((album) => album.id);
}

it('offers only the albums that the user can add to', async () => {
  const { store } = await launchStore({ albumsApi: ONLINE_API });

  expect(getChoiceIds(store.getState())).toEqual(['own', 'shared']);
});

it('offers the same albums after an offline restart', async () => {
  const { keyValueStore } = await launchStore({ albumsApi: ONLINE_API });

  const { store } = await launchStore({ albumsApi: OFFLINE_API, keyValueStore });

  expect(getChoiceIds(store.getState())).toEqual(['own', 'shared']);
});

it('offers, once, an album that only queued uploads name', async () => {
  const { store } = await launchStore({ albumsApi: OFFLINE_API });
  const draftShareOptions = { albumId: 'unsaved', newAlbum: { title: 'Camping' } };
  const job = { ownerId: 'maya', state: 'waitingNetwork', draftShareOptions };

  expect(getChoiceIds({ ...store.getState(), uploads: { jobs: [job, job] } })).toEqual(['unsaved']);
});

it.each([
  ['reloads the shared albums when the user joins an album', 'album:trails', 1],
  ['does not reload the shared albums when the user gains a friend', 'friends:ken', 0],
])('%s', async (_, audienceKey, expectedCallCount) => {
  const getSharedAlbums = jest.fn(ONLINE_API.getSharedAlbums);
  const { store } = await launchStore({ albumsApi: { ...ONLINE_API, getSharedAlbums } });
  store.dispatch(setGrants({ audienceKeys: ['public'] }));
  getSharedAlbums.mockClear();

  store.dispatch(setGrants({ audienceKeys: ['public', audienceKey] }));

  expect(getSharedAlbums).toHaveBeenCalledTimes(expectedCallCount);
});

it('does not offer the stored albums to another user', async () => {
  const { keyValueStore } = await launchStore({ albumsApi: ONLINE_API });

  const { store } = await launchStore({ userId: 'theo', albumsApi: OFFLINE_API, keyValueStore });

  expect(getChoiceIds(store.getState())).toEqual([]);
});

it('erases the stored albums at sign-out', async () => {
  const { store, keyValueStore } = await launchStore({ albumsApi: ONLINE_API });

  store.dispatch(setAccount(null));

  expect(await keyValueStore.getItem('albums/lists')).not.toMatch(/Pepper|Trails/);
});
