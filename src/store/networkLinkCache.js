import { createRecordStore } from '../utilities/recordStore.js';
import { selectUserId } from './sessionSlice.js';
import { subscribeToSelector } from './subscribeToSelector.js';

export function createNetworkLinkCache(keyValueStore) {
  return createRecordStore(keyValueStore, {
    name: 'linkedNetworks',
    version: 1,
    isValid: (record) => Array.isArray(record.links),
  });
}

/** Clears the cache whenever the signed-in user changes. Returns a stop function. */
export function startNetworkLinkCache({ store, services }) {
  return subscribeToSelector(store, selectUserId, () => {
    // A record that remains is never used for another user.
    createNetworkLinkCache(services.keyValueStore)
      .removeAll()
      .catch(() => {});
  });
}
