import { CodedError, ErrorCode } from '../functions/shared/errorCodes.js';

// Among the seeded photos in San Francisco.
const STAND_IN_POSITION = { lat: 37.7645, lng: -122.4329 };

/**
 * The location service at a fixed position. `state.permission` is 'undetermined', 'granted',
 * 'denied' or 'servicesOff'; a request grants an undetermined permission.
 */
export function createStandInLocation(state) {
  return {
    hasPermission: async () => ['granted', 'servicesOff'].includes(state.permission),

    async getCurrentPosition() {
      if (state.permission === 'denied') {
        throw new CodedError(ErrorCode.LOCATION_PERMISSION_DENIED, 'permission is denied');
      }
      if (state.permission === 'servicesOff') {
        throw new CodedError(ErrorCode.LOCATION_UNAVAILABLE, 'location services are off');
      }
      state.permission = 'granted';
      return state.position ?? STAND_IN_POSITION;
    },
  };
}
