import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';
import { getIdToken } from './auth.js';
import { subscribeToDocumentSet } from './documentSet.js';

const PIN_ACTIONS = ['posts.create', 'posts.delete', 'posts.updateLocation', 'posts.updateSharing'];

const getPostPath = (post) => `posts/${post.id}`;

export function createMapApi({ auth, firestore, callAction, subscribeToActions }) {
  return {
    /** Resolves to `{ posts, isTruncated }`, nearest first. */
    searchNearby: ({ lat, lng }, radiusKm) => callAction('map.search', { lat, lng, radiusKm }),

    /** Calls `onChange` with the ids of those `posts` that are deleted, denied, hidden or moved. */
    subscribeToStalePostIds(posts, onChange) {
      function reportStaleIds(documents) {
        const stalePosts = posts.filter((post) => {
          const { lat, lng } = documents[getPostPath(post)] ?? {};
          return lat !== post.lat || lng !== post.lng;
        });
        onChange(stalePosts.map((post) => post.id));
      }

      // The listeners stay open after a network error, and the last result still holds.
      const documentSet = subscribeToDocumentSet(firestore, reportStaleIds, () => {});
      documentSet.setPaths(posts.map(getPostPath));
      return documentSet.unsubscribe;
    },

    /** Calls `onChange` after a request from this device may have added, moved or removed a pin. */
    subscribeToOwnChanges: (onChange) =>
      subscribeToActions((action) => {
        if (PIN_ACTIONS.includes(action)) onChange();
      }),

    async downloadThumbnail(url) {
      const idToken = await getIdToken(auth);
      const response = await fetch(url, {
        headers: idToken ? { Authorization: `Bearer ${idToken}` } : {},
      });
      if (!response.ok) {
        throw new CodedError(ErrorCode.NOT_FOUND, `GET ${url} returned status ${response.status}`);
      }
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
