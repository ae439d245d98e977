import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';
import { getIdToken } from './auth.js';

export function createMapApi({ auth, callAction }) {
  return {
    /** Resolves to `{ posts, isTruncated }`, nearest first. */
    searchNearby: ({ lat, lng }, radiusKm) => callAction('map.search', { lat, lng, radiusKm }),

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
