import { configureStore } from '@reduxjs/toolkit';
import { setImmediate } from 'node:timers/promises';
import { createMemoryKeyValueStore } from '../../tests/support/memoryKeyValueStore.js';
import { createNetworkLinkCache, startNetworkLinkCache } from './networkLinkCache.js';
import { sessionReducer, setAccount } from './sessionSlice.js';

it('clears the cached links on sign-out', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  const store = configureStore({ reducer: { session: sessionReducer } });
  store.dispatch(setAccount({ userId: 'maya' }));
  startNetworkLinkCache({ store, services: { keyValueStore } });
  await createNetworkLinkCache(keyValueStore).save('latest', { userId: 'maya', links: [] });

  store.dispatch(setAccount(null));
  await setImmediate();

  expect(await keyValueStore.getAllKeys()).toEqual([]);
});
