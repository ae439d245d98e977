import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';
import { getIdToken } from './auth.js';

const PIN_ACTIONS = ['posts.create', 'posts.delete', 'posts.updateLocation', 'posts.updateSharing'];

export function createMapApi({ auth, callAction, subscribeToActions }) {
  return {
    /** Resolves to `{ posts, isTruncated }`, nearest first. */
    searchNearby: ({ lat, lng }, radiusKm) => callAction('map.search', { lat, lng, radiusKm }),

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
